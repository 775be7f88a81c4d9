import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AssetFields from '../../components/assets/form/AssetFields.jsx';
import CustomerFold from '../../components/assets/form/CustomerFold.jsx';
import { useAssetForm } from '../../components/assets/form/useAssetForm.js';
import { useFewerBatteriesCheck } from '../../components/assets/useFewerBatteriesCheck.jsx';
import DiscardDialog from '../../components/ui/DiscardDialog.jsx';
import { modalGone } from '../../components/ui/modalGone.js';
import Notice from '../../components/ui/Notice.jsx';
import SaveButton from '../../components/ui/SaveButton.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useLeaveGuard } from '../../components/ui/useLeaveGuard.js';
import { useUndoToast } from '../../components/ui/useUndoToast.js';
import { useAction } from '../../hooks/useAction.js';
import {
  deleteAsset,
  restoreAsset,
  saveAsset,
} from '../../Store/edits/assetEdits.js';
import { selectAssetById } from '../../Store/assets.js';
import DeleteAsset from './form/DeleteAsset.jsx';

export default function EditAssetScreen({ route, navigation }) {
  const { t } = useTranslation('assetForm');
  const dispatch = useDispatch();
  const assetId = route.params?.assetId;
  const asset = useSelector(state => selectAssetById(state, assetId));
  const form = useAssetForm(asset);
  const guard = useLeaveGuard(form.changed.length > 0);
  const fewerBatteries = useFewerBatteriesCheck();
  const offerUndo = useUndoToast();
  const [deletedHere, setDeletedHere] = useState(false);
  useHeader({ title: t(assetId ? 'editTitle' : 'addTitle') });

  async function add() {
    const saved = await dispatch(saveAsset(form.cleaned()));
    guard.release();
    navigation.replace('AssetHistory', { assetId: saved.id });
  }

  // Only what was changed, so that a teammate's change to another field survives.
  async function edit() {
    const changes = form.cleaned(form.changed);
    if (!asset) {
      await dispatch(restoreAsset(assetId));
    } else if (!(await fewerBatteries.allows([asset], changes.batteryCount))) {
      return;
    }
    await dispatch(saveAsset({ ...changes, id: asset?.id ?? assetId }));
    guard.release();
    navigation.goBack();
  }

  const save = useAction(async () => {
    if (await form.validate()) {
      await (assetId ? edit() : add());
    }
  });

  async function remove() {
    setDeletedHere(true);
    await dispatch(deleteAsset(asset.id));
    await modalGone();
    guard.release();
    // The asset's page goes too.
    navigation.pop(2);
    offerUndo(t('fleet:gone.own', { name: asset.name }), () =>
      dispatch(restoreAsset(asset.id)),
    );
  }

  return (
    <Screen
      footer={
        <>
          {assetId && !asset && !deletedHere ? (
            <Notice title={t('goneTitle')} body={t('goneBody')} />
          ) : null}
          <SaveButton
            action={save}
            waitsFor={!form.values.kind && t('review:waiting.kind')}
          />
        </>
      }
    >
      <AssetFields form={form} assetId={asset?.id}>
        <CustomerFold
          form={form}
          title={t('customer')}
          hint={t('customerHint')}
        />
      </AssetFields>
      {asset && <DeleteAsset asset={asset} onDelete={remove} />}
      {fewerBatteries.dialog}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
