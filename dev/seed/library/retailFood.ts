import type { LibraryRowsByCategory } from './types'

export const RETAIL_FOOD_ROWS: LibraryRowsByCategory = {
  Temperature: [
    [
      'RF-301',
      'major',
      'Cold food held at 41°F or below',
      'HSC § 113996',
      'Discard the food and hold cold food at 41°F or below.',
      'Cut vegetables in the prep cooler measured 48°F.'
    ],
    [
      'RF-302',
      'major',
      'Hot food held at 135°F or above',
      'HSC § 113996',
      'Reheat the food to 165°F and hold it at 135°F or above.',
      'Soup on the steam table measured 118°F.'
    ],
    [
      'RF-303',
      'critical',
      'Cooked food cooled in time',
      'HSC § 114002',
      'Discard the food. Cool in shallow pans or an ice bath.',
      'A deep pot of stock from last night measured 62°F.'
    ],
    [
      'RF-304',
      'critical',
      'Food cooked to a safe temperature',
      'HSC § 114004',
      'Cook each food to its required temperature and check it.',
      'Chicken ready to serve measured 142°F.'
    ],
    [
      'RF-305',
      'major',
      'Food reheated to 165°F',
      'HSC § 114016',
      'Reheat on the stove or in the oven before hot holding.',
      'Beans were being reheated on the steam table.'
    ],
    [
      'RF-306',
      'minor',
      'Frozen food thawed safely',
      'HSC § 114020',
      'Thaw in the cooler or under cold running water.',
      'Shrimp was thawing in standing water.'
    ],
    [
      'RF-307',
      'minor',
      'Thermometers present and accurate',
      'HSC § 114159',
      'Provide a probe thermometer and one in each cooler.',
      'The reach-in cooler has no thermometer.'
    ]
  ],
  Hygiene: [
    [
      'RF-310',
      'critical',
      'Hands washed when required',
      'HSC § 113953.3',
      'Wash hands before handling food and between tasks.',
      'A cook went from raw meat to salad without washing.'
    ],
    [
      'RF-311',
      'major',
      'Hand sinks stocked and clear',
      'HSC § 113953.2',
      'Keep each hand sink clear, with soap and towels.',
      'The kitchen hand sink has no towels.'
    ],
    [
      'RF-312',
      'critical',
      'Sick employees kept from food',
      'HSC § 113949.2',
      'Send sick employees home and review the illness policy.',
      'An employee who reported vomiting was preparing food.'
    ],
    [
      'RF-313',
      'minor',
      'Hair restrained and clothing clean',
      'HSC § 113969',
      'Have food handlers wear hats or hair nets.',
      'Two cooks have no hair restraint.'
    ],
    [
      'RF-314',
      'minor',
      'No eating or drinking in work areas',
      'HSC § 113977',
      'Keep employee food and drinks in the break area.',
      'Open drinks stand on the prep table.'
    ]
  ],
  'Food protection': [
    [
      'RF-320',
      'major',
      'Raw food stored below ready-to-eat food',
      'HSC § 113986',
      'Store raw meat and eggs on the lowest shelves.',
      'Raw eggs are stored above lettuce.'
    ],
    [
      'RF-321',
      'critical',
      'Food from approved sources',
      'HSC § 114021',
      'Remove the food from sale and keep supplier invoices.',
      'Jars of sauce were made in a home kitchen.'
    ],
    [
      'RF-322',
      'minor',
      'Food covered and off the floor',
      'HSC § 114047',
      'Cover food and store it six inches above the floor.',
      'Sacks of onions are on the walk-in floor.'
    ],
    [
      'RF-323',
      'minor',
      'Bulk containers labeled',
      'HSC § 114051',
      'Label each container with the name of the food.',
      'Flour and sugar bins are unlabeled.'
    ],
    [
      'RF-324',
      'major',
      'Chemicals labeled and kept from food',
      'HSC § 114254',
      'Label chemicals and store them away from food.',
      'An unlabeled spray bottle hangs over the slicer.'
    ],
    [
      'RF-325',
      'minor',
      'Produce washed before use',
      'HSC § 113992',
      'Wash produce in the prep sink before cutting it.',
      'Melons were cut without being washed.'
    ]
  ],
  Cleaning: [
    [
      'RF-330',
      'major',
      'Food contact surfaces sanitized',
      'HSC § 114099.6',
      'Wash, rinse and sanitize the surfaces.',
      'The slicer blade has dried food on it.'
    ],
    [
      'RF-331',
      'major',
      'Dishwasher sanitizes',
      'HSC § 114101',
      'Repair the machine and sanitize by hand until then.',
      'The final rinse showed no chlorine.'
    ],
    [
      'RF-332',
      'minor',
      'Sanitizer test strips on hand',
      'HSC § 114107',
      'Provide test strips for the sanitizer in use.',
      'No test strips could be found.'
    ],
    [
      'RF-333',
      'minor',
      'Wiping cloths kept in sanitizer',
      'HSC § 114185.1',
      'Keep wet cloths in sanitizer between uses.',
      'Wet cloths lie on the cutting boards.'
    ],
    [
      'RF-334',
      'minor',
      'Hood and filters clean',
      'HSC § 114149.1',
      'Clean the hood and its filters.',
      'Grease is dripping from the hood filters.'
    ],
    [
      'RF-335',
      'minor',
      'Equipment in good repair',
      'HSC § 114175',
      'Repair or replace the damaged equipment.',
      'The walk-in door gasket is torn.'
    ]
  ],
  Premises: [
    [
      'RF-340',
      'critical',
      'No rodents or insects',
      'HSC § 114259.1',
      'Remove the pests, clean the area and send the service report.',
      'Fresh droppings were found in dry storage.'
    ],
    [
      'RF-341',
      'critical',
      'Hot and cold running water',
      'HSC § 114192',
      'Restore hot water of at least 120°F.',
      'Hot water reached only 88°F.'
    ],
    [
      'RF-342',
      'critical',
      'Wastewater drains properly',
      'HSC § 114197',
      'Clear the drain and disinfect the floor.',
      'The floor sink overflows when the dishwasher drains.'
    ],
    [
      'RF-343',
      'minor',
      'Doors and windows keep pests out',
      'HSC § 114259',
      'Seal the gaps and keep doors closed.',
      'There is a one-inch gap under the back door.'
    ],
    [
      'RF-344',
      'minor',
      'Floors, walls and ceilings clean',
      'HSC § 114268',
      'Clean and repair the surfaces.',
      'Grease has built up behind the fryers.'
    ],
    [
      'RF-345',
      'minor',
      'Trash area clean and covered',
      'HSC § 114245',
      'Clean the area and keep the lids closed.',
      'The bin lids are open and trash is on the ground.'
    ],
    [
      'RF-346',
      'minor',
      'Restrooms clean and supplied',
      'HSC § 114250',
      'Clean and restock the restrooms.',
      'The restroom door does not close by itself.'
    ]
  ],
  Certificates: [
    [
      'RF-350',
      'minor',
      'Certified food safety manager on staff',
      'HSC § 113947.1',
      'Have one person pass an approved exam within 60 days.',
      "The manager's certificate has expired."
    ],
    [
      'RF-351',
      'minor',
      'Food handler cards on file',
      'HSC § 113948',
      'Keep a current card for each food handler.',
      'Three employees have no card.'
    ],
    [
      'RF-352',
      'minor',
      'Permit and last report available',
      'HSC § 114381',
      'Post the permit and keep the last report on site.',
      'The permit is not posted.'
    ]
  ]
}
