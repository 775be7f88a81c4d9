import { boat, car, GROUP_48, GROUP_65, MARINE } from './catalogue.js';

export const NORTHSIDE_MARINE = [
  {
    ...boat('Harbor tug'),
    ...MARINE,
    serial: 'ZZN20551D818',
    batteryLabels: ['Port engine', 'Starboard engine'],
    daysAgo: 2,
    health: ['98 95 93 90 88', '96 92 87 81 75'],
  },
  {
    ...boat('Work skiff'),
    ...MARINE,
    fitted: { monthsAgo: 17, warrantyMonths: 24 },
    daysAgo: 19,
    health: ['89 82 74 66'],
  },
  {
    ...car('Tow pickup', 2021, 'Ram', '2500', '3C6UR5CJ4MG900188'),
    ...GROUP_65,
    plate: 'ZZM 1880',
    daysAgo: 97,
    health: ['97 94 92'],
  },
];

export const ONE_CAR = [
  {
    ...car('Family car', 2019, 'Subaru', 'Outback'),
    ...GROUP_48,
    daysAgo: 24,
    health: ['97 94 91 87'],
  },
];
