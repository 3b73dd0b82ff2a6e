import { formatCount } from '@placard/core'
import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Search } from 'lucide-static'
import { sites } from '../../../database/schema'
import { matchSiteText } from '../../../modules/sites/searchSites'
import { Button, ChoiceField, type FormState, type Option, SelectField, TextField } from '../../components'
import type { BackOfficeContext } from '../context'
import { parseId } from '../editors'

const MAX_LISTED_SITE_COUNT = 8
const MAX_FACILITY_TYPE_COUNT = 200

type FormValues = FormState['values']

export type SiteChoices = {
  /** The selected sites, followed by the first matches of the search. */
  options: Option[]
  matchCount: number
  facilityTypeOptions: Option[]
  /** Identifies the search that produced these choices. */
  searchKey: string
}

function getSearchKey({ siteSearch, facilityType }: FormValues): string {
  return JSON.stringify([siteSearch ?? '', facilityType ?? ''])
}

/** True when the form was posted to search, or its search differs from the one whose results the user saw. */
export function isSiteSearch(values: FormValues): boolean {
  return values.intent === 'search' || values.searchKey !== getSearchKey(values)
}

function matchActiveSites(context: BackOfficeContext): SQL | undefined {
  return and(eq(sites.agencyId, context.var.agency.id), eq(sites.active, true))
}

export function matchSearchedSites(
  context: BackOfficeContext,
  { siteSearch, facilityType }: FormValues
): SQL | undefined {
  return and(
    matchActiveSites(context),
    matchSiteText(String(siteSearch ?? '')),
    facilityType ? eq(sites.cersFacilityType, String(facilityType)) : undefined
  )
}

export async function loadSiteChoices(context: BackOfficeContext, values: FormValues): Promise<SiteChoices> {
  const { database } = context.var
  const selectedIds = [values.siteId, values.siteIds].flat().flatMap(value => parseId(value) ?? [])
  const selectOptions = () => database.select({ value: sites.id, label: sites.name, hint: sites.address }).from(sites)
  const [selectedOptions, matchingOptions, matchCount, facilityTypes] = await Promise.all([
    selectOptions()
      .where(and(matchActiveSites(context), inArray(sites.id, selectedIds)))
      .orderBy(sites.name),
    selectOptions().where(matchSearchedSites(context, values)).orderBy(sites.name).limit(MAX_LISTED_SITE_COUNT),
    database.$count(sites, matchSearchedSites(context, values)),
    database
      .selectDistinct({ name: sites.cersFacilityType })
      .from(sites)
      .where(and(matchActiveSites(context), isNotNull(sites.cersFacilityType)))
      .orderBy(sites.cersFacilityType)
      .limit(MAX_FACILITY_TYPE_COUNT)
  ])
  return {
    options: [...selectedOptions, ...matchingOptions.filter(option => !selectedIds.includes(option.value))],
    matchCount,
    facilityTypeOptions: facilityTypes.flatMap(({ name }) => (name ? { value: name, label: name } : [])),
    searchKey: getSearchKey(values)
  }
}

function describeMatches(matchCount: number): string | undefined {
  if (matchCount === 0) return 'No active site matches. Check the spelling, or add the site first.'
  if (matchCount <= MAX_LISTED_SITE_COUNT) return undefined
  return `Showing the first ${MAX_LISTED_SITE_COUNT} of ${formatCount(matchCount, 'site')}. Search to find others.`
}

/** Searching posts the enclosing form, so that its other fields keep their values. Posts `siteId` or `siteIds`. */
export function SitePicker({ choices, isMultiple }: { choices: SiteChoices; isMultiple?: boolean }): JSX.Element {
  return (
    <>
      <input type="hidden" name="searchKey" value={choices.searchKey} />
      <div class="filter-bar">
        <TextField name="siteSearch" label="Find a site" type="search" placeholder="Name, address or ID" />
        {choices.facilityTypeOptions.length > 0 && (
          <SelectField
            name="facilityType"
            label="Facility type"
            emptyLabel="All"
            options={choices.facilityTypeOptions}
          />
        )}
        <Button name="intent" value="search" icon={Search}>
          Search
        </Button>
      </div>
      <div class="site-choices">
        <ChoiceField
          name={isMultiple ? 'siteIds' : 'siteId'}
          label={isMultiple ? 'Sites' : 'Site'}
          hint={describeMatches(choices.matchCount)}
          options={choices.options}
          isMultiple={isMultiple}
        />
      </div>
    </>
  )
}
