import { DECLARATIONS } from '../../../../rules/records/kinds.js';
import { combine } from '../../../../rules/records/lists.js';
import { readVin } from '../../../../rules/vin.js';
import { suggestFromVin } from '../../../../rules/vinHints.js';
import { vehicleText } from '../../../present/wording.js';

const VIN_SERIAL_LENGTH = 6;

export const VEHICLE_FIELDS = ['vin', 'make', 'model', 'year', 'batteryCode'];
export const CUSTOMER_FIELDS = [
  'plate',
  'serial',
  'customerName',
  'customerPhone',
  'customerEmail',
];
const TYPED_FIELDS = [
  'name',
  'batteryCount',
  'testIntervalDays',
  'notes',
  ...VEHICLE_FIELDS,
  ...CUSTOMER_FIELDS,
];
export const FORM_FIELDS = [
  ...TYPED_FIELDS,
  'kind',
  'groupId',
  'batteryLabels',
];

// An asset, or what is known of a new one, as its form holds it.
export function valuesOf(asset) {
  const known = { ...asset, batteryCount: asset.batteryCount ?? 1 };
  return {
    ...Object.fromEntries(
      TYPED_FIELDS.map(name => [name, String(known[name] ?? '')]),
    ),
    kind: known.kind ?? 'car',
    groupId: known.groupId ?? null,
    batteryLabels: known.batteryLabels ?? [],
  };
}

// A teammate may have labelled other batteries while the form was open.
export function withOthersLabels(fields, startValues, asset) {
  if (fields.batteryLabels === undefined) {
    return fields;
  }
  const batteryLabels = combine(
    DECLARATIONS.assets.fields.batteryLabels,
    [fields, startValues, asset].map(each => each.batteryLabels),
    ([typed, shown, saved]) => (typed === shown ? saved : typed),
  );
  return { ...fields, batteryLabels };
}

// An unnamed vehicle goes by what is known of it: "2020 Ford 900202". Empty if nothing is.
export function describedName(values) {
  const { ok, vin } = readVin(values.vin);
  const vehicle = vehicleText(values);
  return ok ? `${vehicle || 'VIN'} ${vin.slice(-VIN_SERIAL_LENGTH)}` : vehicle;
}

export const isNamedByVin = asset =>
  Boolean(asset.vin) && asset.name === describedName(asset);

const hintsFrom = vin =>
  vin
    ? suggestFromVin(vin, new Date().getFullYear())
    : { kind: 'car', yearChoices: [] };

// The years to offer when a typed VIN fits more than one.
export const yearChoicesOf = text =>
  hintsFrom(readVin(text).vin).yearChoices.map(String);

// What a VIN fills in, with a null kind for the user to choose.
// `shared` is a connection's asset with that VIN, which knows more than its letters do.
export function suggestedValues(vin, shared) {
  const hints = hintsFrom(vin);
  const kind = shared?.kind ?? hints.kind;
  const { name, make, model, year, batteryCount, batteryLabels } = valuesOf({
    ...shared,
    make: shared?.make ?? hints.make,
    year: shared?.year ?? hints.year,
  });
  return { name, kind, make, model, year, batteryCount, batteryLabels };
}
