import type { Role } from '@placard/core'

export type TestLogin = { displayName: string; role: Role; email: string; password: string }

export const DEMO_AGENCY_SLUG = 'alder-county'

export const TEST_PASSWORD = 'alder-falls-demo'

export const TEST_LOGINS = {
  dana: { displayName: 'Dana Okafor', role: 'inspector', email: 'dana.okafor@example.com', password: TEST_PASSWORD },
  mateo: { displayName: 'Mateo Ruiz', role: 'inspector', email: 'mateo.ruiz@example.com', password: TEST_PASSWORD },
  linh: { displayName: 'Linh Tran', role: 'inspector', email: 'linh.tran@example.com', password: TEST_PASSWORD },
  priya: { displayName: 'Priya Shah', role: 'supervisor', email: 'priya.shah@example.com', password: TEST_PASSWORD },
  glen: {
    displayName: 'Glen Whitaker',
    role: 'administrator',
    email: 'glen.whitaker@example.com',
    password: TEST_PASSWORD
  }
} satisfies Record<string, TestLogin>

export type UserKey = keyof typeof TEST_LOGINS
