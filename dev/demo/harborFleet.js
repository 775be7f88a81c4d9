import {
  boat,
  camper,
  car,
  DEEP_CYCLE,
  GROUP_31,
  GROUP_48,
  GROUP_65,
  MARINE,
  STANDBY,
  stringHealth,
  truck,
} from './catalogue.js';

// records.js says what a plan holds.
const inGroup = (group, plans) => plans.map(plan => ({ ...plan, group }));

export const TRUCK_14 = {
  ...truck('Truck 14', 2020, 'Peterbilt', '579', '1XPBD49X3LD900505'),
  ...GROUP_31,
  plate: 'HFS 0114',
  batteryLabels: ['Front', '', '', 'Rear'],
  notes: 'Battery box is under the driver’s step.',
  fitted: { monthsAgo: 14, warrantyMonths: 24 },
  daysAgo: 0.03,
  health: [
    '97 95 93 91 88',
    '96 91 84 75 58',
    '98 96 94 91 74',
    '90 82 73 64>100 97',
  ],
  latest: {
    2: { notes: 'Slow to crank on cold mornings.' },
    4: { chargeV: 16.1 },
  },
};

const NORTH_DEPOT = [
  {
    ...car('Service van 3', 2022, 'Ford', 'Transit', '1FTBR1C80NK900413'),
    ...GROUP_48,
    plate: 'HFS 0203',
    fitted: { monthsAgo: 20, warrantyMonths: 36 },
    daysAgo: 0.01,
    health: ['99 96 94 90 87'],
  },
  TRUCK_14,
  {
    ...truck('Truck 21', 2021, 'Freightliner', 'Cascadia', '3AKJHHDR1MS900721'),
    ...GROUP_31,
    plate: 'HFS 0121',
    fitted: { monthsAgo: 41 },
    daysAgo: 8,
    health: [
      '78 74 71>100 98 96',
      '77 72 66>99 97 94',
      '75 71 63>100 98 95',
      '80 76 72>100 99 97',
    ],
  },
  {
    ...car('Parts pickup', 2020, 'Chevrolet', 'Silverado', '1GCUYDED2LZ900637'),
    ...GROUP_65,
    plate: 'HFS 0307',
    fitted: { monthsAgo: 38 },
    daysAgo: 5,
    health: ['88 83 77 71 62>100'],
  },
  {
    kind: 'equipment',
    name: 'Yard forklift',
    serial: 'FL-22-08841',
    ...GROUP_65,
    fitted: { monthsAgo: 44, warrantyMonths: 24 },
    daysAgo: 16,
    health: ['88 84 79 73 14'],
    latest: {
      1: { ocv: 9.64, notes: 'Case is swollen. Tagged out of service.' },
    },
  },
  {
    ...truck('Truck 9', 2019, 'Volvo', 'VNL', '4V4NC9EH1KN900318'),
    ...GROUP_31,
    plate: 'HFS 0109',
    daysAgo: 104,
    health: ['93 90 88 85', '91 89 85 82', '95 93 90 88'],
  },
  {
    ...car('Site pickup', 2023, 'Ford', 'F-150', '1FTFW1E55PF900934'),
    ...GROUP_48,
    plate: 'HFS 0312',
    health: [],
  },
];

const PIER_4 = [
  {
    ...boat('Pilot boat'),
    ...MARINE,
    serial: 'ZZH40417C919',
    batteryLabels: ['Starter', 'House port', 'House starboard'],
    notes: 'Berth C4.',
    daysAgo: 1,
    health: ['98 96 95 93 91', '95 92 90 86 61', '96 94 91 89 86'],
    latest: {
      2: {
        ocv: 12.18,
        crankV: null,
        chargeV: null,
        notes: 'Bilge pump ran all weekend. On the charger now.',
      },
    },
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
    plate: 'HFS 0201',
    daysAgo: 12,
    health: ['94 91 88 84 79'],
    latest: { 1: { chargeV: 12.9, notes: 'Alternator belt is glazed.' } },
  },
  {
    ...car('Pool car', 2023, 'Toyota', 'Camry', '4T1C11AK9PU900846'),
    ...GROUP_48,
    plate: 'HFS 0402',
    testIntervalDays: 180,
    daysAgo: 55,
    health: ['100 99 97 96'],
  },
  {
    ...truck('Box truck 5', 2018, 'International', '4300', '1HTMMMML8JH900264'),
    ...GROUP_31,
    plate: 'HFS 0105',
    daysAgo: 131,
    health: ['86 83 78 74', '88 85 82 79'],
  },
  {
    ...truck('Truck 2', 2014, 'Kenworth', 'T680'),
    ...GROUP_31,
    notes: 'Sold at auction.',
    archived: true,
    daysAgo: 190,
    health: ['84 80 75', '86 81 77'],
  },
];

const ELM_ST = [
  {
    kind: 'ups',
    name: 'Server room UPS',
    serial: 'UPS-480-11907',
    ...STANDBY,
    notes: 'One string of 40 blocks, numbered from the top left.',
    fitted: { monthsAgo: 29, warrantyMonths: 36 },
    daysAgo: 1,
    health: stringHealth(40, {
      23: '100 100 99 99 72',
      28: '97 91 85 78 64',
      31: '99 98 96 95 -',
      32: '98 97 96 94 -',
    }),
    latest: {
      7: { ocv: 12.62 },
      15: { ocv: 14.9 },
      30: { notes: 'Rack 4 was locked, so 31 and 32 could not be reached.' },
    },
  },
  {
    kind: 'telecom',
    name: 'Rectifier string B',
    serial: 'DC-48-30256',
    ...STANDBY,
    daysAgo: 34,
    health: stringHealth(8),
  },
];

const WALK_INS = [
  {
    ...camper('Camper', 2019, 'Ford', 'E-450', '1FDXE4FS3KD900279'),
    ...DEEP_CYCLE,
    hasEngine: false,
    plate: 'ZZR 7720',
    batteryLabels: ['House left', 'House right'],
    customerName: 'Lakeview Camper Hire',
    customerPhone: '(206) 555-0119',
    customerEmail: 'hire@lakeview-campers.test',
    notes: 'Two 6 V house batteries in series.',
    daysAgo: 3,
    health: ['100 98 97 95 93', '99 97 95 92 90'],
    latest: { 2: { nominalV: 12 } },
  },
  {
    ...car('Bakery van', 2017, 'Ram', 'ProMaster'),
    ...GROUP_65,
    plate: 'ZZX 4410',
    customerName: 'Tideway Bakery',
    customerPhone: '(206) 555-0163',
    customerEmail: 'orders@tideway-bakery.test',
    declined: true,
    daysAgo: 21,
    health: ['81 74 66'],
  },
  {
    ...car('Taxi 27', 2021, 'Toyota', 'Sienna'),
    ...GROUP_48,
    plate: 'ZZT 0927',
    customerName: 'Ferry Street Cabs',
    customerPhone: '(206) 555-0188',
    daysAgo: 2,
    health: ['95 92'],
    latest: { 1: { crankV: 9.1, notes: 'Ground strap is corroded.' } },
  },
];

export const HARBOR_FLEET = [
  ...inGroup(
    { name: 'North depot', email: 'dispatch@harbor-fleet.test' },
    NORTH_DEPOT,
  ),
  ...inGroup({ name: 'Pier 4' }, PIER_4),
  ...inGroup(
    {
      name: 'Elm St exchange',
      testIntervalDays: 120,
      email: 'plant@elm-exchange.test',
    },
    ELM_ST,
  ),
  ...inGroup({ name: 'Walk-ins', testIntervalDays: 0 }, WALK_INS),
];
