const { transformIgnorePatterns } = require('jest-expo/jest-preset')

// These packages ship ES modules or TypeScript, so Babel must transform them too.
const UNTRANSPILED_PACKAGES = ['@gorhom', '@maplibre', '@protomaps', '@shopify']

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs'
    },
    transform: { '\\.bin$': 'jest-expo/src/preset/assetFileTransformer.js' },
    transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`)
    ),
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
    clearMocks: true
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // On a cold cache, the first test that renders the app also transforms it and React Native.
  testTimeout: 300_000
}
