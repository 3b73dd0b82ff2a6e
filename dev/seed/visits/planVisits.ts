import { addDays, type Severity } from '@placard/core'
import sortBy from 'lodash/sortBy'
import times from 'lodash/times'
import uniq from 'lodash/uniq'
import { getLibraryEntry, LIBRARY } from '../library'
import { PROGRAMS, type Program } from '../programs'
import type { Random } from '../random'
import { SCRIPTED_VISITS } from './scriptedVisits'
import type { Finding, Visit } from './types'

type Context = { random: Random; today: string; siteName: string; program: Program }

export const CORRECTION_DAY_COUNTS: Record<Severity, number> = { critical: 7, major: 30, minor: 30 }

const HISTORY_DAY_COUNT = 380
const DAYS_PER_MONTH = 30
/** Keeps a generated site's next routine inspection beyond the schedule's lead time. */
const MIN_DAYS_UNTIL_DUE = 21
const PROOF_STATEMENTS = [
  'Fixed this week. We went over it with all staff.',
  'This is done, and it is now on our weekly checklist.',
  'Our contractor finished the work. The invoice is on file.'
]

/** Returns one site's visits for one program, oldest first: the scripted ones and a generated year of history. */
export function planVisits(context: Context): Visit[] {
  const scriptedVisits = SCRIPTED_VISITS.filter(
    visit => visit.siteName === context.siteName && visit.program === context.program
  )
  if (scriptedVisits.some(visit => visit.status === 'submitted')) return scriptedVisits

  const intervalDayCount = PROGRAMS[context.program].intervalMonths * DAYS_PER_MONTH
  const openRoutineVisit = scriptedVisits.find(visit => visit.purpose === 'routine')
  const dueDayOffset =
    openRoutineVisit?.dayOffset ?? context.random.getInteger(MIN_DAYS_UNTIL_DUE, intervalDayCount - 1)

  const history: Visit[] = []
  for (let dayOffset = dueDayOffset - intervalDayCount; dayOffset > -HISTORY_DAY_COUNT; dayOffset -= intervalDayCount) {
    const routineVisit = { ...createVisit(context, dayOffset), findings: generateFindings(context, dayOffset) }
    history.push(routineVisit, ...planFollowUps(context, routineVisit))
  }
  return sortBy([...history, ...scriptedVisits], visit => visit.dayOffset)
}

/** Returns a submitted routine visit, moved back to Friday when `latestDayOffset` falls on a weekend. */
function createVisit({ random, today, siteName, program }: Context, latestDayOffset: number): Visit {
  const weekday = new Date(addDays(today, latestDayOffset)).getUTCDay()
  const daysSinceFriday = { 0: 2, 6: 1 }[weekday] ?? 0
  return {
    siteName,
    program,
    dayOffset: latestDayOffset - daysSinceFriday,
    status: 'submitted',
    purpose: 'routine',
    startMinute: random.getInteger(8 * 60, 15 * 60),
    findings: []
  }
}

function generateFindings({ random, program }: Context, dayOffset: number): Finding[] {
  const codes = times(random.pickItem([0, 1, 1, 2, 2, 3, 3, 4, 5]), () => {
    const severity = random.getBoolean(0.07) ? 'critical' : random.pickItem(['minor', 'minor', 'major'])
    return random.pickItem(LIBRARY.filter(entry => entry.program === program && entry.severity === severity)).code
  })
  return uniq(codes).map((code): Finding => {
    if (random.getBoolean(0.4)) return { code, status: 'corrected_on_site' }
    const dayCount = random.getInteger(4, 24)
    const hasProof = getLibraryEntry(code).severity === 'minor' && dayOffset + dayCount < 0 && random.getBoolean(0.8)
    if (!hasProof) return { code, status: 'out' }
    return {
      code,
      status: 'out',
      proof: { status: 'accepted', dayCount, statement: random.pickItem(PROOF_STATEMENTS) }
    }
  })
}

/** A major or critical violation left Out gets a follow-up on its due date, which sometimes cites it again. */
function planFollowUps(context: Context, routineVisit: Visit): Visit[] {
  const seriousEntries = routineVisit.findings
    .filter(finding => finding.status === 'out')
    .map(finding => getLibraryEntry(finding.code))
    .filter(entry => entry.severity !== 'minor')
  if (seriousEntries.length === 0) return []

  const dayCount = Math.min(...seriousEntries.map(entry => CORRECTION_DAY_COUNTS[entry.severity]))
  const followUp: Visit = { ...createVisit(context, routineVisit.dayOffset + dayCount), purpose: 'follow_up' }
  // Only scripted visits fall on today.
  if (followUp.dayOffset >= 0) return [{ ...followUp, dayOffset: Math.max(followUp.dayOffset, 1), status: 'assigned' }]

  const repeatedEntries = seriousEntries.filter(entry => entry.severity === 'major' && context.random.getBoolean(0.3))
  return [{ ...followUp, findings: repeatedEntries.map(({ code }) => ({ code, status: 'out' })) }]
}
