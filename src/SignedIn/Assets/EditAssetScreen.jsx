import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import DiscardDialog from '../../components/ui/DiscardDialog.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import { modalGone } from '../../components/ui/modalGone.js';
import Notice from '../../components/ui/Notice.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useLeaveGuard } from '../../components/ui/useLeaveGuard.js';
import { deleteAsset, saveAsset } from '../../Store/assetEdits.js';
import { selectAssetById } from '../../Store/assets.js';
import AssetFields from '../../components/assets/form/AssetFields.jsx';
import DeleteAsset from './form/DeleteAsset.jsx';
import { useAssetForm } from '../../components/assets/form/useAssetForm.js';

export default function EditAssetScreen({ route, navigation }) {
  const { t } = useTranslation('fleet');
  const dispatch = useDispatch();
  const assetId = route.params?.assetId;
  const asset = useSelector(state => selectAssetById(state, assetId));
  const form = useAssetForm(asset);
  const guard = useLeaveGuard(form.isDirty);
  const [deletedHere, setDeletedHere] = useState(false);
  useHeader({ title: t(assetId ? 'form.editTitle' : 'form.addTitle') });

  const save = useAction(() =>
    form.submit(async fields => {
      const saved = await dispatch(saveAsset(fields));
      guard.release();
      if (asset) {
        navigation.goBack();
      } else {
        navigation.replace('AssetHistory', { assetId: saved.id });
      }
    }),
  );

  async function remove() {
    setDeletedHere(true);
    await dispatch(deleteAsset(assetId));
    await modalGone();
    guard.release();
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <>
          {assetId && !asset && !deletedHere ? (
            <Notice title={t('form.goneTitle')} body={t('form.goneBody')} />
          ) : null}
          <ErrorNotice error={save.error} />
          <Button
            label={t('common:save')}
            busy={save.busy}
            onPress={save.run}
          />
        </>
      }
    >
      <AssetFields form={form} asset={asset} />
      {asset && <DeleteAsset asset={asset} onDelete={remove} />}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
