import {
  computeSiteFormulaResults,
  createFieldValueReader,
  type FieldDefinition,
  formatFieldValue,
  formatFormulaResult,
  getFieldDefinitions
} from '@placard/core'

import type { Site } from '@/domain/entities/records'

/** `text` is empty when the agency has no value. */
type SiteRow = { key: string; label: string; text: string }

export type SiteSection = { title: string; rows: SiteRow[] }

/** The site's own, CERS and custom fields as text. A section without any value is left out. */
export function getSiteSections(site: Site, definitions: FieldDefinition[]): SiteSection[] {
  const readValue = createFieldValueReader(site.fieldValues)
  const formulaResults = computeSiteFormulaResults({ siteId: site.id, definitions, values: site.fieldValues })

  function createCustomRows(isCers: boolean): SiteRow[] {
    return getFieldDefinitions({ definitions }, 'site')
      .filter(definition => definition.isCers === isCers)
      .flatMap(definition => {
        const result = formulaResults.find(entry => entry.definition.id === definition.id)?.result
        const text = result
          ? formatFormulaResult(result)
          : formatFieldValue(definition, readValue(definition.id, site.id))

        // An empty field of one program, such as a tank count at a restaurant, does not apply to the site.
        const isOmitted = text === '' && definition.inspectionTypeIds.length > 0

        return isOmitted ? [] : [{ key: definition.id, label: definition.label, text }]
      })
  }

  function createRow(label: string, text: string | null | undefined): SiteRow {
    return { key: label, label, text: text ?? '' }
  }

  const sections = [
    {
      title: 'Site',
      rows: [
        createRow('Facility ID', site.facilityId),
        createRow('Parcel number', site.parcel?.apn),
        ...createCustomRows(false)
      ]
    },
    {
      title: 'CERS',
      rows: [
        createRow('CERS ID', site.cersId),
        createRow('Facility type', site.cersFacilityType),
        ...createCustomRows(true)
      ]
    }
  ]

  return sections.filter(({ rows }) => rows.some(({ text }) => text !== ''))
}

/** "418 Foundry St, Alder Falls, CA 95901" */
export function formatFullAddress({ address, city, state, postalCode }: Site): string {
  return [address, city, [state, postalCode].filter(Boolean).join(' ')].filter(Boolean).join(', ')
}
