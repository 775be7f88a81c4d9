// The search counts its work instead of watching a clock, so a picture reads the same on every phone.
// One unit is roughly a microsecond without a JIT.
export const EFFORT = {
  averagePixel: 0.1,
  scanPixel: 0.25,
  testSymmetry: 30,
  measureChords: 250,
  matchSpot: 2500,
  groupFinders: 20_000,
  fitGrid: 30_000,
  decodeModule: 20,
  deblurModule: 35,
};

export const MAX_EFFORT = 3_500_000;
