import { createSignedInPhone, type SignedInPhone } from '@dev/fakes/createSignedInPhone'
import { INSPECTION_ID } from '@dev/fakes/recordFactories'
import { renderApp } from '@dev/jest/render'
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native'

import { getInspectionWithSite } from '@/database/queries/inspections'
import type { Inspection, SyncPage } from '@/domain/entities/records'

/** Launches an offline phone that holds `records`, at `subpath` below the default inspection's route. */
export async function renderInspection(subpath: string, records: Partial<SyncPage> = {}): Promise<SignedInPhone> {
  const phone = await createSignedInPhone(records)
  launchApp(phone, subpath)

  return phone
}

export function launchApp({ services }: SignedInPhone, subpath: string): void {
  renderApp(services, `/inspections/${INSPECTION_ID}${subpath}`)
}

/** Reads without a transaction, because the running app uses the same connection. */
export async function readInspection({ dependencies }: SignedInPhone): Promise<Inspection> {
  const row = await getInspectionWithSite(dependencies.database, INSPECTION_ID)
  if (!row) throw new Error(`inspectionId ${INSPECTION_ID} is not in the database`)

  return row.inspection
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }))
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}
