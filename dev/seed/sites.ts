import type { Program } from './programs'
import type { UserKey } from './testLogins'

export type SiteEntry = {
  name: string
  businessName: string
  address: string
  ownerName: string | null
  inspector: UserKey
  programs: Program[]
}

type SiteRow = [name: string, businessName: string, address: string, ownerName: string | null, inspector: UserKey]

const HAZARDOUS_WASTE_SITES: SiteRow[] = [
  ['Alder Plating Works', 'Alder Metal Finishing LLC', '418 Foundry St', 'Ray Castellano', 'dana'],
  ['Foundry Street Auto Body', 'Petrosyan Collision Inc.', '655 Foundry St', 'Aram Petrosyan', 'dana'],
  ['Bright Line Printing', 'Bright Line Graphics Inc.', '241 Mill St', 'Joyce Halvorsen', 'dana'],
  ['Depot Machine & Tool', 'Kowalczyk Brothers LLC', '730 Depot St', 'Stan Kowalczyk', 'mateo'],
  ['Crown Cleaners', 'Crown Garment Care LLC', '563 Market St', 'Soo-jin Baek', 'dana'],
  ['Valley Tractor Service', 'Valley Ag Equipment Inc.', '1342 Levee Rd', 'Wade Lindqvist', 'mateo'],
  ['Tule Circuit Boards', 'Tule Electronics Corp.', '2075 Cannery Way', 'Anjali Raman', 'dana'],
  ['Riverbend Boat Repair', 'Riverbend Marine LLC', '845 Canal St', 'Cal Dufresne', 'mateo'],
  ['Sandhill Powder Coating', 'Sandhill Finishes LLC', '2338 Cannery Way', 'Imelda Soriano', 'linh'],
  ['Ortega Radiator & Muffler', 'Ortega & Sons', '162 Railroad Ave', 'Héctor Ortega', 'mateo'],
  ['Alder Falls Community Hospital', 'Alder Health District', '1754 Northgate Blvd', 'Miriam Adeyemi', 'priya'],
  ['Millwright Cabinets', 'Millwright Woodworks Inc.', '476 Depot St', 'Tom Brandvold', 'dana'],
  ['Quick Lane Lube', 'QL Alder LLC', '1531 Northgate Blvd', 'Darnell Pruitt', 'mateo'],
  ['Granary Crop Supply', 'Granary Growers Cooperative', '2362 Levee Rd', 'Harpreet Gill', 'linh'],
  ['Railyard Metal Recycling', 'Railyard Salvage Inc.', '884 Railroad Ave', null, 'mateo']
]

const UNDERGROUND_TANK_SITES: SiteRow[] = [
  ['Northgate Fuel', 'Northgate Petroleum Inc.', '2200 Levee Rd', 'Gurdeep Sandhu', 'dana'],
  ['Bridge Street Gas', 'Bridge Street Retail LLC', '504 Market St', 'Nadia Haddad', 'dana'],
  ['Summit Fuel Stop', 'Summit Stations LLC', '3304 Heights Pkwy', 'Owen Treadwell', 'mateo'],
  ['Ferry Landing Marina', 'Ferry Landing Partners', '207 Canal St', 'Bette Marchand', 'dana'],
  ['Foothill Gas & Go', 'Foothill Convenience Inc.', '1815 Foothill Rd', 'Yusuf Karim', 'linh'],
  ['Cannery Cardlock', 'Delta Fleet Fueling LLC', '1456 Cannery Way', 'Lorna Pacheco', 'mateo'],
  ['Railroad Avenue Station', 'Tavares Oil Company', '512 Railroad Ave', 'Manny Tavares', 'mateo']
]

const FLEET_YARD_SITES: SiteRow[] = [
  ['Alder County Corporation Yard', 'County of Alder', '938 Depot St', 'Phil Nakagawa', 'dana'],
  [
    'Alder Falls Unified School District Transportation Center',
    'Alder Falls USD',
    '58 Depot St',
    'Renée Boudreaux',
    'mateo'
  ],
  ['Levee Road Truck Plaza', 'Levee Road Holdings LLC', '1228 Levee Rd', 'Duane Fikes', 'mateo']
]

