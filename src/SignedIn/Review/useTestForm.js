import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { positionOf } from '../../../rules/standing/history.js';
import { sameReading } from '../../../rules/testerCode.js';
import { useCheckedForm } from '../../components/ui/useCheckedForm.js';
import { selectTestsOfAsset } from '../../Store/tests.js';
import { placeTest } from './placement.js';
import { CHECKS, formValuesOf } from './testForm.js';
import { useAttachment } from './useAttachment.js';

function usePlacement(test, values, { asset, assetId, form }, keepsAsset) {
  const tests = useSelector(state => selectTestsOfAsset(state, assetId));
  // A saved position stays on offer after its asset lost some batteries.
  const keepsPosition =
    asset && keepsAsset && !form.changed.includes('batteryCount');
  const batteryCount = Math.max(
    asset?.batteryCount ?? 1,
    keepsPosition ? positionOf(test) : 1,
  );
  const isItself = other =>
    test.id ? other.id === test.id : sameReading(other, test);
  return placeTest({
    test,
    values,
    keepsAsset,
    asset: { ...asset, batteryCount },
    others: tests.filter(other => !isItself(other) && !other.addsOnly),
  });
}

function assetPart({ form, saved, isNew }, place, batteryCode) {
  const { batteryCount, position, isMoved } = place;
  if (isNew) {
    const fields = form.cleaned();
    return {
      newAsset: {
        ...fields,
        batteryCode: fields.batteryCode ?? batteryCode,
      },
    };
  }
  const gainsBattery = isMoved && position > saved?.batteryCount;
  return saved && (gainsBattery || form.changed.length > 0)
    ? {
        assetChanges: {
          ...form.cleaned(form.changed),
          ...(gainsBattery && { batteryCount }),
        },
      }
    : {};
}

function awaitedAnswer(attachment, place) {
  if (attachment.offeredVin) {
    return 'vin';
  }
  if (attachment.asset && !attachment.asset.kind) {
    return 'kind';
  }
  if (place.needsBattery) {
    return 'battery';
  }
  return place.datedBy ? null : 'date';
}

// What a user adds to a reading, on Review and when editing. A test that has an id is a saved one.
export function useTestForm(test) {
  const [startValues] = useState(() => formValuesOf(test));
  const form = useCheckedForm(startValues, CHECKS);
  const attachment = useAttachment(test);
  const { assetId, asset, isNew } = attachment;
  const [firstAssetId] = useState(assetId);
  const isFirstAsset = assetId === firstAssetId && !isNew;
  const keepsAsset = Boolean(test.id) && isFirstAsset;
  const place = usePlacement(test, form.values, attachment, keepsAsset);
  const { datedBy, newBattery, batteryCount } = place;
  const position = batteryCount > 1 ? place.position : null;

  const { set } = form;
  useEffect(() => {
    set('position', isFirstAsset ? startValues.position : null);
    set('newBattery', isFirstAsset && startValues.newBattery);
  }, [assetId, isFirstAsset, startValues, set]);

  // Only what the user changed, so that a teammate's change to anything else survives.
  const changes = {
    ...form.cleaned(form.changed),
    ...(place.isMoved && { assetId, position }),
    ...(newBattery !== startValues.newBattery && { newBattery }),
    ...((!test.id || place.isRedated) && { datedBy }),
    ...assetPart(attachment, place, form.values.batteryCode),
  };

  async function validate() {
    const forms = asset ? [form, attachment.form] : [form];
    const results = await Promise.all(forms.map(each => each.validate()));
    return results.every(Boolean);
  }

  return {
    ...form,
    attachment,
    place,
    changes,
    validate,
    waitsFor: awaitedAnswer(attachment, place),
    // Both as they would be saved.
    test: { ...test, position, datedBy, newBattery },
    asset: asset && { ...asset, batteryCount },
  };
}
