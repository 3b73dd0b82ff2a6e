import type { Program } from '../programs'
import type { Visit } from './types'

const ALDER_PLATING = {
  siteName: 'Alder Plating Works',
  program: 'hazardousWaste',
  purpose: 'routine',
  startMinute: 9 * 60 + 5
} as const
const JUNIPER = {
  siteName: 'Juniper Noodle House',
  program: 'retailFood',
  purpose: 'routine',
  status: 'submitted',
  startMinute: 14 * 60
} as const

function assignVisit(siteName: string, program: Program, dayOffset: number, overrides: Partial<Visit> = {}): Visit {
  return {
    siteName,
    program,
    dayOffset,
    status: 'assigned',
    purpose: 'routine',
    startMinute: 8 * 60,
    findings: [],
    ...overrides
  }
}

/** The current workload, and the full history of the sites that the screenshots feature. */
export const SCRIPTED_VISITS: Visit[] = [
  {
    ...ALDER_PLATING,
    dayOffset: -313,
    status: 'submitted',
    findings: [
      { code: 'HW-112', status: 'out', comment: 'The rinse water drum at line 2 has no lid.' },
      { code: 'HW-114', status: 'corrected_on_site' }
    ],
    photos: [{ minuteOffset: 20, scene: 'openDrums', caption: 'Rinse water drums at line 2', code: 'HW-112' }]
  },
  {
    ...ALDER_PLATING,
    dayOffset: 0,
    status: 'in_progress',
    findings: [
      {
        code: 'HW-112',
        status: 'out',
        comment: 'Two 55-gallon drums of rinse water open beside line 2.',
        fieldValues: { drums_affected: 2 }
      },
      { code: 'HW-104', status: 'corrected_on_site', comment: '' }
    ],
    notes: [
      { minuteOffset: -45, text: 'Ask about the new clarifier.' },
      {
        minuteOffset: 7,
        text: 'Shop foreman gave consent to inspect and take photos. Last year’s manifests reviewed in the front office.'
      }
    ],
    photos: [
      { minuteOffset: 2, scene: 'drumLabel', caption: 'Label with no start date' },
      { minuteOffset: 4, scene: 'drumOpening', caption: 'Drum nearly full, lid missing', code: 'HW-112' },
      { minuteOffset: 26, scene: 'openDrums', caption: 'Open drums beside line 2', code: 'HW-112' }
    ],
    fieldValues: { drum_count: 12, has_consent: true }
  },
  {
    ...JUNIPER,
    dayOffset: -362,
    findings: [
      { code: 'RF-303', status: 'corrected_on_site' },
      { code: 'RF-322', status: 'corrected_on_site' }
    ]
  },
  {
    ...JUNIPER,
    dayOffset: -186,
    findings: [
      { code: 'RF-311', status: 'corrected_on_site' },
      { code: 'RF-334', status: 'out' }
    ]
  },
  {
    ...JUNIPER,
    dayOffset: -28,
    findings: [
      { code: 'RF-302', status: 'out' },
      { code: 'RF-320', status: 'corrected_on_site' },
      { code: 'RF-330', status: 'out' },
      { code: 'RF-331', status: 'out' }
    ]
  },
  {
    ...JUNIPER,
    dayOffset: 0,
    purpose: 'follow_up',
    startMinute: 7 * 60 + 15,
    findings: [
      { code: 'RF-301', status: 'corrected_on_site', fieldValues: { area: 'Cook line', is_food_discarded: true } }
    ],
    notes: [{ minuteOffset: 12, text: 'Steam table and dishwasher were both repaired. Invoices are in the office.' }],
    photos: [{ minuteOffset: 18, scene: 'thermometer', caption: 'Prep cooler at 48°F', code: 'RF-301' }]
  },
  assignVisit('Bright Line Printing', 'hazardousWaste', -11, {
    status: 'submitted',
    findings: [
      {
        code: 'HW-101',
        status: 'out',
        proof: {
          status: 'pending',
          dayCount: 9,
          statement: 'We labeled the solvent drum and added label checks to the Friday walk-through.',
          scene: 'completedDrumLabel'
        }
      },
      { code: 'HW-161', status: 'out' }
    ]
  }),
  assignVisit('Levee Burger', 'retailFood', -4, { status: 'submitted', emailError: 'Address rejected' }),

  assignVisit('Northgate Fuel', 'undergroundTank', -3),
  assignVisit('Bridge Street Gas', 'undergroundTank', 0),
  assignVisit('Courthouse Café', 'retailFood', 0, {
    status: 'completed',
    findings: [
      { code: 'RF-333', status: 'corrected_on_site' },
      { code: 'RF-335', status: 'out' }
    ]
  }),
  assignVisit('Taquería La Cascada', 'retailFood', 1),
  assignVisit('Crown Cleaners', 'hazardousWaste', 1),
  assignVisit('Two Forks Pizza', 'retailFood', 2, {
    purpose: 'complaint',
    reassignment: { to: 'dana', reason: 'Called to a spill on Canal St.' }
  }),
  assignVisit('Riverside Inn', 'publicPool', 3),
  assignVisit('Alder County Corporation Yard', 'undergroundTank', 4),
  assignVisit('Alder County Corporation Yard', 'hazardousWaste', 4),
  assignVisit('Northgate Market', 'retailFood', 8),
  assignVisit('Tule Circuit Boards', 'hazardousWaste', 9),
  assignVisit('Olive & Thyme', 'retailFood', 11),

  assignVisit('Valley Tractor Service', 'hazardousWaste', -12),
  assignVisit('Depot Diner', 'retailFood', -6),
  assignVisit('Cannery Cardlock', 'undergroundTank', -4),
  assignVisit('Mill Street Bakery', 'retailFood', 0, {
    status: 'completed',
    findings: [{ code: 'RF-323', status: 'out' }]
  }),
  assignVisit('Riverbend Boat Repair', 'hazardousWaste', 0, {
    status: 'in_progress',
    purpose: 'complaint',
    notes: [
      { minuteOffset: 5, text: 'Caller reported a sheen below the boat ramp. Absorbent boom is already in the water.' }
    ],
    findings: [{ code: 'HW-143', status: 'out' }]
  }),
  assignVisit('Sunrise Donuts', 'retailFood', 2),
  assignVisit('Alder Falls Unified School District Transportation Center', 'undergroundTank', 3),
  assignVisit('Quick Lane Lube', 'hazardousWaste', 7),
  assignVisit('The Millrace Grill', 'retailFood', 10),

  assignVisit('Heron Court Apartments', 'publicPool', -5),
  assignVisit('Cedar Swim Club', 'publicPool', 1),
  assignVisit('Phở Sông Xanh', 'retailFood', 2),
  assignVisit('Foothill Gas & Go', 'undergroundTank', 8),
  assignVisit('Madrone Terrace', 'publicPool', 10),

  assignVisit('Alder Falls Community Hospital', 'hazardousWaste', 2),
  assignVisit('Hotel Alder', 'publicPool', 9)
]