const RETAIL_FOOD_SITES: SiteRow[] = [
  ['Juniper Noodle House', 'Juniper Kitchen LLC', '77 Market St', 'Mei-Ling Zhou', 'dana'],
  ['Mill Street Bakery', 'Mill Street Baking Co.', '12 Mill St', 'Clara Vandermeer', 'mateo'],
  ['Taquería La Cascada', 'Familia Beltrán Inc.', '436 Market St', 'Rocío Beltrán', 'dana'],
  ['Courthouse Café', 'Courthouse Coffee LLC', '351 Market St', 'Evan Sorrell', 'dana'],
  ['Phở Sông Xanh', 'Sông Xanh LLC', '624 Market St', 'Nguyễn Thị Hạnh', 'linh'],
  ["O'Malley's Public House", 'Canal Street Taverns Inc.', '453 Canal St', "Fiona O'Malley", 'mateo'],
  ['Northgate Market', 'Northgate Grocers Inc.', '1862 Northgate Blvd', 'Victor Amaral', 'dana'],
  ['Saffron Table', 'Saffron Hospitality LLC', '547 Mill St', 'Farah Qureshi', 'linh'],
  ['The Millrace Grill', 'Millrace Dining LLC', '745 Canal St', 'Grant Ellery', 'mateo'],
  ['Golden Heron Dim Sum', 'Golden Heron Inc.', '1647 Northgate Blvd', 'Winnie Lau', 'linh'],
  ['Depot Diner', 'Depot Diner LLC', '371 Depot St', 'Peggy Strand', 'mateo'],
  ['Cedar Avenue Deli', 'Rosen Provisions LLC', '528 Cedar Ave', 'Saul Rosen', 'dana'],
  ['Two Forks Pizza', 'Two Forks Inc.', '773 Market St', 'Gina Moretti', 'mateo'],
  ['Carnicería El Molino', 'El Molino Meats LLC', '268 Cedar Ave', 'Ismael Duarte', 'mateo'],
  ['Lakeview Creamery', 'Lakeview Dairy Bar LLC', '3246 Lakeview Cir', 'Annika Holm', 'linh'],
  ['Heights Corner Store', 'Tesfaye Retail LLC', '3175 Heights Pkwy', 'Dawit Tesfaye', 'linh'],
  ['Orchard Street Smokehouse', 'Orchard Barbecue LLC', '646 Orchard St', 'Curtis Bell', 'dana'],
  ['Sakura Bento', 'Sakura Foods LLC', '1958 Heron Dr', 'Kenji Morita', 'linh'],
  ['Almond Blossom Senior Dining', 'Alder Senior Services', '1563 Almond Dr', 'Ruth Abernathy', 'priya'],
  ['Sunrise Donuts', 'Sok Family LLC', '2141 Northgate Blvd', 'Bopha Sok', 'mateo'],
  ['Walnut Street Co-op', 'Alder Falls Food Cooperative', '433 Walnut St', 'Jesse Lindgren', 'dana'],
  ['Olive & Thyme', 'Karras Restaurant Group', '462 Mill St', 'Eleni Karras', 'dana'],
  ['Vineyard Way Tasting Room', 'Foothill Cellars LLC', '2034 Vineyard Way', 'Luc Ferrand', 'linh'],
  ['Levee Burger', 'Levee Burger LLC', '1766 Levee Rd', 'Tasha Greer', 'mateo']
]

const PUBLIC_POOL_SITES: SiteRow[] = [
  ['Cedar Swim Club', 'Cedar Swim Club Association', '9 Cedar Ave', 'Hollis Grant', 'linh'],
  ['Alder Falls Aquatic Center', 'City of Alder Falls', '952 Orchard St', 'Marisol Vega', 'linh'],
  ['Heron Court Apartments', 'Heron Court Properties LP', '1437 Heron Dr', 'Denise Kwan', 'linh'],
  ['Riverside Inn', 'Patel Lodging LLC', '1918 Levee Rd', 'Nikhil Patel', 'dana'],
  ['Madrone Terrace', 'Madrone Terrace Owners Association', '3452 Madrone Dr', 'Walt Ferris', 'linh'],
  ['Skyline Racquet Club', 'Skyline Recreation Inc.', '3427 Skyline Dr', 'Colette Ames', 'linh'],
  ['Northgate Family Fitness', 'Northgate Fitness LLC', '2056 Tule Ln', 'Andre Whitlock', 'dana'],
  ['Toyon Gardens', 'Toyon Gardens LP', '3063 Toyon Dr', 'Lupe Arreola', 'linh'],
  ['Little Otters Swim School', 'Little Otters LLC', '1345 Vineyard Way', 'Becca Nyland', 'mateo'],
  ['Manzanita Mobile Estates', 'Manzanita Communities LLC', '3538 Manzanita Dr', 'Earl Jessup', 'linh'],
  ['Hotel Alder', 'Hotel Alder Partners', '338 Foundry St', 'Simone Achterberg', 'priya']
]

export const SITES: SiteEntry[] = [
  ...toEntries(HAZARDOUS_WASTE_SITES, ['hazardousWaste']),
  ...toEntries(UNDERGROUND_TANK_SITES, ['undergroundTank']),
  ...toEntries(FLEET_YARD_SITES, ['undergroundTank', 'hazardousWaste']),
  ...toEntries(RETAIL_FOOD_SITES, ['retailFood']),
  ...toEntries(PUBLIC_POOL_SITES, ['publicPool'])
]

function toEntries(rows: SiteRow[], programs: Program[]): SiteEntry[] {
  return rows.map(([name, businessName, address, ownerName, inspector]) => ({
    name,
    businessName,
    address,
    ownerName,
    inspector,
    programs
  }))
}
