import { Command } from 'commander'
import { reportFailure } from './commandLine'
import { loadConfig, loadEnvironmentFile } from './config'
import { applyMigrations } from './migrate'
import { createAgencyCommand } from './modules/agencies/createAgencyCommand'
import { exportCommand } from './modules/exports/exportCommand'
import { importCommand } from './modules/imports/importCommand'
import { runScheduleCommand } from './modules/schedules/runScheduleCommand'
import { createUserCommand } from './modules/users/createUserCommand'

const migrateCommand = new Command('migrate').description('create or upgrade the database tables').action(async () => {
  await applyMigrations(loadConfig(process.env).databaseUrl)
  console.log('The database is up to date.')
})

loadEnvironmentFile()
await new Command('placard')
  .addCommand(migrateCommand)
  .addCommand(createAgencyCommand)
  .addCommand(createUserCommand)
  .addCommand(importCommand)
  .addCommand(runScheduleCommand)
  .addCommand(exportCommand)
  .parseAsync()
  .catch(reportFailure)
