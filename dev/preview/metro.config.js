const { copyFileSync } = require('node:fs')
const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const REPOSITORY_ROOT = path.resolve(__dirname, '../..')
const MAP_WORKER_FILE_NAME = 'maplibre-gl-worker.mjs'

// maplibre-gl loads its worker by URL, so the worker is served as a static file.
copyFileSync(
  path.join(REPOSITORY_ROOT, 'node_modules/maplibre-gl/dist', MAP_WORKER_FILE_NAME),
  path.join(__dirname, 'public', MAP_WORKER_FILE_NAME)
)

const config = getDefaultConfig(__dirname)

config.watchFolders = ['assets', 'dev', 'node_modules', 'packages', 'src'].map(name => path.join(REPOSITORY_ROOT, name))
// `wasm` is expo-sqlite's browser build, and `bin` is the map's glyphs and sprite.
config.resolver.assetExts.push('wasm', 'bin')

module.exports = config
