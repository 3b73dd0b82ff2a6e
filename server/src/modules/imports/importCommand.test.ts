import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { expect, it } from 'vitest'
import { insertAgency } from '../../../test/factories'
import { setUpTestServer } from '../../../test/setUpTestServer'

const PROCESS_TIMEOUT_MILLISECONDS = 60_000

const server = await setUpTestServer()

it(
  'prints the counts and rejected rows of a mapped import as JSON',
  { timeout: PROCESS_TIMEOUT_MILLISECONDS },
  async () => {
    const agency = await insertAgency(server.database)
    await server.mediaStore.write(
      'sites.csv',
      Buffer.from('Trading as,No,Road\nSub Shop,12,Mill St\nSub Shop,14,Mill St\n,9,Cedar Ave')
    )
    const mapOptions = ['name=Trading as', 'address=No', 'address=Road'].flatMap(assignment => ['--map', assignment])

    const { stdout } = await promisify(execFile)(
      process.execPath,
      [
        '--import',
        'tsx',
        'src/cli.ts',
        'import',
        'sites',
        server.mediaStore.getPath('sites.csv'),
        '--agency',
        agency.slug,
        '--json',
        ...mapOptions
      ],
      { env: { ...process.env, DATABASE_URL: server.config.databaseUrl } }
    )

    expect(JSON.parse(stdout)).toEqual({
      createdCount: 2,
      updatedCount: 0,
      unchangedCount: 0,
      rejectedRows: [{ rowNumber: 4, reason: 'Site name is missing.' }]
    })
  }
)
