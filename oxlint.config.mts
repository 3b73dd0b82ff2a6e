import { defineConfig, type OxlintOverride } from 'oxlint'

type Restriction = { group: string[]; message: string }

const DEV_CODE: Restriction = {
  group: ['@dev/**', '**/dev/**', '**/e2e/**', 'node:*'],
  message: 'Only tests may import development code.'
}
const SERVER: Restriction = {
  group: ['**/server/**'],
  message: 'The app and the server share only @placard/core and openapi.json.'
}
const ICON_INDEX: Restriction = {
  group: ['lucide-react-native', 'lucide-react-native/icons'],
  message: 'Import each icon from lucide-react-native/icons/<name>; the index bundles all of them.'
}
const DEVICE_MODULES: Restriction = {
  group: [
    'expo-{crypto,file-system,haptics,image-manipulator,image-picker,location,print,secure-store,sharing,sqlite,web-browser}',
    'expo-{file-system,sqlite}/**',
    '@maplibre/maplibre-react-native',
    '@react-native-community/*',
    'react-native-mmkv',
    '**/infrastructure/{device,map}/**'
  ],
  message: 'Take device access from Services.'
}
const COMPOSITION_ROOT: Restriction = { group: ['**/di/**'], message: 'Only index.tsx imports the composition root.' }
const REACT: Restriction = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', '@tanstack/*', 'zustand', 'axios'],
  message: 'The domain and the database depend on no framework.'
}

function forbidLayers(...layers: string[]): Restriction {
  return {
    group: layers.flatMap(layer => [`@/${layer}`, `@/${layer}/**`, `../**/${layer}/**`]),
    message: 'This import points to an outer layer; see docs/development.md.'
  }
}

function restrictImports(files: string[], ...restrictions: Restriction[]): OxlintOverride {
  const patterns = restrictions.map(restriction => ({ ...restriction, allowTypeImports: restriction === ICON_INDEX }))

  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

const APP_WIDE = [DEV_CODE, SERVER, ICON_INDEX, COMPOSITION_ROOT]
const OUTSIDE_INFRASTRUCTURE = [...APP_WIDE, DEVICE_MODULES]
const UI_LAYERS = ['app', 'features', 'components', 'hooks', 'stores', 'services', 'infrastructure']

export default defineConfig({
  plugins: ['import', 'react', 'typescript', 'unicorn', 'oxc'],
  categories: { correctness: 'error' },
  ignorePatterns: ['server', 'src/types/api.d.ts'],
  rules: {
    eqeqeq: 'error',
    'import/no-cycle': 'error',
    'import/no-duplicates': 'error',
    'react/exhaustive-deps': 'error',
    'react/rules-of-hooks': 'error',
    'typescript/ban-ts-comment': 'error',
    'typescript/explicit-module-boundary-types': 'error',
    'typescript/no-explicit-any': 'error'
  },
  // For each file, the last matching entry applies.
  overrides: [
    restrictImports(['src/**'], ...OUTSIDE_INFRASTRUCTURE, forbidLayers('app', 'features')),
    restrictImports(['src/app/**'], ...OUTSIDE_INFRASTRUCTURE, forbidLayers('database', 'domain/useCases')),
    restrictImports(['src/features/**'], ...OUTSIDE_INFRASTRUCTURE, forbidLayers('app')),
    restrictImports(
      ['src/components/**'],
      ...OUTSIDE_INFRASTRUCTURE,
      forbidLayers('app', 'features', 'database', 'domain/useCases')
    ),
    restrictImports(['src/infrastructure/**'], ...APP_WIDE, forbidLayers('app', 'features')),
    restrictImports(['src/domain/useCases/**'], ...OUTSIDE_INFRASTRUCTURE, REACT, forbidLayers(...UI_LAYERS)),
    restrictImports(
      ['src/database/**'],
      ...OUTSIDE_INFRASTRUCTURE,
      REACT,
      forbidLayers(...UI_LAYERS, 'domain/useCases')
    ),
    restrictImports(
      ['src/domain/{entities,ports}/**'],
      ...OUTSIDE_INFRASTRUCTURE,
      REACT,
      forbidLayers(...UI_LAYERS, 'domain/useCases', 'database')
    ),
    restrictImports(['src/**/__tests__/**'], SERVER),
    restrictImports(['packages/core/**'], DEV_CODE, SERVER, REACT, {
      group: ['@/**'],
      message: 'Core does not depend on the app.'
    }),
    restrictImports(['{bench,dev,e2e}/**'], {
      group: ['drizzle-orm', 'drizzle-orm/**', 'pg'],
      message: "Reach PostgreSQL through the server's tables and functions."
    })
  ]
})
