// The codes start with 4, which UPC keeps for a shop's own use, so they name no real product.
const product = (batteryCode, batteryType, ratedCca, nominalV = 12) => ({
  batteryCode,
  battery: { batteryType, ratedCca, nominalV },
});
const GROUP_31 = product('407310319509', 'flooded', 950);
const GROUP_48 = product('407310487604', 'agm', 760);
const GROUP_65 = product('407310658509', 'flooded', 850);
const MARINE = product('407310278004', 'agm', 800);
const DEEP_CYCLE = product('407310062252', 'flooded', 620, 6);
const STANDBY = product(null, 'agm', 520);

const vehicle = kind => (name, year, make, model, vin) => ({
  kind,
  name,
  year,
  make,
  model,
  vin,
  hasEngine: true,
});
const truck = vehicle('heavy_duty');
const car = vehicle('car');
const boat = vehicle('marine');

// `health` holds each battery's percentage at each visit, oldest first; a jump up is a new battery.
// The last visit was `daysAgo`, and `latest` changes what it found.
export const TRUCK_14 = {
  ...truck('Truck 14', 2020, 'Peterbilt', '579', '1XPBD49X3LD900505'),
  ...GROUP_31,
  notes: 'Battery box is under the driver’s step.',
  customerEmail: 'dispatch@harbor-fleet.test',
  daysAgo: 0.03,
  health: ['97 95 91 88 84', '94 88 80 71 58'],
  latest: {
    position: 2,
    crankV: 9.2,
    notes: 'Slow to crank on cold mornings.',
  },
};

const UPS_BLOCKS = Array.from({ length: 40 }, (_, index) => {
  const start = 100 - ((index * 7) % 5);
  const lossEachVisit = { 16: 8, 31: 5 }[index] ?? 1.2 + ((index * 11) % 7) / 4;
  return [0, 1, 2, 3, 4].map(visit => start - visit * lossEachVisit).join(' ');
});

export const HARBOR_FLEET = [
  {
    ...car('Service van 3', 2022, 'Ford', 'Transit', '1FTBR1C80NK900413'),
    ...GROUP_48,
    daysAgo: 0.01,
    health: ['99 96 94 90 87'],
  },
  TRUCK_14,
  {
    ...boat('Pilot boat'),
    ...MARINE,
    notes: 'Berth C4.',
    daysAgo: 1,
    health: ['95 92 90 86 76'],
    latest: {
      ocv: 12.18,
      crankV: null,
      chargeV: null,
      notes: 'Bilge pump ran all weekend. On the charger now.',
    },
  },
  {
    ...vehicle('rv')('Camper', 2019, 'Ford', 'E-450', '1FDXE4FS3KD900279'),
    ...DEEP_CYCLE,
    hasEngine: false,
    notes: 'Two 6 V house batteries in series.',
    daysAgo: 3,
    health: ['100 98 97 95 93', '99 97 95 92 90'],
  },
  {
    ...car(
      'Parts pickup',
      2020,
      'Chevrolet',
      'Silverado 1500',
      '1GCUYDED2LZ900637',
    ),
    ...GROUP_65,
    daysAgo: 5,
    health: ['83 77 71 62 100 98'],
  },
  {
    ...truck('Truck 21', 2021, 'Freightliner', 'Cascadia', '3AKJHHDR1MS900721'),
    ...GROUP_31,
    daysAgo: 8,
    health: [
      '98 96 94 92 90',
      '96 94 91 89 87',
      '92 88 84 80 76',
      '100 98 97 95 94',
    ],
  },
  {
    ...car(
      'Service van 1',
      2021,
      'Mercedes-Benz',
      'Sprinter',
      'W1Y4EBHY6MT900152',
    ),
    ...GROUP_48,
    daysAgo: 12,
    health: ['94 91 89 85 79'],
    latest: { ocv: 12.31, chargeV: 12.9, notes: 'Alternator belt is glazed.' },
  },
  {
    kind: 'equipment',
    name: 'Yard forklift',
    ...GROUP_65,
    daysAgo: 16,
    health: ['88 84 79 73 14'],
    latest: { ocv: 9.64, notes: 'Case is swollen. Tagged out of service.' },
  },
  {
    kind: 'ups',
    name: 'Server room UPS',
    ...STANDBY,
    notes: 'One string of 40 blocks, numbered from the top left.',
    daysAgo: 34,
    health: UPS_BLOCKS,
  },
  {
    ...car('Pool car', 2023, 'Toyota', 'Camry', '4T1C11AK9PU900846'),
    ...GROUP_48,
    daysAgo: 55,
    health: ['100 99 97 96'],
  },
  {
    ...truck('Truck 9', 2019, 'Volvo', 'VNL', '4V4NC9EH1KN900318'),
    ...GROUP_31,
    daysAgo: 104,
    health: ['93 90 88 85', '91 89 85 82', '95 93 90 88'],
  },
  {
    ...truck(
      'Box truck 5',
      2018,
      'International',
      'DuraStar',
      '1HTMMMML8JH900264',
    ),
    ...GROUP_31,
    daysAgo: 131,
    health: ['86 83 78 74', '88 85 82 79'],
  },
  {
    ...car('Site pickup', 2023, 'Ford', 'F-150', '1FTFW1E55PF900934'),
    ...GROUP_48,
    health: [],
  },
];

export const NORTHSIDE_MARINE = [
  {
    ...boat('Harbor tug'),
    ...MARINE,
    daysAgo: 2,
    health: ['98 95 93 90 88', '96 92 87 81 75'],
  },
  { ...boat('Work skiff'), ...MARINE, daysAgo: 19, health: ['89 82 74 66'] },
  {
    ...car('Tow pickup', 2021, 'Ram', '2500', '3C6UR5CJ4MG900188'),
    ...GROUP_65,
    daysAgo: 97,
    health: ['97 94 92'],
  },
];
