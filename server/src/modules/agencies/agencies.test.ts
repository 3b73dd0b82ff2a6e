import { expect, test } from 'vitest'
import { NewAgencySchema } from './agencies'

test.each([
  ['PST', 'America/Los_Angeles'],
  ['US/Pacific', 'America/Los_Angeles'],
  ['+05:00', undefined]
])('NewAgencySchema reads the time zone %s as %s', (timeZone, expectedName) => {
  expect(NewAgencySchema.safeParse({ slug: 'alder', name: 'Alder', timeZone }).data?.timeZone).toBe(expectedName)
})
