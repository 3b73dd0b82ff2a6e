// The phone cannot read the .sql files that drizzle-kit writes, so this copies them into one importable JSON file.
import { globSync, readFileSync, writeFileSync } from 'node:fs'

const migrationsDirectory = 'src/database/migrations'
const migrations = globSync(`${migrationsDirectory}/*.sql`)
  .sort()
  .map(path => readFileSync(path, 'utf8'))

writeFileSync(`${migrationsDirectory}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`)
