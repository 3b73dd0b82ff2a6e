import { writeFile } from 'node:fs/promises'
import { loadConfig } from '../src/config'
import { createApi } from '../src/createApi'
import { createDependencies } from '../src/dependencies'

// Describing the routes runs no query, and nothing connects before the first one, so no database is needed.
const config = loadConfig({ DATABASE_URL: 'postgres://localhost/unused' })
const document = createApi(createDependencies(config)).getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Placard API', version: '1.0.0' }
})

const outputPath = process.argv[2] ?? new URL('../openapi.json', import.meta.url)
await writeFile(outputPath, `${JSON.stringify(document, null, 2)}\n`)
