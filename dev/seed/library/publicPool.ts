import type { LibraryRowsByCategory } from './types'

export const PUBLIC_POOL_ROWS: LibraryRowsByCategory = {
  'Water quality': [
    [
      'PL-401',
      'critical',
      'Disinfectant at or above the minimum',
      '22 CCR § 65529',
      'Close the pool until the disinfectant is back in range.',
      'No free chlorine was detected.'
    ],
    [
      'PL-402',
      'major',
      'Disinfectant below the maximum',
      '22 CCR § 65529',
      'Lower free chlorine to 10 ppm or less.',
      'Free chlorine measured 14 ppm.'
    ],
    [
      'PL-403',
      'major',
      'pH between 7.2 and 7.8',
      '22 CCR § 65530',
      'Adjust the pH and retest.',
      'The pH measured 8.2.'
    ],
    [
      'PL-404',
      'minor',
      'Cyanuric acid at 100 ppm or less',
      '22 CCR § 65530',
      'Replace part of the water and retest.',
      'Cyanuric acid measured 140 ppm.'
    ],
    [
      'PL-405',
      'critical',
      'Main drain visible from the deck',
      '22 CCR § 65527',
      'Close the pool until the drain can be seen clearly.',
      'The water is too cloudy to see the drain.'
    ],
    [
      'PL-406',
      'major',
      'Spa no hotter than 104°F',
      '22 CCR § 65530',
      'Lower the thermostat and lock its cover.',
      'The spa measured 107°F.'
    ],
    [
      'PL-407',
      'minor',
      'Water tested and logged daily',
      '22 CCR § 65523',
      'Test the water every day and record the result.',
      'The log has no weekend entries.'
    ],
    [
      'PL-408',
      'minor',
      'Pool free of algae and debris',
      '22 CCR § 65533',
      'Brush and vacuum the pool.',
      'Algae is growing on the steps.'
    ]
  ],
  Safety: [
    [
      'PL-410',
      'critical',
      'Drain covers secure and unbroken',
      '22 CCR § 65535',
      'Close the pool until an approved cover is fitted.',
      'One drain cover is cracked and loose.'
    ],
    [
      'PL-411',
      'critical',
      'Gates close and latch by themselves',
      '22 CCR § 65535',
      'Repair the gate so that it latches from any position.',
      'The parking lot gate stays open.'
    ],
    [
      'PL-412',
      'major',
      'Fence in good repair',
      '22 CCR § 65535',
      'Close every gap wider than four inches.',
      'A picket is missing beside the pump room.'
    ],
    [
      'PL-413',
      'major',
      'Life ring and rescue pole in place',
      '22 CCR § 65540',
      'Provide a life ring with rope and a 12-foot pole.',
      'The life ring has no rope.'
    ],
    [
      'PL-414',
      'minor',
      'Safety signs posted',
      '22 CCR § 65539',
      'Replace the missing or faded signs.',
      'The rescue breathing sign has faded.'
    ],
    [
      'PL-415',
      'minor',
      'Depth markers legible',
      '22 CCR § 65535',
      'Replace the worn depth markers.',
      'Two markers at the deep end are worn away.'
    ],
    [
      'PL-416',
      'major',
      'Ladders and handrails secure',
      '22 CCR § 65535',
      'Tighten or replace the loose fittings.',
      'The handrail at the steps moves by hand.'
    ],
    [
      'PL-417',
      'minor',
      'First aid kit stocked',
      '22 CCR § 65540',
      'Restock the first aid kit.',
      'The kit has no gloves or bandages.'
    ]
  ],
  'Pool equipment': [
    [
      'PL-420',
      'major',
      'Pump and filter run during open hours',
      '22 CCR § 65525',
      'Run the pump whenever the pool is open.',
      'The timer stops the pump at noon.'
    ],
    [
      'PL-421',
      'minor',
      'Flow meter and gauges working',
      '22 CCR § 65525',
      'Replace the meter or gauge.',
      'The flow meter is stuck at zero.'
    ],
    [
      'PL-422',
      'major',
      'Automatic chemical feeder working',
      '22 CCR § 65529',
      'Repair the feeder and stop dosing by hand.',
      'The feeder tube is split.'
    ],
    [
      'PL-423',
      'minor',
      'Skimmers complete and clear',
      '22 CCR § 65525',
      'Empty the baskets and replace missing weirs.',
      'Two skimmers have no weir.'
    ],
    [
      'PL-424',
      'major',
      'Pool chemicals stored apart and locked',
      '22 CCR § 65535',
      'Store acid and chlorine apart in a locked room.',
      'Acid is stacked on the chlorine drums.'
    ],
    [
      'PL-425',
      'minor',
      'Deck and showers clean and sound',
      '22 CCR § 65551',
      'Clean and repair the deck and showers.',
      'A raised slab near the steps is a trip hazard.'
    ]
  ]
}
