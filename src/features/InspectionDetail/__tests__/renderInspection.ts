import { createSignedInPhone, type SignedInPhone } from '@dev/fakes/createSignedInPhone'
import { INSPECTION_ID } from '@dev/fakes/recordFactories'
import { renderApp } from '@dev/jest/render'
import { fireEvent, screen } from '@testing-library/react-native'

import { getInspectionDetail, type LocalInspection } from '@/database/queries/inspectionDetail'
import type { SyncPage } from '@/domain/entities/records'

/** Launches an offline phone that holds `records`, at `subpath` below the default inspection's route. */
export async function renderInspection(subpath: string, records: Partial<SyncPage> = {}): Promise<SignedInPhone> {
  const phone = await createSignedInPhone(records)
  launchApp(phone, subpath)

  return phone
}

export function launchApp({ services }: SignedInPhone, subpath: string): void {
  renderApp(services, `/inspections/${INSPECTION_ID}${subpath}`)
}

export async function readInspection({ dependencies }: SignedInPhone): Promise<LocalInspection> {
  const detail = await getInspectionDetail(dependencies.database, INSPECTION_ID)
  if (!detail) throw new Error(`inspectionId ${INSPECTION_ID} is not in the database`)

  return detail.inspection
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }))
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}
