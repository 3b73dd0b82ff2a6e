import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, globSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { REPOSITORY_ROOT } from './paths'

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE'
]

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // Belongs to the development client, whose build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription'
]

// Metro caches the inlined EXPO_PUBLIC_API_URL, so this check must not share its cache with a real build.
const CACHE_DIRECTORY = path.join(tmpdir(), 'placard-check-native-cache')

function runExpo(directory: string, args: string[]): void {
  mkdirSync(CACHE_DIRECTORY, { recursive: true })
  execFileSync('npx', ['expo', ...args], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', TMPDIR: CACHE_DIRECTORY },
    encoding: 'utf8'
  })
}

function checkBundles(outputDirectory: string): void {
  // Hermes's compiler is not published for Linux on Arm.
  const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []
  runExpo(REPOSITORY_ROOT, ['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeArgs])

  for (const platform of ['ios', 'android']) {
    const sources = globSync(`${outputDirectory}/_expo/static/js/${platform}/*.map`).flatMap(
      (mapPath): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources
    )
    assert(sources.includes('/src/AppRoot.tsx'), `The ${platform} source map does not list /src/AppRoot.tsx`)
    const forbiddenSources = sources.filter(source =>
      /^\/(dev|e2e|server|node_modules\/react-native-web)\//.test(source)
    )
    assert.deepEqual(forbiddenSources, [], `The ${platform} bundle contains ${forbiddenSources.join(', ')}`)
  }
}

function checkNativeProjects(projectDirectory: string): void {
  for (const name of ['app.json', 'package.json', 'assets/icons', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), { recursive: true })
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'), 'junction')
  runExpo(projectDirectory, ['prebuild', '--no-install'])
  const readProjectFile = (filePath: string) => readFileSync(path.join(projectDirectory, filePath), 'utf8')

  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml')
  const permissions = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(.*)/g)]
    .filter(([, , attributes]) => !attributes?.includes('tools:node="remove"'))
    .map(([, name]) => name)
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS)
  assert.match(manifest, /android:allowBackup="false"/)

  const usageKeys = readProjectFile('ios/Placard/Info.plist').match(/NS\w+UsageDescription/g)
  assert.deepEqual(usageKeys?.sort(), EXPECTED_IOS_USAGE_KEYS)
  assert.match(readProjectFile('ios/Placard/AppDelegate.swift'), /isExcludedFromBackup = true/)
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'placard-native-'))
try {
  checkNativeProjects(path.join(temporaryDirectory, 'project'))
  checkBundles(path.join(temporaryDirectory, 'bundles'))
  console.log('The iOS and Android bundles and native projects passed every check.')
} finally {
  rmSync(temporaryDirectory, { recursive: true })
}
