import { writeFile } from 'node:fs/promises'
import { Command } from 'commander'
import { z } from 'zod'
import { CalendarDateSchema } from '../../apiSchemas'
import { parseOptions, resolvePathArgument, runCommand } from '../../commandLine'
import { ApiError } from '../../errors'
import { getAgencyBySlug } from '../agencies/agencies'
import { checkCersExport, type CersCheck } from './checkCersExport'
import { CERS_PROBLEM_MESSAGES } from './convertToCers'
import { createExportFile, EXPORT_FORMATS } from './createExportFile'

const ExportRequestSchema = z
  .object({ format: z.enum(EXPORT_FORMATS), from: CalendarDateSchema, to: CalendarDateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Expected --to on or after --from' })

function printCersCheck({ inspectionCount, violationCount, problems, excludedTypeNames }: CersCheck): void {
  for (const { code, effect, inspection, violation } of problems) {
    const record = [inspection.inspectedOn, inspection.site.name, violation?.code].filter(Boolean).join(', ')
    console.error(`${effect}: ${record}: ${CERS_PROBLEM_MESSAGES[code]}`)
  }
  if (excludedTypeNames.length > 0)
    console.error(`Types without a CERS program element: ${excludedTypeNames.join(', ')}`)
  console.log(`Inspections: ${inspectionCount}. Violations: ${violationCount}. Problems: ${problems.length}.`)
}

export const exportCommand = new Command('export')
  .description('write the submitted inspections of a date range to a file')
  .argument('<format>', EXPORT_FORMATS.join(', '))
  .requiredOption('--agency <slug>', 'the agency to export')
  .requiredOption('--from <date>', 'the first date, as YYYY-MM-DD')
  .requiredOption('--to <date>', 'the last date, as YYYY-MM-DD')
  .requiredOption('--output <file>', 'the file to write')
  .action((format: string, options: { agency: string; from: string; to: string; output: string }) =>
    runCommand(async dependencies => {
      const request = parseOptions(ExportRequestSchema, { format, from: options.from, to: options.to })
      const agency = await getAgencyBySlug(dependencies.database, options.agency)
      const { content } = await createExportFile(dependencies, agency, request)
      await writeFile(resolvePathArgument(options.output), content).catch((error: Error) => {
        throw new ApiError('invalid_request', `Cannot write --output ${options.output}: ${error.message}`)
      })
      if (request.format === 'cers')
        printCersCheck(await checkCersExport(dependencies.database, { ...request, agencyId: agency.id }))
      console.log(`Wrote ${options.output}`)
    })
  )
