import { formatCount } from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Download } from 'lucide-static'
import type { ImportJob } from '../../../database/schema'
import { IMPORTERS } from '../../../modules/imports/importers'
import { countRepeatedRows } from '../../../modules/imports/importFile'
import type { ImportResult } from '../../../modules/imports/importTypes'
import { formatNumber, LinkButton, Notice, PAGE_SIZE, Table } from '../../components'
import { Statistic } from '../Statistic'

type ReportProps = { job: ImportJob; result: ImportResult }

function RejectedRows({ job, result: { rejectedRows, rejectedRowCount } }: ReportProps): JSX.Element {
  const downloadLabel =
    rejectedRows.length < rejectedRowCount
      ? `Download the first ${formatNumber(rejectedRows.length)}`
      : 'Download the list'
  return (
    <section class="stack rejected-rows">
      <div class="row row-spread">
        <div class="stack-tight">
          <h2>Rejected rows</h2>
          <p class="secondary">
            {rejectedRowCount > PAGE_SIZE && `The first ${PAGE_SIZE} are shown. `}
            Correct them in the file and import it again. The other rows will not be duplicated.
          </p>
        </div>
        <LinkButton href={`/admin/import/${job.id}/rejected-rows.csv`} icon={Download}>
          {downloadLabel}
        </LinkButton>
      </div>
      <Table
        label="Rejected rows"
        rows={rejectedRows.slice(0, PAGE_SIZE)}
        columns={[
          { header: 'Row', renderCell: row => <span class="numeric">{row.rowNumber}</span> },
          { header: 'Reason', renderCell: row => row.reason }
        ]}
      />
    </section>
  )
}

function SampleRows({ job, result }: ReportProps): JSX.Element {
  const fields = IMPORTERS[job.kind].fields.filter(({ key }) => job.mapping[key]?.length)
  return (
    <section class="stack sample-rows">
      <h2>First rows</h2>
      <Table
        label="First rows"
        rows={result.sampleRows}
        columns={fields.map(({ key, label }) => ({
          header: label,
          renderCell: (row: Record<string, string>) => row[key]
        }))}
      />
    </section>
  )
}

export function ResultReport({ job, result }: ReportProps): JSX.Element {
  const repeatedRowCount = countRepeatedRows(result)
  const repeatNotes =
    repeatedRowCount > 0
      ? [`Repeated rows are merged: ${formatNumber(repeatedRowCount)} of ${formatCount(result.rowCount, 'row')}.`]
      : []
  const notes = [...repeatNotes, ...result.notes]
  return (
    <>
      <div class="statistics">
        <Statistic label="New" count={result.createdCount} />
        <Statistic label="Updated" count={result.updatedCount} />
        <Statistic label="Unchanged" count={result.unchangedCount} />
        <Statistic label="Rejected rows" count={result.rejectedRowCount} isUrgent />
      </div>
      {notes.length > 0 && (
        <Notice>
          {notes.map(note => (
            <p>{note}</p>
          ))}
        </Notice>
      )}
      {result.rejectedRowCount > 0 && <RejectedRows job={job} result={result} />}
      {job.status === 'previewed' && result.sampleRows.length > 0 && <SampleRows job={job} result={result} />}
    </>
  )
}
