import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDeleted } from '../../components/deleted/useDeleted.js';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import Notice from '../../components/ui/Notice.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { restoreAsset } from '../../Store/edits/assetEdits.js';
import {
  deletedAssets,
  forgetStranded,
  selectStrandedAssetIds,
} from '../../Store/deleted.js';

function StrandedNotice({ asset: { id, name } }) {
  const { t } = useTranslation('deleted');
  const dispatch = useDispatch();
  const toast = useToast();
  const dismiss = useAction(() => dispatch(forgetStranded(id)));
  const restore = useAction(async () => {
    await dispatch(restoreAsset(id));
    toast({ message: t('restored.assets', { name }) });
  });
  return (
    <>
      <Notice
        role="alert"
        icon={Trash}
        title={t('stranded.title', { name })}
        body={t('stranded.body')}
        action={{
          label: t('restore'),
          onPress: restore.run,
          busy: restore.busy,
        }}
        onDismiss={dismiss.run}
      />
      <ErrorNotice error={restore.error ?? dismiss.error} />
    </>
  );
}

function NoticesOf({ assetIds }) {
  const { deleted } = useDeleted(deletedAssets);
  return (deleted ?? [])
    .filter(asset => assetIds.includes(asset.id) && !asset.mergedInto)
    .map(asset => <StrandedNotice key={asset.id} asset={asset} />);
}

// Tells someone that their test or edit reached an asset that had been deleted meanwhile.
export default function StrandedNotices() {
  const assetIds = useSelector(selectStrandedAssetIds);
  return assetIds.length > 0 ? <NoticesOf assetIds={assetIds} /> : null;
}
