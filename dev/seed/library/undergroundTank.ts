import type { LibraryRowsByCategory } from './types'

export const UNDERGROUND_TANK_ROWS: LibraryRowsByCategory = {
  'Leak detection': [
    [
      'UST-201',
      'critical',
      'Leak detection system running',
      '23 CCR § 2630',
      'Restore the system and have a technician certify it.',
      'The monitoring console was switched off.'
    ],
    [
      'UST-202',
      'critical',
      'Sensors in place and not bypassed',
      '23 CCR § 2630',
      'Return each sensor to the lowest point of its sump.',
      'The diesel sump sensor is raised eight inches.'
    ],
    [
      'UST-203',
      'major',
      'Monitoring system certified yearly',
      '23 CCR § 2638',
      'Have the system certified and send the results.',
      'Certification is two months late.'
    ],
    [
      'UST-204',
      'major',
      'Line leak detector passes its test',
      '23 CCR § 2636',
      'Replace the detector and retest the line.',
      'The premium line detector missed the test leak.'
    ],
    [
      'UST-205',
      'minor',
      'Alarms logged with the action taken',
      '23 CCR § 2712',
      'Record each alarm and what was done about it.',
      'Three alarms on the tape are not in the log.'
    ],
    [
      'UST-206',
      'major',
      'Alarm can be seen and heard',
      '23 CCR § 2632',
      'Repair the alarm light and horn.',
      'The console horn does not sound.'
    ]
  ],
  Containment: [
    [
      'UST-210',
      'major',
      'Sumps free of liquid and debris',
      '23 CCR § 2631',
      'Remove the liquid and repair the point of entry.',
      'Two inches of water stand in the turbine sump.'
    ],
    [
      'UST-211',
      'major',
      'Secondary containment tested every three years',
      '23 CCR § 2637',
      'Test the containment and send the results.',
      'The last test is more than three years old.'
    ],
    [
      'UST-212',
      'major',
      'Dispenser containment intact',
      '23 CCR § 2636',
      'Repair the containment and retest it.',
      'A boot is torn under dispenser 3.'
    ],
    [
      'UST-213',
      'minor',
      'Test boots open after testing',
      '23 CCR § 2636',
      'Pull back the test boots so that a leak can reach the sensor.',
      'Boots in the regular sump are still clamped.'
    ],
    [
      'UST-214',
      'minor',
      'Sump lids sealed',
      '23 CCR § 2631',
      'Replace the gasket and secure the lid.',
      'One lid gasket is split.'
    ]
  ],
  'Spill and overfill': [
    [
      'UST-220',
      'minor',
      'Spill buckets clean and dry',
      '23 CCR § 2635',
      'Empty the buckets and check them after each delivery.',
      'The diesel bucket holds fuel and leaves.'
    ],
    [
      'UST-221',
      'major',
      'Spill buckets hold five gallons',
      '23 CCR § 2637.1',
      'Replace the bucket and retest it.',
      'The regular bucket lost water during the test.'
    ],
    [
      'UST-222',
      'critical',
      'Overfill prevention working',
      '23 CCR § 2635',
      'Restore overfill prevention before the next delivery.',
      'A gauge stick is holding the shutoff valve open.'
    ],
    [
      'UST-223',
      'major',
      'Overfill equipment inspected',
      '23 CCR § 2637.2',
      'Have the equipment inspected and send the report.',
      'No inspection report is on file.'
    ],
    [
      'UST-224',
      'minor',
      'Fill caps tight and marked',
      '23 CCR § 2635',
      'Replace the cap and repaint the product marking.',
      'The premium fill cap does not latch.'
    ]
  ],
  Operators: [
    [
      'UST-230',
      'major',
      'Designated operator named',
      '23 CCR § 2715',
      'Name a certified operator and report it through CERS.',
      "The operator's certificate has expired."
    ],
    [
      'UST-231',
      'minor',
      'Operator inspections done every 30 days',
      '23 CCR § 2716',
      'Resume the inspections and keep the reports on site.',
      'Two monthly reports are missing.'
    ],
    [
      'UST-232',
      'minor',
      'Operator findings followed up',
      '23 CCR § 2716',
      'Resolve each finding and sign the report.',
      'The same finding appears three months running.'
    ],
    [
      'UST-233',
      'minor',
      'Station employees trained',
      '23 CCR § 2715',
      'Train each employee and keep the roster.',
      'The evening cashier has not been trained.'
    ]
  ],
  'Permits and plans': [
    [
      'UST-240',
      'major',
      'Operating permit current and on site',
      '23 CCR § 2712',
      'Renew the permit and keep a copy on site.',
      'The posted permit has expired.'
    ],
    [
      'UST-241',
      'minor',
      'Tank details current in CERS',
      '23 CCR § 2711',
      'Update the tank details in CERS.',
      'CERS lists the old piping material.'
    ],
    [
      'UST-242',
      'minor',
      'Monitoring and response plans approved',
      '23 CCR § 2632',
      'Submit current plans through CERS.',
      'The plan describes a console that was replaced.'
    ],
    [
      'UST-243',
      'major',
      'Financial responsibility shown',
      '23 CCR § 2711',
      'Submit a current certification through CERS.',
      'The certification expired last quarter.'
    ],
    [
      'UST-244',
      'critical',
      'Release reported within 24 hours',
      '23 CCR § 2652',
      'Report the release and submit a written account.',
      'A product loss in the alarm history was not reported.'
    ],
    [
      'UST-245',
      'major',
      'Repairs made under a permit',
      '23 CCR § 2661',
      'Apply for a permit and test the repaired part.',
      'A flex line was replaced without a permit.'
    ]
  ]
}
