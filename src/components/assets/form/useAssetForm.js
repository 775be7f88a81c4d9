import { useForm, useWatch } from 'react-hook-form';
import { ASSET_FIELDS } from '../../../../rules/records/checks.js';
import { readVin } from '../../../../rules/vin.js';
import { suggestFromVin } from '../../../../rules/vinHints.js';

const NEW_ASSET = { kind: 'car', batteryCount: 1 };
const FIELD_NAMES = Object.keys(ASSET_FIELDS);

const pick = (names, valueOf) =>
  Object.fromEntries(names.map(name => [name, valueOf(name)]));

// The form holds every field as typed. The store cleans them by the same rules.
export function useAssetForm(asset) {
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    defaultValues: pick(FIELD_NAMES, name =>
      String((asset ?? NEW_ASSET)[name] ?? ''),
    ),
  });
  const { isDirty, defaultValues } = formState;
  const isChanged = name => getValues(name) !== defaultValues[name];
  const set = (name, value) =>
    setValue(name, value, { shouldDirty: true, shouldValidate: true });

  // Fills only what the user has left alone.
  function fillFromVin() {
    const { ok, vin } = readVin(getValues('vin'));
    if (!ok || vin === asset?.vin) {
      return;
    }
    const hints = suggestFromVin(vin, new Date().getFullYear());
    for (const name of ['make', 'year']) {
      if (hints[name] && !getValues(name)) {
        set(name, String(hints[name]));
      }
    }
    if (!asset && !isChanged('kind')) {
      set('kind', hints.kind);
    }
  }

  // An edit saves only what was changed, so a teammate's change to another field survives it.
  const fieldsOf = values =>
    asset
      ? { id: asset.id, ...pick(FIELD_NAMES.filter(isChanged), getValues) }
      : values;

  return {
    values: useWatch({ control }),
    isDirty,
    set,
    fillFromVin,
    field: name => ({ control, name, rule: ASSET_FIELDS[name] }),
    submit: save => handleSubmit(values => save(fieldsOf(values)))(),
  };
}
