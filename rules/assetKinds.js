export const ASSET_KINDS = [
  'car',
  'heavy_duty',
  'marine',
  'rv',
  'equipment',
  'ev',
  'ups',
  'telecom',
];

// Standby batteries sit on a charger, and start no engine.
export function isStandby(kind) {
  return kind === 'ups' || kind === 'telecom';
}
