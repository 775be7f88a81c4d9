import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Link2 from 'lucide-react-native/icons/link-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import MergeDialog from '../../../components/assets/MergeDialog.jsx';
import FailedBackupNotice from '../../../components/backup/FailedBackupNotice.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import OpenRoundNotice from '../../../components/rounds/OpenRoundNotice.jsx';
import TheirAssetNotice from '../../../components/connections/TheirAssetNotice.jsx';
import { useSharerName } from '../../../components/connections/useSharerName.js';
import {
  selectAssetWithVin,
  selectJoinedAssets,
} from '../../../Store/assets.js';
import { useAssetChange } from './useAssetChange.js';

function CountsDiffer({ asset, theirs }) {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  return (
    <Notice
      icon={Link2}
      title={t('notices.countsDiffer', {
        name: useSharerName(theirs),
        count: theirs.batteryCount,
        ours: asset.batteryCount,
      })}
      body={t('notices.countsDifferBody')}
      action={{
        label: t('notices.edit'),
        onPress: () => navigation.navigate('EditAsset', { assetId: asset.id }),
      }}
    />
  );
}

function SameVin({ asset, twin }) {
  const { t } = useTranslation('history');
  const [merging, setMerging] = useState(false);
  return (
    <>
      <Notice
        icon={Copy}
        title={t('notices.sameVin')}
        body={twin.name}
        action={{
          label: t('deleted:merge.action'),
          onPress: () => setMerging(true),
        }}
      />
      {merging && (
        <MergeDialog
          asset={asset}
          otherId={twin.id}
          onClose={() => setMerging(false)}
        />
      )}
    </>
  );
}

export default function AssetNotices({ asset, archived }) {
  const { t } = useTranslation('history');
  const change = useAssetChange(asset);
  const joined = useSelector(state => selectJoinedAssets(state, asset.id));
  const twin = useSelector(state =>
    selectAssetWithVin(state, asset.vin, asset.id),
  );

  if (asset.sharedBy) {
    return <TheirAssetNotice asset={asset} />;
  }

  return (
    <>
      {asset.syncState === 'failed' && (
        <FailedBackupNotice
          title={t(
            asset.refusedDelete ? 'notices.notDeleted' : 'notices.notBackedUp',
          )}
          failure={asset.failure}
        />
      )}
      {archived && (
        <Notice
          role="status"
          tone="neutral"
          icon={Archive}
          title={t('notices.archivedTitle')}
          body={t('notices.archivedBody')}
          action={{
            label: t('menu.bringBack.title'),
            onPress: () => change({ archivedAt: null }),
          }}
        />
      )}
      {joined
        .filter(
          ({ batteryCount }) =>
            batteryCount && batteryCount !== asset.batteryCount,
        )
        .map(theirs => (
          <CountsDiffer key={theirs.id} asset={asset} theirs={theirs} />
        ))}
      {twin ? <SameVin asset={asset} twin={twin} /> : null}
      <OpenRoundNotice assetId={asset.id} />
    </>
  );
}
