import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { olderFirst } from '../../../rules/sync/merges.js';
import { useToast } from '../../context/ToastContext.jsx';
import { mergeAssets, restoreAsset } from '../../Store/edits/assetEdits.js';
import { selectAssetById } from '../../Store/assets.js';
import { selectTestsOfAsset } from '../../Store/tests.js';
import { useAudience } from '../connections/useAudience.js';
import WhoWillSee from '../connections/WhoWillSee.jsx';
import Consequences from '../ui/Consequences.jsx';
import Dialog from '../ui/Dialog.jsx';
import { kindIcon, TONE_ICONS } from '../ui/icons.js';
import { useErrorToast } from '../ui/useErrorToast.js';

function planOf(state, asset, otherId) {
  const other = selectAssetById(state, otherId) ?? asset;
  const [older, newer] = [asset, other].sort(olderFirst);
  const countOf = ({ id }) => selectTestsOfAsset(state, id).length;
  return { older, newer, count: countOf(older) + countOf(newer) };
}

// Says what merging the two will do, and does it. Mount it only while it is open.
export default function MergeDialog({ asset, otherId, onClose }) {
  const { t } = useTranslation('deleted');
  const { dispatch, getState } = useStore();
  const toast = useToast();
  const showError = useErrorToast();
  // Fixed on opening, since both ids find the same asset once they are merged.
  const [{ older, newer, count }] = useState(() =>
    planOf(getState(), asset, otherId),
  );
  const needsAdmin = useAudience().keepsApart(older, newer);
  const names = { older: older.name, newer: newer.name };
  const point = (key, icon, tone = 'info') => ({
    icon,
    tone,
    title: t(`merge.${key}.title`, { ...names, count }),
    body: t(`merge.${key}.body`, names),
  });

  const undo = () => dispatch(restoreAsset(newer.id)).catch(showError);

  async function merge() {
    const { name } = await dispatch(mergeAssets(asset.id, otherId));
    toast({
      message: t('mergedInto', { name }),
      action: { label: t('common:undo'), onPress: undo },
    });
  }

  const dialog = {
    visible: true,
    icon: Merge,
    title: t('merge.title', names),
    onClose,
  };
  if (needsAdmin) {
    return <Dialog {...dialog} body={t('sharing:adminMerges')} />;
  }

  return (
    <Dialog {...dialog} confirmLabel={t('merge.action')} onConfirm={merge}>
      {older.groupId !== newer.groupId && (
        <WhoWillSee
          groupIds={[older.groupId ?? newer.groupId]}
          leftIds={[newer.groupId]}
        />
      )}
      <Consequences
        items={[
          older.vin &&
            newer.vin &&
            older.vin !== newer.vin &&
            point('vins', TONE_ICONS.warn, 'warn'),
          count > 0 && point('tests', kindIcon(older.kind)),
          point('details', Pencil),
          point('undo', Undo2),
        ]}
      />
    </Dialog>
  );
}
