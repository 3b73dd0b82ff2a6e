import { defineConfig } from 'tsdown'

export default defineConfig({
  entry: ['src/main.ts', 'src/cli.ts'],
  platform: 'node',
  fixedExtension: false,
  dts: false,
  sourcemap: true,
  deps: { alwaysBundle: ['@placard/core'] }
})
