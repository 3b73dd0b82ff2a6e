// The phone cannot read the .sql files that drizzle-kit writes, so this copies them into one importable JSON file.
import { writeFileSync } from 'node:fs'

import { readMigrationFiles } from 'drizzle-orm/migrator'

const migrationsDirectory = 'src/database/migrations'
const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map(migration =>
  migration.sql.join('')
)

writeFileSync(`${migrationsDirectory}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`)
