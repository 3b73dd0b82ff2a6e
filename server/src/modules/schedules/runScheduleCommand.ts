import { formatCount } from '@placard/core'
import { Command } from 'commander'
import { runCommand } from '../../commandLine'
import { getAgencyBySlug } from '../agencies/agencies'
import { runSchedules } from './runSchedules'

export const runScheduleCommand = new Command('run-schedule')
  .description("assign an agency's scheduled inspections that are due")
  .requiredOption('--agency <slug>', 'the agency whose schedules run')
  .action((options: { agency: string }) =>
    runCommand(async dependencies => {
      const createdCount = await runSchedules(
        dependencies,
        await getAgencyBySlug(dependencies.database, options.agency)
      )
      console.log(`Created ${formatCount(createdCount, 'inspection')}.`)
    })
  )
