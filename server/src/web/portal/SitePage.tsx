import { formatScore, INSPECTION_PURPOSE_LABELS } from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { ChevronRight } from 'lucide-static'
import type { Agency } from '../../database/schema'
import { formatDate, Icon, SeverityBadge } from '../components'
import { ComplianceBadge, describeCompliance } from './compliance'
import type { PublicInspection, PublicSite } from './findPublicSite'
import { PublicPage } from './PublicPage'
import { ResultCard } from './ResultCard'
import { ScoreChart } from './ScoreChart'
import { SiteHeading } from './SiteHeading'

/** Each inspection type has its own chart, because a pool score and a food score are not one series. */
function ScoreCharts({ inspections }: { inspections: PublicInspection[] }) {
  const inspectionsByType = Map.groupBy(inspections, inspection => inspection.typeName)
  const charts = [...inspectionsByType].map(([typeName, typeInspections]) => {
    const points = typeInspections.flatMap(({ date, score }) => (score === null ? [] : [{ date, score }]))
    const title = inspectionsByType.size === 1 ? 'Scores over time' : `Scores over time · ${typeName}`
    return points.length > 1 && <ScoreChart title={title} points={points} />
  })
  return <>{charts}</>
}

function InspectionEntry({ inspection, isOpen }: { inspection: PublicInspection; isOpen: boolean }) {
  const { date, purpose, typeName, score, violations } = inspection
  return (
    <details open={isOpen}>
      <summary class="entry">
        <span class="entry-text">
          <span class="entry-title">
            {formatDate(date)} · {INSPECTION_PURPOSE_LABELS[purpose]}
          </span>
          <span class="secondary">
            {typeName} · {describeCompliance(violations)}
          </span>
        </span>
        {score !== null && (
          <span class="entry-score">
            <span class="visually-hidden">Score </span>
            {formatScore(score)}
          </span>
        )}
        <Icon svg={ChevronRight} />
      </summary>
      <ul class="entry-body stack">
        {violations.length === 0 && <li>No violations were found during this inspection.</li>}
        {violations.map(violation => (
          <li class="stack-tight">
            <p>{violation.title}</p>
            <p class="row">
              <SeverityBadge severity={violation.severity} />
              <ComplianceBadge violation={violation} />
            </p>
          </li>
        ))}
      </ul>
    </details>
  )
}

export function SitePage({ agency, site }: { agency: Agency; site: PublicSite }): JSX.Element {
  const [latest] = site.inspections
  return (
    <PublicPage agency={agency} title={site.name} isIndexable>
      <SiteHeading site={site} />
      <ResultCard
        title={latest.score === null ? 'Latest inspection' : 'Latest score'}
        score={latest.score}
        lines={[`${latest.typeName} · ${formatDate(latest.date)}`, describeCompliance(latest.violations)]}
      />
      <ScoreCharts inspections={site.inspections} />
      <h2 class="section-label">Inspections</h2>
      <div class="card entry-list">
        {site.inspections.map(inspection => (
          <InspectionEntry inspection={inspection} isOpen={inspection === latest && latest.violations.length > 0} />
        ))}
      </div>
    </PublicPage>
  )
}
