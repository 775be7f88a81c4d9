import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import FailedBackupNotice from '../../../components/backup/FailedBackupNotice.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import OpenRoundNotice from '../../../components/rounds/OpenRoundNotice.jsx';
import { useSharerName } from '../../../components/connections/useSharerName.js';
import { selectAssetWithVin } from '../../../Store/assets.js';

export default function AssetNotices({ asset }) {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const sharerName = useSharerName(asset);
  const twin = useSelector(state =>
    selectAssetWithVin(state, asset.vin, asset.id),
  );

  if (asset.sharedBy) {
    return sharerName ? (
      <Notice
        tone="info"
        icon={Link2}
        title={t('history.sharedTitle', { name: sharerName })}
        body={t('history.sharedBody')}
      />
    ) : null;
  }

  return (
    <>
      {asset.syncState === 'failed' && (
        <FailedBackupNotice
          title={t('history.notBackedUp')}
          failure={asset.failure}
        />
      )}
      {twin ? (
        <Notice
          icon={Copy}
          title={t('history.sameVin')}
          body={twin.name}
          action={{
            label: t('history.open'),
            onPress: () =>
              navigation.replace('AssetHistory', { assetId: twin.id }),
          }}
        />
      ) : null}
      <OpenRoundNotice assetId={asset.id} />
    </>
  );
}
