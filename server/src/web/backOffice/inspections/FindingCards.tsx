import { computeFormulaResults, formatCount, SIGNATURE_VIEW_BOX, sortViolations } from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Check } from 'lucide-static'
import type { Photo, Violation } from '../../../database/schema'
import {
  Badge,
  Card,
  DescriptionList,
  formatDate,
  formatDateTime,
  RepeatBadge,
  SeverityBadge,
  ViolationStatusBadge
} from '../../components'
import { describeFieldValues } from '../fields/describeFieldValues'
import type { InspectionDetail } from './loadInspectionDetail'

type CardProps = { detail: InspectionDetail }

function describeRecordFields({ fields, inspection }: InspectionDetail, recordId: string): [string, string][] {
  if (inspection.status !== 'submitted')
    return describeFieldValues(fields, recordId, computeFormulaResults(fields).get(recordId) ?? [])

  // A formula may have changed since the submission, so results come from the frozen report.
  const answers = describeFieldValues(fields, recordId, [])
  const reportEntries = inspection.reportFields.filter(
    field => field.recordId === recordId && !answers.some(([label]) => label === field.label)
  )
  return [...answers, ...reportEntries.map(({ label, text }): [string, string] => [label, text])]
}

function PhotoGrid({ photos, timeZone }: { photos: Photo[]; timeZone: string }): JSX.Element | null {
  if (photos.length === 0) return null
  return (
    <div class="photo-grid">
      {photos.map(photo => {
        const url = `/admin/inspections/photos/${photo.id}`
        const takenAt = formatDateTime(photo.takenAt, timeZone)
        return (
          <figure class="stack-tight">
            <a href={url}>
              <img src={`${url}?size=thumbnail`} alt={`Photo taken ${takenAt}`} loading="lazy" />
            </a>
            <figcaption class="secondary">
              <div>{photo.caption ?? takenAt}</div>
              {photo.lat !== null && photo.lon !== null && (
                <div class="numeric">
                  {photo.lat.toFixed(5)}, {photo.lon.toFixed(5)}
                </div>
              )}
            </figcaption>
          </figure>
        )
      })}
    </div>
  )
}

function ViolationItem({ detail, violation }: CardProps & { violation: Violation }): JSX.Element {
  const { code, citation, points, correctBy, correctedOn } = violation
  return (
    <li class="stack">
      <div class="stack-tight">
        <h3>{violation.title}</h3>
        <p class="secondary">{[code, citation, formatCount(points, 'point')].filter(Boolean).join(' · ')}</p>
        <div class="row">
          <ViolationStatusBadge status={violation.status} />
          <SeverityBadge severity={violation.severity} />
          {violation.isRepeat && <RepeatBadge />}
          {correctedOn && (
            <Badge tone="success" icon={Check}>
              Corrected {formatDate(correctedOn)}
            </Badge>
          )}
        </div>
      </div>
      {violation.comment && <p class="multiline">{violation.comment}</p>}
      {(violation.correctiveAction || correctBy) && (
        <div>
          <p class="secondary">Corrective action{correctBy && `, due ${formatDate(correctBy)}`}</p>
          <p class="multiline">{violation.correctiveAction}</p>
        </div>
      )}
      <DescriptionList entries={describeRecordFields(detail, violation.id)} />
      <PhotoGrid
        photos={detail.photos.filter(photo => violation.photoIds.includes(photo.id))}
        timeZone={detail.timeZone}
      />
    </li>
  )
}

export function ViolationsCard({ detail }: CardProps): JSX.Element {
  const violations = sortViolations(detail.fields.violations)
  return (
    <Card title="Violations">
      {violations.length === 0 ? (
        <p class="secondary">
          {detail.inspection.status === 'submitted'
            ? 'No violations were found.'
            : 'None have synced from the inspector’s phone.'}
        </p>
      ) : (
        <ul class="card-list">
          {violations.map(violation => (
            <ViolationItem detail={detail} violation={violation} />
          ))}
        </ul>
      )}
    </Card>
  )
}

export function CorrectionsCard({ detail }: CardProps): JSX.Element | null {
  if (detail.corrections.length === 0) return null
  return (
    <Card title="Earlier violations found corrected">
      <ul class="card-list">
        {detail.corrections.map(({ violation, correctedOn }) => (
          <li>
            <a class="record-link" href={`/admin/inspections/${violation.inspectionId}`}>
              {violation.title}
            </a>
            <p class="secondary">
              {violation.code} · Corrected {formatDate(correctedOn)}
            </p>
          </li>
        ))}
      </ul>
    </Card>
  )
}

export function FieldsCard({ detail }: CardProps): JSX.Element | null {
  const entries = describeRecordFields(detail, detail.inspection.id)
  return entries.length === 0 ? null : (
    <Card title="Fields">
      <DescriptionList entries={entries} />
    </Card>
  )
}

export function NotesAndPhotosCard({ detail: { notes, photos, namesById, timeZone } }: CardProps): JSX.Element | null {
  if (notes.length + photos.length === 0) return null
  return (
    <Card title="Notes and photos">
      {notes.length > 0 && (
        <ul class="card-list">
          {notes.map(note => (
            <li>
              <p class="secondary">
                {namesById.get(note.authorId)} · {formatDateTime(note.createdAt, timeZone)}
              </p>
              <p class="multiline">{note.text}</p>
            </li>
          ))}
        </ul>
      )}
      <PhotoGrid photos={photos} timeZone={timeZone} />
    </Card>
  )
}

export function SignatureCard({ detail: { signature, timeZone } }: CardProps): JSX.Element | null {
  if (!signature) return null
  const signer = [signature.signerName, signature.signerTitle].filter(Boolean).join(', ') || 'The person in charge'
  return (
    <Card title="Signature">
      {signature.path && (
        <svg
          class="signature"
          viewBox={`0 0 ${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}`}
          role="img"
          aria-label={`Signature of ${signer}`}
        >
          <path d={signature.path} />
        </svg>
      )}
      <div>
        <p>{signer}</p>
        <p class="secondary">
          {signature.outcome === 'signed' ? 'Signed' : 'Declined to sign'}{' '}
          {formatDateTime(signature.signedAt, timeZone)}
        </p>
      </div>
    </Card>
  )
}
