import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Clock } from 'lucide-static'
import type { ReportDetail } from '@placard/core'
import type { LinkedPhoto, ViolationWithPhotos } from '../../modules/reports/findReport'
import { Badge, formatDate, RepeatBadge, SeverityBadge } from '../components'
import { ComplianceBadge, isOpenViolation } from '../portal/compliance'
import { getReportPhotoPath } from './printRoutes'

type ViolationCardProps = {
  violation: ViolationWithPhotos
  reportPath: string
  today: string
  fields?: ReportDetail[]
  children?: Child
}

export function getViolationAnchor(violation: ViolationWithPhotos): string {
  return `violation-${violation.libraryItemId}`
}

function Evidence({ photos, reportPath }: { photos: LinkedPhoto[]; reportPath: string }) {
  return (
    <div class="evidence">
      {photos.map((photo, index) => (
        <figure>
          <a href={getReportPhotoPath(reportPath, photo.id)}>
            <img
              src={`${getReportPhotoPath(reportPath, photo.id)}/thumbnail`}
              alt={`Inspector’s photo ${index + 1}`}
              loading="lazy"
            />
          </a>
          {photo.caption && <figcaption class="secondary">{photo.caption}</figcaption>}
        </figure>
      ))}
    </div>
  )
}

export function ViolationCard({
  violation,
  reportPath,
  today,
  fields = [],
  children
}: ViolationCardProps): JSX.Element {
  const { correctBy, correctedOn } = violation
  const dueDate = isOpenViolation(violation) ? correctBy : null
  const findings = [
    { label: 'Observation', text: violation.comment },
    { label: 'Corrective action', text: violation.correctiveAction },
    { label: 'Correct by', text: dueDate && formatDate(dueDate) },
    { label: 'Corrected on', text: correctedOn && formatDate(correctedOn) },
    ...fields
  ].filter(finding => finding.text)

  return (
    <article class="card stack" id={getViolationAnchor(violation)}>
      <div class="stack-tight">
        <h3>{violation.title}</h3>
        <p class="secondary">{[violation.code, violation.citation].filter(Boolean).join(' · ')}</p>
        <p class="row">
          <SeverityBadge severity={violation.severity} />
          <ComplianceBadge violation={violation} />
          {violation.isRepeat && <RepeatBadge />}
          {dueDate && dueDate < today && (
            <Badge tone="danger" icon={Clock}>
              Overdue
            </Badge>
          )}
        </p>
      </div>
      {findings.length > 0 && (
        <dl class="findings">
          {findings.map(({ label, text }) => (
            <div>
              <dt class="secondary">{label}</dt>
              <dd class="multiline">{text}</dd>
            </div>
          ))}
        </dl>
      )}
      {violation.photos.length > 0 && <Evidence photos={violation.photos} reportPath={reportPath} />}
      {children}
    </article>
  )
}
