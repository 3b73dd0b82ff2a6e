import type { Role } from '@placard/core'

export type TestLogin = { displayName: string; role: Role; email: string; password: string }

export const DEMO_AGENCY_SLUG = 'alder-county'

const password = 'alder-falls-demo'

export const TEST_LOGINS = {
  dana: { displayName: 'Dana Okafor', role: 'inspector', email: 'dana.okafor@example.com', password },
  mateo: { displayName: 'Mateo Ruiz', role: 'inspector', email: 'mateo.ruiz@example.com', password },
  linh: { displayName: 'Linh Tran', role: 'inspector', email: 'linh.tran@example.com', password },
  priya: { displayName: 'Priya Shah', role: 'supervisor', email: 'priya.shah@example.com', password },
  glen: { displayName: 'Glen Whitaker', role: 'administrator', email: 'glen.whitaker@example.com', password }
} satisfies Record<string, TestLogin>

export type UserKey = keyof typeof TEST_LOGINS
