import type { Site } from './records'

/** Returns the code and title of a violation in the site's history, or null when the history lacks it. */
export function getPastViolationTitle(site: Pick<Site, 'history'>, violationId: string): string | null {
  const violation = site.history
    .flatMap(pastInspection => pastInspection.violations)
    .find(({ id }) => id === violationId)

  return violation ? `${violation.code} ${violation.title}` : null
}
