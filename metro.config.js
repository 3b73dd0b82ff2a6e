const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// The map's glyphs and sprite.
config.resolver.assetExts.push('bin')

module.exports = config
