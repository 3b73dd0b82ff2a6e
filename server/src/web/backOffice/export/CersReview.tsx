import { formatCount } from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Scissors, X } from 'lucide-static'
import type { CersCheck } from '../../../modules/exports/checkCersExport'
import { CERS_PROBLEM_MESSAGES, type CersProblem } from '../../../modules/exports/convertToCers'
import { Badge, formatDate, Notice, Pagination, RecordLink, Table, type Page } from '../../components'
import { Statistic } from '../Statistic'

function Remedy({ code, inspection, violation }: CersProblem) {
  switch (code) {
    case 'missing_cers_id':
    case 'invalid_cers_id':
      return <a href={`/admin/sites/${inspection.site.id}/edit`}>Edit the site</a>
    case 'missing_violation_type':
    case 'invalid_violation_type':
      return <a href={`/admin/library/${violation?.libraryItemId}/edit`}>Edit the library item</a>
    case 'missing_date':
      return <>It is exported once it is corrected.</>
    case 'early_date':
      return <>Enter this violation in CERS yourself.</>
    case 'long_comment':
      return <>The report keeps the whole comment.</>
  }
}

function Effect({ effect }: CersProblem) {
  return effect === 'omitted' ? (
    <Badge tone="danger" icon={X}>
      Left out
    </Badge>
  ) : (
    <Badge tone="warning" icon={Scissors}>
      Shortened
    </Badge>
  )
}

/** `page` is one page of `check.problems`. */
export function CersReview({
  check,
  page,
  url
}: {
  check: CersCheck
  page: Page<CersProblem>
  url: string
}): JSX.Element {
  const { inspectionCount, violationCount, problems, excludedTypeNames } = check
  return (
    <>
      <div class="statistics">
        <Statistic label="Inspections in the file" count={inspectionCount} />
        <Statistic label="Violations in the file" count={violationCount} />
        <Statistic label="Problems" count={problems.length} isUrgent />
      </div>
      {excludedTypeNames.length > 0 && (
        <Notice>
          Not in the file, because these <a href="/admin/types">inspection types</a> have no CERS program:{' '}
          {excludedTypeNames.join(', ')}.
        </Notice>
      )}
      {problems.length === 0 && inspectionCount === 0 && (
        <Notice tone="warning">There is nothing to report to CERS for these dates.</Notice>
      )}
      {problems.length === 0 && inspectionCount > 0 && (
        <Notice tone="success">Every record has what CERS requires.</Notice>
      )}
      {problems.length > 0 && (
        <>
          <h2>{formatCount(problems.length, 'problem')} that CERS would reject</h2>
          <Table
            label="Problems"
            rows={page.rows}
            columns={[
              {
                header: 'Inspection',
                renderCell: ({ inspection }) => (
                  <RecordLink
                    href={`/admin/inspections/${inspection.id}`}
                    title={inspection.site.name}
                    detail={`${inspection.typeName} · ${formatDate(inspection.inspectedOn)}`}
                  />
                )
              },
              {
                header: 'Record',
                renderCell: ({ violation }) =>
                  violation ? (
                    <>
                      {violation.title}
                      <div class="secondary">{violation.code}</div>
                    </>
                  ) : (
                    'The inspection and its violations'
                  )
              },
              {
                header: 'Why',
                renderCell: problem => (
                  <>
                    {CERS_PROBLEM_MESSAGES[problem.code]}
                    <div class="secondary">
                      <Remedy {...problem} />
                    </div>
                  </>
                )
              },
              { header: 'In the file', renderCell: problem => <Effect {...problem} /> }
            ]}
          />
          <Pagination url={url} page={page} />
        </>
      )}
    </>
  )
}
