import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { ASSET_FIELDS } from '../../../../rules/records/checks.js';
import { readVin } from '../../../../rules/vin.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { selectSharedAssetWithVin } from '../../../Store/assets.js';
import { selectChosenGroupId } from '../../../Store/groups.js';
import { useCheckedForm } from '../../ui/useCheckedForm.js';
import {
  CUSTOMER_FIELDS,
  describedName,
  FORM_FIELDS,
  isNamedByVin,
  suggestedValues,
  valuesOf,
  yearChoicesOf,
  withOthersLabels,
} from './assetValues.js';

const CHECKS = Object.fromEntries(
  FORM_FIELDS.map(name => [name, ASSET_FIELDS[name]]),
);

// The values that the next VIN may replace. With no VIN to suggest it, a saved asset's kind was chosen.
function openToSuggestion(asset) {
  const { make, model, year, kind } = suggestedValues(asset.vin);
  return asset.vin ? { make, model, year, kind } : { make, model, year };
}

const suggestionsIn = asset =>
  asset ? openToSuggestion(asset) : suggestedValues(null);

// The form of a saved asset, or with none, of a new one in the chosen group.
export function useAssetForm(asset) {
  const { t } = useTranslation('assetForm');
  const format = useFormat();
  const store = useStore();
  const startValuesOf = saved =>
    valuesOf(saved ?? { groupId: selectChosenGroupId(store.getState()) });
  const [startValues] = useState(() => startValuesOf(asset));
  const [isOfSavedAsset, setOfSavedAsset] = useState(Boolean(asset));
  const [asksKind, setAsksKind] = useState(false);
  const suggested = useRef(null);
  suggested.current ??= suggestionsIn(asset);

  const datedName = kind =>
    t('datedName', {
      kind: t(`battery:kinds.${kind}`),
      date: format.dateAndTime(Date.now()),
    });

  // Connections see names, so a plate or a customer never stands in for one.
  function standInName(values) {
    const isWalkIn = CUSTOMER_FIELDS.some(name => values[name].trim());
    return (
      describedName(values) ||
      (isWalkIn && values.kind ? datedName(values.kind) : '')
    );
  }

  const nameOf = values => values.name.trim() || standInName(values);
  const form = useCheckedForm(startValues, {
    ...CHECKS,
    name: (_, values) => ASSET_FIELDS.name(nameOf(values)),
  });

  function choose(name, value) {
    delete suggested.current[name];
    form.set(name, value);
  }

  // It is one of this VIN's years, so the next VIN may replace it.
  function acceptYear(year) {
    suggested.current.year = year;
    form.set('year', year);
  }

  // A VIN replaces what the last one suggested, and nothing that the user typed or chose.
  function suggestFrom(vin) {
    const shared = selectSharedAssetWithVin(store.getState(), vin);
    const next = suggestedValues(vin, shared);
    if (yearChoicesOf(vin).includes(form.getValues('year'))) {
      next.year = form.getValues('year');
    }
    for (const [name, last] of Object.entries(suggested.current)) {
      if (String(form.getValues(name)) === String(last)) {
        suggested.current[name] = next[name];
        form.set(name, next[name]);
      }
    }
    setAsksKind(form.getValues('kind') === null);
    // A saved name that only spelled out the last VIN goes with it.
    if (isNamedByVin({ ...form.startValues, name: form.getValues('name') })) {
      form.set('name', '');
    }
  }

  function setVin(text) {
    const { ok, vin } = readVin(text);
    form.set('vin', text);
    if (ok) {
      suggestFrom(vin);
    }
  }

  function cleaned(names) {
    const fields = form.cleaned(names);
    return isOfSavedAsset && asset
      ? withOthersLabels(fields, form.startValues, asset)
      : fields;
  }

  // Turns to another asset, or to a new one.
  function restart(saved) {
    suggested.current = suggestionsIn(saved);
    setOfSavedAsset(Boolean(saved));
    setAsksKind(false);
    form.reset(startValuesOf(saved));
  }

  return {
    ...form,
    name: nameOf(form.values),
    standInName: standInName(form.values),
    isOfSavedAsset,
    // The last VIN left the kind open. This stays so after the answer, which can then be changed.
    asksKind,
    cleaned,
    choose,
    acceptYear,
    setVin,
    restart,
  };
}
