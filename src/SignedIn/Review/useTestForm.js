import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import { effectiveTime, positionOf } from '../../../rules/history.js';
import { ASSET_FIELDS } from '../../../rules/records/checks.js';
import { isSample } from '../../../rules/samples.js';
import { selectAssetById, selectAssetWithVin } from '../../Store/assets.js';
import { selectTestsOfAsset } from '../../Store/tests.js';
import { changesOf, draftWithVin, formValuesOf } from './testForm.js';

function hasEarlierTests(state, test, { assetId, position }) {
  const isEarlier = other =>
    positionOf(other) === position &&
    other.id !== test.id &&
    !isSample(other) &&
    effectiveTime(other) <= effectiveTime(test);
  return assetId !== null && selectTestsOfAsset(state, assetId).some(isEarlier);
}

// What a user adds to a reading, on Review and when editing: its asset, position, new-battery mark and notes.
export function useTestForm(test) {
  const store = useStore();
  const [defaultValues] = useState(() => formValuesOf(test));
  const { control, setValue, handleSubmit, formState } = useForm({
    defaultValues,
  });
  const values = useWatch({ control });
  const asset = useSelector(state => selectAssetById(state, values.assetId));
  const ownCount = values.newAsset
    ? ASSET_FIELDS.batteryCount(values.newAsset.batteryCount).value
    : asset?.batteryCount;
  // A saved position stays on offer after its asset lost some batteries.
  const keptPosition =
    asset && asset.id === test.assetId ? positionOf(test) : 1;
  const batteryCount = Math.max(ownCount ?? 1, keptPosition);
  const asksPosition = batteryCount > 1;
  const battery = {
    assetId: values.assetId,
    position: asksPosition ? values.position : 1,
  };
  const hasHistory = useSelector(state =>
    hasEarlierTests(state, test, battery),
  );
  const offersNewBattery = hasHistory || Boolean(asset && test.newBattery);

  function attach({ assetId = null, newAsset = null }) {
    if (assetId === null || assetId !== values.assetId) {
      setValue('assetId', assetId);
      setValue('newAsset', newAsset);
      setValue('position', null);
      setValue('newBattery', false);
    }
  }

  function attachVin(vin) {
    const known =
      asset?.vin === vin ? asset : selectAssetWithVin(store.getState(), vin);
    attach(
      known
        ? { assetId: known.id }
        : { newAsset: draftWithVin(values.newAsset, vin) },
    );
  }

  return {
    control,
    values,
    asset,
    batteryCount,
    asksPosition,
    offersNewBattery,
    errors: formState.errors,
    changedFields: Object.keys(defaultValues).filter(
      key => values[key] !== defaultValues[key],
    ),
    setValue,
    attach,
    attachVin,
    submit: save =>
      handleSubmit(valid =>
        save(changesOf(valid, { asksPosition, offersNewBattery })),
      )(),
  };
}
