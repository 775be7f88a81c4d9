import { ASSET_FIELDS } from '../../../rules/records/checks.js';
import { suggestFromVin } from '../../../rules/vinHints.js';
import { vehicleText } from '../../present/wording.js';

const SERIAL_LENGTH = 6;

export function formValuesOf({
  assetId,
  position,
  newBattery,
  batteryCode,
  notes,
}) {
  return {
    assetId: assetId ?? null,
    newAsset: null,
    position: position ?? null,
    newBattery: Boolean(newBattery),
    batteryCode: batteryCode ?? null,
    notes: notes ?? '',
  };
}

export function draftAsset({ vin = '', name = '' }) {
  const hints = vin ? suggestFromVin(vin, new Date().getFullYear()) : {};
  return {
    vin,
    name,
    kind: hints.kind ?? 'car',
    make: hints.make ?? '',
    model: '',
    year: String(hints.year ?? ''),
    batteryCount: '1',
  };
}

// A VIN's suggestions give way to whatever was already typed or chosen.
export function draftWithVin(draft, vin) {
  const untouched = draftAsset({ vin: draft?.vin });
  const entered = Object.entries(draft ?? {}).filter(
    ([field, value]) => value !== untouched[field],
  );
  return { ...draftAsset({ vin }), ...Object.fromEntries(entered) };
}

// An unnamed vehicle goes by what is known of it: "2020 Ford 900202".
export function draftName(draft) {
  const described = `${vehicleText(draft) || 'VIN'} ${draft.vin.slice(-SERIAL_LENGTH)}`;
  return draft.name.trim() || (draft.vin && described);
}

function assetFieldsOf(draft, batteryCode) {
  const typed = { ...draft, name: draftName(draft), batteryCode };
  return Object.fromEntries(
    Object.entries(typed).map(([field, text]) => [
      field,
      ASSET_FIELDS[field](text).value,
    ]),
  );
}

// What the form saves. A choice that is no longer on show is left out.
export function changesOf(values, { asksPosition, offersNewBattery }) {
  return {
    assetId: values.assetId,
    newAsset: values.newAsset
      ? assetFieldsOf(values.newAsset, values.batteryCode)
      : undefined,
    position: asksPosition ? values.position : null,
    newBattery: offersNewBattery && values.newBattery,
    notes: values.notes,
  };
}

// Only the part that was edited, so that a teammate's change to the other part survives.
export function editedPart({ notes, ...battery }, changedFields) {
  return {
    ...(changedFields.includes('notes') && { notes }),
    ...(changedFields.some(field => field !== 'notes') && battery),
  };
}
