import { addDays, type FieldDefinition, type FieldEntity, type FieldValue } from '@placard/core'
import type { Program } from './programs'
import type { Random } from './random'
import type { SiteEntry } from './sites'

export type ValueContext = { random: Random; site: SiteEntry; date: string }

export type FieldEntry = Pick<FieldDefinition, 'key' | 'label' | 'type'> &
  Partial<Pick<FieldDefinition, 'choices' | 'formula' | 'required' | 'isCers' | 'isOnReport'>> & {
    /** Omitted when the field applies to every program. */
    programs?: Program[]
    /** Omitted for a formula, and for a choice, which takes one of its `choices`. */
    generateValue?: (context: ValueContext) => FieldValue
  }

const CERS_PROGRAMS: Program[] = ['hazardousWaste', 'undergroundTank']
const ACCESS_NOTES = [
  'Check in at the front desk.',
  'Park on the street and use the side door.',
  'Quietest before 11 AM.',
  'Call ahead to have the gate opened.'
]

export const FIELDS: Record<FieldEntity, FieldEntry[]> = {
  site: [
    {
      key: 'epa_id',
      label: 'EPA ID',
      type: 'text',
      isCers: true,
      isOnReport: true,
      programs: ['hazardousWaste'],
      generateValue: ({ random }) => `CAL000${random.getInteger(100_000, 499_999)}`
    },
    {
      key: 'generator_size',
      label: 'Generator size',
      type: 'choice',
      choices: ['Very small quantity', 'Small quantity'],
      isCers: true,
      programs: ['hazardousWaste']
    },
    {
      key: 'tank_count',
      label: 'Underground tanks',
      type: 'number',
      isCers: true,
      programs: ['undergroundTank'],
      generateValue: ({ random }) => random.getInteger(2, 4)
    },
    {
      key: 'tank_gallons',
      label: 'Gallons per tank',
      type: 'number',
      programs: ['undergroundTank'],
      generateValue: ({ random }) => random.pickItem([8000, 10_000, 12_000])
    },
    {
      key: 'total_capacity',
      label: 'Total capacity (gallons)',
      type: 'formula',
      formula: 'tank_count * tank_gallons',
      programs: ['undergroundTank']
    },
    {
      key: 'risk_category',
      label: 'Risk category',
      type: 'choice',
      choices: ['Low', 'Moderate', 'High'],
      programs: ['retailFood']
    },
    {
      key: 'permit_expiry',
      label: 'Permit expires',
      type: 'date',
      isOnReport: true,
      generateValue: ({ random, date }) => addDays(date, random.getInteger(30, 360))
    },
    {
      key: 'is_escort_required',
      label: 'Escort required',
      type: 'bool',
      programs: CERS_PROGRAMS,
      generateValue: ({ random }) => random.getBoolean(0.4)
    },
    {
      key: 'access_notes',
      label: 'Access notes',
      type: 'text',
      generateValue: ({ random }) => random.pickItem(ACCESS_NOTES)
    }
  ],
  inspection: [
    {
      key: 'drum_count',
      label: 'Drums on site',
      type: 'number',
      isOnReport: true,
      programs: ['hazardousWaste'],
      generateValue: ({ random }) => random.getInteger(1, 14)
    },
    {
      key: 'person_in_charge',
      label: 'Person in charge',
      type: 'text',
      required: true,
      isOnReport: true,
      generateValue: ({ site }) => site.ownerName ?? 'Yard attendant'
    },
    {
      key: 'has_consent',
      label: 'Consent to inspect',
      type: 'bool',
      isCers: true,
      isOnReport: true,
      programs: CERS_PROGRAMS,
      generateValue: () => true
    },
    {
      key: 'days_stored',
      label: 'Days stored',
      type: 'number',
      programs: ['hazardousWaste'],
      generateValue: ({ random }) => random.getInteger(20, 170)
    },
    {
      key: 'monitor_certified_on',
      label: 'Monitor last certified',
      type: 'date',
      isCers: true,
      programs: ['undergroundTank'],
      generateValue: ({ random, date }) => addDays(date, -random.getInteger(10, 340))
    },
    {
      key: 'monitoring_method',
      label: 'Monitoring method',
      type: 'choice',
      choices: ['Dry sensors', 'Brine', 'Vacuum'],
      required: true,
      isCers: true,
      programs: ['undergroundTank']
    },
    {
      key: 'hot_water_temperature',
      label: 'Hot water (°F)',
      type: 'number',
      isOnReport: true,
      programs: ['retailFood'],
      generateValue: ({ random }) => random.getInteger(120, 132)
    },
    {
      key: 'sanitizer',
      label: 'Sanitizer in use',
      type: 'choice',
      choices: ['Chlorine', 'Quaternary ammonium', 'Iodine', 'Hot water'],
      programs: ['retailFood']
    },
    {
      key: 'water_temperature',
      label: 'Water temperature (°F)',
      type: 'number',
      required: true,
      isOnReport: true,
      programs: ['publicPool'],
      generateValue: ({ random }) => random.getInteger(76, 84)
    },
    {
      key: 'has_lifeguard',
      label: 'Lifeguard on duty',
      type: 'bool',
      programs: ['publicPool'],
      generateValue: ({ random }) => random.getBoolean(0.4)
    },
    { key: 'score', label: 'Score', type: 'formula', formula: '100 − POINTS()' },
    {
      key: 'gallons_stored',
      label: 'Gallons stored',
      type: 'formula',
      formula: 'drum_count × 55',
      isOnReport: true,
      programs: ['hazardousWaste']
    },
    {
      key: 'gallons_per_day',
      label: 'Gallons per day',
      type: 'formula',
      formula: 'gallons_stored ÷ days_stored',
      programs: ['hazardousWaste']
    },
    {
      key: 'serious_violation_count',
      label: 'Major and critical violations',
      type: 'formula',
      formula: 'SUM(COUNT_VIOLATIONS(major), COUNT_VIOLATIONS(critical))',
      programs: ['retailFood', 'publicPool']
    }
  ],
  violation: [
    { key: 'area', label: 'Area', type: 'text', isOnReport: true, programs: ['retailFood'] },
    { key: 'is_food_discarded', label: 'Food discarded', type: 'bool', isOnReport: true, programs: ['retailFood'] },
    { key: 'drums_affected', label: 'Drums affected', type: 'number', programs: ['hazardousWaste'] },
    {
      key: 'gallons_affected',
      label: 'Gallons affected',
      type: 'formula',
      formula: 'drums_affected × 55',
      programs: ['hazardousWaste']
    },
    {
      key: 'tank_system',
      label: 'Tank system',
      type: 'choice',
      choices: ['Regular', 'Premium', 'Diesel', 'All'],
      isCers: true,
      programs: ['undergroundTank']
    },
    { key: 'first_alarm_on', label: 'First alarm', type: 'date', programs: ['undergroundTank'] }
  ]
}

/** Returns a value, by field key, for each input field of `entity` that applies to one of `programs`. */
export function generateFieldValues(
  entity: 'site' | 'inspection',
  programs: Program[],
  context: ValueContext
): Record<string, FieldValue> {
  const fields = FIELDS[entity]
    .filter(field => field.type !== 'formula')
    .filter(field => field.programs?.some(program => programs.includes(program)) ?? true)
  return Object.fromEntries(
    fields.map(({ key, choices, generateValue }) => [
      key,
      generateValue ? generateValue(context) : context.random.pickItem(choices ?? [])
    ])
  )
}
