import type { LibraryRowsByCategory } from './types'

export const HAZARDOUS_WASTE_ROWS: LibraryRowsByCategory = {
  Labeling: [
    [
      'HW-101',
      'minor',
      'Containers marked "Hazardous Waste"',
      '22 CCR § 66262.16',
      'Mark each container with the words "Hazardous Waste".',
      'One drum of spent solvent has no label.'
    ],
    [
      'HW-102',
      'minor',
      'Contents and hazards shown on label',
      '22 CCR § 66262.16',
      'Add the contents, physical state and hazards to each label.',
      'Labels on three pails leave the hazard boxes blank.'
    ],
    [
      'HW-103',
      'minor',
      'Generator name and address on label',
      '22 CCR § 66262.16',
      'Add the business name and address to each label.',
      'Labels still show the previous owner.'
    ],
    [
      'HW-104',
      'minor',
      'Accumulation start date on label',
      '22 CCR § 66262.16',
      'Write the date that waste was first added on each label.',
      'Filter cake bin has no start date.'
    ],
    [
      'HW-105',
      'minor',
      'Labels legible and facing the aisle',
      '22 CCR § 66262.16',
      'Replace worn labels and turn containers so that labels can be read.',
      'Labels on the outdoor drums have faded.'
    ],
    [
      'HW-106',
      'minor',
      'Tanks marked with their contents',
      '22 CCR § 66262.16',
      'Mark each waste tank with its contents and hazards.',
      'The waste coolant tank is unmarked.'
    ]
  ],
  Containers: [
    [
      'HW-110',
      'major',
      'Containers in good condition',
      '22 CCR § 66265.171',
      'Move the waste into a sound container.',
      'One drum is rusted and bulging at the bottom seam.'
    ],
    [
      'HW-111',
      'critical',
      'Incompatible wastes separated',
      '22 CCR § 66265.177',
      'Separate incompatible wastes with a berm, a wall or distance.',
      'Acid and caustic wastes share one spill pallet.'
    ],
    [
      'HW-112',
      'major',
      'Waste containers kept closed',
      '22 CCR § 66265.173',
      'Close each container except when adding or removing waste.',
      'An open funnel was left in a waste drum.'
    ],
    [
      'HW-113',
      'minor',
      'Storage area inspected weekly',
      '22 CCR § 66265.174',
      'Inspect the storage area every week and keep a log.',
      'The log has no entries for the last six weeks.'
    ],
    [
      'HW-114',
      'minor',
      'Aisle space maintained',
      '22 CCR § 66265.35',
      'Clear an aisle wide enough to reach every container.',
      'Pallets block the back row of drums.'
    ],
    [
      'HW-115',
      'minor',
      'Empty containers marked and dated',
      '22 CCR § 66261.7',
      'Mark each empty container with the date it was emptied.',
      'Five empty drums behind the shop are undated.'
    ],
    [
      'HW-116',
      'major',
      'Container compatible with its waste',
      '22 CCR § 66265.172',
      'Move the waste into a container made for it.',
      'Spent acid is stored in an unlined steel drum.'
    ],
    [
      'HW-117',
      'major',
      'Ignitable waste set back from the property line',
      '22 CCR § 66265.176',
      'Store ignitable waste at least 50 feet from the property line.',
      'Waste thinner is stored against the rear fence.'
    ]
  ],
  Tanks: [
    [
      'HW-120',
      'major',
      'Waste tank has secondary containment',
      '22 CCR § 66265.193',
      'Provide containment that holds the full volume of the tank.',
      'The containment wall is cracked at one corner.'
    ],
    [
      'HW-121',
      'minor',
      'Waste tank checked each operating day',
      '22 CCR § 66265.195',
      'Check the tank each operating day and record the result.',
      'Daily checks are not recorded.'
    ],
    [
      'HW-122',
      'major',
      'Tank assessment certified by an engineer',
      '22 CCR § 66265.192',
      'Obtain a current assessment from a licensed engineer.',
      'The last assessment on file has expired.'
    ],
    [
      'HW-123',
      'major',
      'Overfill controls working',
      '22 CCR § 66265.194',
      'Repair and test the overfill controls.',
      'The high-level float is stuck.'
    ]
  ],
  Accumulation: [
    [
      'HW-130',
      'major',
      'Waste shipped within the time limit',
      '22 CCR § 66262.16',
      'Ship the overdue waste and send a copy of the manifest.',
      'Two drums are seven weeks past the limit.'
    ],
    [
      'HW-131',
      'minor',
      'Satellite area holds 55 gallons or less',
      '22 CCR § 66262.15',
      'Move the excess to the main storage area within three days.',
      'Two full drums stand at the parts washer.'
    ],
    [
      'HW-132',
      'minor',
      'Satellite container near its process',
      '22 CCR § 66262.15',
      'Keep the container at the process that fills it.',
      'The collection pail is kept in another building.'
    ],
    [
      'HW-133',
      'major',
      'Waste determination made',
      '22 CCR § 66262.11',
      'Test or document each waste stream and keep the results.',
      'Blasting dust has never been tested.'
    ]
  ],
  Disposal: [
    [
      'HW-140',
      'critical',
      'No disposal to trash, drain or ground',
      '22 CCR § 66262.10',
      'Stop the disposal, recover the waste and ship it under a manifest.',
      'Solvent-soaked absorbent was found in the trash bin.'
    ],
    [
      'HW-141',
      'critical',
      'No treatment without authorization',
      '22 CCR § 66270.1',
      'Stop treating the waste until the unit is authorized.',
      'Waste is being evaporated in an open heated tank.'
    ],
    [
      'HW-142',
      'critical',
      'Registered transporter used',
      '22 CCR § 66262.12',
      'Ship waste only with a registered transporter.',
      'The hauler on the last receipt is not registered.'
    ],
    [
      'HW-143',
      'major',
      'Spills cleaned up promptly',
      '22 CCR § 66265.31',
      'Clean up the spill and manage the debris as hazardous waste.',
      'Oil has pooled around the base of the drums.'
    ]
  ],
  Records: [
    [
      'HW-150',
      'major',
      'EPA ID number active',
      '22 CCR § 66262.18',
      'Reactivate the ID number before the next shipment.',
      'The ID number lapsed in the summer.'
    ],
    [
      'HW-151',
      'minor',
      'Manifests kept for three years',
      '22 CCR § 66262.40',
      'Obtain the missing manifests and keep them on site.',
      'Manifests for last spring could not be found.'
    ],
    [
      'HW-152',
      'minor',
      'Manifests complete and signed',
      '22 CCR § 66262.23',
      'Send a correction letter for each incomplete manifest.',
      'Two manifests have no waste code.'
    ],
    [
      'HW-153',
      'minor',
      'Missing manifest copies reported',
      '22 CCR § 66262.42',
      'File an exception report for the unconfirmed shipment.',
      'No signed copy came back for one shipment.'
    ],
    [
      'HW-154',
      'minor',
      'Land disposal notices on file',
      '22 CCR § 66268.7',
      'Obtain the notices from the receiving facility.',
      'No notice is on file for the sludge shipments.'
    ]
  ],
  'Emergency readiness': [
    [
      'HW-160',
      'major',
      'Contingency plan current',
      '22 CCR § 66262.261',
      'Update the plan and submit it through CERS.',
      'The plan names a coordinator who has left.'
    ],
    [
      'HW-161',
      'minor',
      'Emergency numbers posted',
      '22 CCR § 66262.16',
      'Post the emergency numbers beside the storage area.',
      'No numbers are posted in the shop.'
    ],
    [
      'HW-162',
      'major',
      'Spill kit stocked and within reach',
      '22 CCR § 66265.32',
      'Restock the spill kit and keep it beside the waste.',
      'The spill kit has no absorbent.'
    ],
    [
      'HW-163',
      'minor',
      'Emergency equipment tested',
      '22 CCR § 66265.33',
      'Service the equipment and tag it with the date.',
      'The eyewash has not been tested this year.'
    ],
    [
      'HW-164',
      'major',
      'Employees trained in waste handling',
      '22 CCR § 66265.16',
      'Train everyone who handles waste and send the roster.',
      'Two new employees have had no training.'
    ],
    [
      'HW-165',
      'minor',
      'Training records on site',
      '22 CCR § 66265.16',
      'Keep a dated training record for each employee.',
      'Training rosters are unsigned.'
    ]
  ],
  'Used oil and universal waste': [
    [
      'HW-170',
      'minor',
      'Used oil containers marked',
      '22 CCR § 66279.21',
      'Mark each container with the words "Used Oil".',
      'The oil caddy is unmarked.'
    ],
    [
      'HW-171',
      'critical',
      'Used oil kept free of other wastes',
      '22 CCR § 66279.10',
      'Test the mixture and ship it as hazardous waste.',
      'Brake cleaner is being poured into the used oil tank.'
    ],
    [
      'HW-172',
      'minor',
      'Oil filters drained and contained',
      '22 CCR § 66266.130',
      'Drain the filters and keep them in a closed, labeled drum.',
      'Undrained filters are in an open box.'
    ],
    [
      'HW-173',
      'minor',
      'Lead-acid batteries stored safely',
      '22 CCR § 66266.81',
      'Store batteries upright on a sealed surface, under cover.',
      'Four batteries are on bare ground.'
    ],
    [
      'HW-174',
      'minor',
      'Spent lamps boxed and dated',
      '22 CCR § 66273.33',
      'Put spent lamps in a closed, dated box.',
      'Loose tubes lean against the wall.'
    ],
    [
      'HW-175',
      'minor',
      'Universal waste shipped within a year',
      '22 CCR § 66273.35',
      'Ship the overdue waste and keep the receipt.',
      'The battery pail was started 16 months ago.'
    ],
    [
      'HW-176',
      'minor',
      'Aerosol cans collected in a closed container',
      '22 CCR § 66273.33',
      'Collect non-empty cans in a closed, labeled container.',
      'Part-full cans are piled on a bench.'
    ]
  ]
}
