import { Command } from 'commander'
import { parseOptions, runCommand } from '../../commandLine'
import { createAgency, NewAgencySchema } from './agencies'

export const createAgencyCommand = new Command('create-agency')
  .description('create an agency')
  .requiredOption('--slug <slug>', 'its name in addresses, such as alder-county')
  .requiredOption('--name <name>', 'its full name')
  .requiredOption('--time-zone <zone>', 'an IANA time zone, such as America/Los_Angeles')
  .action((options: unknown) =>
    runCommand(async ({ database }) => {
      const agency = await createAgency(database, parseOptions(NewAgencySchema, options))
      console.log(`Created agency ${agency.slug}.`)
    })
  )
