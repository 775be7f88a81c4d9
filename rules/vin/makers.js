import { CARS } from './cars.js';
import { ELECTRIC_CARS } from './electricCars.js';
import { HEAVY_VEHICLES } from './heavyVehicles.js';
import { MACHINES } from './machines.js';
import { MIXED_USES } from './mixedUses.js';
import { MOTORCYCLES } from './motorcycles.js';
import { patternFinder, SEVERAL } from './patterns.js';
import { RECREATIONAL_VEHICLES } from './recreationalVehicles.js';
import { TRAILERS } from './trailers.js';

// No kind of asset is meant for motorcycles or trailers, so their owners choose one.
const TABLES = [
  ['car', CARS],
  ['ev', ELECTRIC_CARS],
  ['heavy_duty', HEAVY_VEHICLES],
  ['rv', RECREATIONAL_VEHICLES],
  ['equipment', MACHINES],
  [null, MIXED_USES],
  [null, MOTORCYCLES],
  [null, TRAILERS],
];

export const MAKERS = TABLES.flatMap(([kind, table]) =>
  Object.entries(table).map(([make, patterns]) => ({
    kind,
    make: make === SEVERAL ? null : make,
    patterns,
  })),
);

export const makerOf = patternFinder(
  MAKERS.map(maker => [maker, maker.patterns]),
);
