import { ROLES } from '@placard/core'
import { Command } from 'commander'
import { parseOptions, runCommand } from '../../commandLine'
import { getAgencyBySlug } from '../agencies/agencies'
import { createPasswordLink } from '../auth/passwords'
import { createUser, NewUserSchema } from './users'

export const createUserCommand = new Command('create-user')
  .description('create a user and print a single-use set-password link')
  .requiredOption('--agency <slug>', "the user's agency")
  .requiredOption('--email <email>', 'the email that the user signs in with')
  .requiredOption('--name <name>', "the user's full name")
  .requiredOption('--role <role>', ROLES.join(', '))
  .action((options: { agency: string; email: string; name: string; role: string }) =>
    runCommand(async dependencies => {
      const values = parseOptions(NewUserSchema, { ...options, displayName: options.name })
      const agency = await getAgencyBySlug(dependencies.database, options.agency)
      const user = await createUser(dependencies.database, agency.id, values)
      console.log(await createPasswordLink(dependencies, user.id))
    })
  )
