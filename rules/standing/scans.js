import { positionOf } from './history.js';
import { writeTesterCode } from '../testerCode.js';

// Two people may scan one code. Each scan stays its author's record, and together they are one test.

// What is true of the battery, whoever entered it.
const POOLED_FIELDS = [
  'batteryCode',
  'batterySerial',
  'fittedOn',
  'warrantyMonths',
  'jobNumber',
];

// Every phone picks the same scan to stand for the test: one of ours, on an asset, saved first.
const rankOf = scan =>
  `${scan.sharedBy ? 1 : 0}${scan.assetId ? 0 : 1}${scan.createdAt}${scan.id}`;

// The scans of each test, with the one that stands for it first.
// Scans on different batteries are different tests. One on no asset joins its organization's first.
export function groupScans(scans) {
  const groups = new Map();
  const ranked = [...scans].sort((first, second) =>
    rankOf(first) < rankOf(second) ? -1 : 1,
  );
  for (const scan of ranked) {
    const code = writeTesterCode(scan);
    const anywhere = `${code} ${scan.sharedBy}`;
    const key = scan.assetId
      ? `${code} ${scan.assetId} ${positionOf(scan)}`
      : anywhere;
    groups.get(key)?.push(scan) ?? groups.set(key, [scan]);
    groups.set(anywhere, groups.get(anywhere) ?? groups.get(key));
  }
  return [...new Set(groups.values())];
}

export const isSameTest = (first, second) =>
  groupScans([first, second]).length === 1;

// A test of several scans holds them in `scans`, and everyone's notes in `notes`.
export function asOneTest(...scans) {
  if (scans.length === 1) {
    return scans[0];
  }
  const valuesOf = field => scans.map(scan => scan[field]).filter(Boolean);
  const { syncState, failure } =
    scans.find(scan => scan.syncState !== 'synced') ?? scans[0];
  return {
    ...scans[0],
    ...Object.fromEntries(
      POOLED_FIELDS.map(field => [field, valuesOf(field)[0]]),
    ),
    // It bears on the asset's standing, so it must have been said of that asset.
    newBattery: scans.some(
      scan => scan.newBattery && scan.assetId === scans[0].assetId,
    ),
    notes: [...new Set(valuesOf('notes'))].join('\n') || undefined,
    syncState,
    failure,
    scans,
  };
}

export const scansOf = test => test.scans ?? [test];

// The scan that a member's edit goes to: their own, or else the one that stands for the test.
export const scanFor = (member, test) =>
  test.scans?.find(scan => scan.authorId === member?.id) ?? scansOf(test)[0];
