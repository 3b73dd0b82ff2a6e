import { defineConfig } from 'drizzle-kit'

export default defineConfig({
  casing: 'snake_case',
  dialect: 'sqlite',
  out: 'src/database/migrations',
  schema: 'src/database/schema.ts'
})
