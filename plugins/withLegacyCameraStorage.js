const { withAndroidManifest } = require('expo/config-plugins')

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE'

/** Limits the storage permission to Android 9 (API 28) and earlier, where expo-image-picker's camera requires it. */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, manifestConfig => {
    const { manifest } = manifestConfig.modResults
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(permission => permission.$['android:name'] !== PERMISSION_NAME),
      {
        $: { 'android:name': PERMISSION_NAME, 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' }
      }
    ]

    return manifestConfig
  })
}
