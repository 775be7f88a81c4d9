import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { readVin } from '../../../rules/vin.js';
import {
  CUSTOMER_FIELDS,
  isNamedByVin,
} from '../../components/assets/form/assetValues.js';
import { useAssetForm } from '../../components/assets/form/useAssetForm.js';
import { selectAssetById, selectAssetWithVin } from '../../Store/assets.js';
import { selectTestsOfAsset } from '../../Store/tests.js';

// The asset of a saved test, if it has no other.
function selectSoleAsset(state, { id, assetId }) {
  const tests = selectTestsOfAsset(state, assetId);
  return tests.length === 1 && tests[0].id === id
    ? selectAssetById(state, assetId)
    : null;
}

// The asset that a test goes to: none, a saved one or a new one, with the `form` that fills it in.
export function useAttachment(test) {
  const store = useStore();
  const [choice, setChoice] = useState({ assetId: test.assetId ?? null });
  const asset = useSelector(state => selectAssetById(state, choice.assetId));
  const form = useAssetForm(asset);
  const soleAsset = useSelector(state => selectSoleAsset(state, test));
  // Scanning this test's VIN made it, so it follows a correction and is not left behind empty.
  const scanned = soleAsset && isNamedByVin(soleAsset) ? soleAsset : null;
  const typedDetails = CUSTOMER_FIELDS.filter(name =>
    form.changed.includes(name),
  );
  const isNew = !asset && Boolean(choice.adding || typedDetails.length > 0);
  const isDraft = isNew || asset === scanned;
  // A VIN that would be lost if the test went elsewhere.
  const looseVin =
    choice.offeredVin ??
    (isDraft || form.changed.includes('vin')
      ? readVin(form.values.vin).vin
      : undefined);

  // What was entered about the customer is about this job, whichever asset that turns out to be.
  function turnTo(next, more) {
    const carried = CUSTOMER_FIELDS.filter(
      name =>
        form.values[name] &&
        (typedDetails.includes(name) || (isDraft && !next?.[name])),
    );
    form.restart(next);
    carried.forEach(name => form.set(name, form.values[name]));
    setChoice({ assetId: next?.id ?? null, ...more });
  }

  function startNew(vin, { editing = false } = {}) {
    if (isDraft) {
      const stillEditing = editing || choice.editing;
      setChoice({ ...choice, adding: true, editing: stillEditing });
    } else {
      turnTo(undefined, { adding: true, editing });
    }
    if (vin) {
      form.setVin(vin);
    }
  }

  function giveVin(vin) {
    form.setVin(vin);
    setChoice({ assetId: choice.assetId });
  }

  function pick(id) {
    const next = selectAssetById(store.getState(), id);
    if (id !== asset?.id) {
      turnTo(next, { offeredVin: next?.vin ? undefined : looseVin });
    }
  }

  function scanVin(vin) {
    const known = selectAssetWithVin(store.getState(), vin);
    if (asset?.vin === vin) {
      giveVin(vin);
    } else if (known) {
      turnTo(known);
    } else if (!asset || isDraft) {
      startNew(vin);
    } else if (form.changed.includes('vin')) {
      giveVin(vin);
    } else if (!asset.vin || asset === soleAsset) {
      setChoice({ ...choice, offeredVin: vin });
    } else {
      startNew(vin);
    }
  }

  return {
    form,
    saved: asset,
    // The asset as it will be once the test is saved.
    asset: isNew
      ? { ...form.cleaned(), name: form.name }
      : asset && { ...asset, ...form.cleaned(form.changed) },
    assetId: asset?.id ?? choice.assetId,
    isNew,
    isDraft,
    // Typing a plate makes a new asset too, but must not move the field under the user's finger.
    hasRow: Boolean(asset || choice.adding),
    editing: Boolean(choice.editing),
    offeredVin: asset && choice.offeredVin,
    leftBehind: scanned && asset !== scanned ? scanned : null,
    pick,
    scanVin,
    acceptVin: () => giveVin(choice.offeredVin),
    keepVinApart: () => startNew(choice.offeredVin),
    dropVin: () => setChoice({ assetId: choice.assetId }),
    edit(name) {
      startNew(isDraft ? undefined : looseVin, { editing: true });
      if (name) {
        form.choose('name', name);
      }
    },
    remove() {
      form.restart();
      setChoice({ assetId: null });
    },
  };
}
