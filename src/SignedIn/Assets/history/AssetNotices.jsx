import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../../components/Notice.jsx';
import OpenRoundNotice from '../../../components/OpenRoundNotice.jsx';
import { useAction } from '../../../hooks/useAction.js';
import { useErrorText } from '../../../hooks/useErrorText.js';
import { useSharerName } from '../../../hooks/useSharerName.js';
import { selectAssets } from '../../../Store/assets.js';
import { retryFailed } from '../../../Store/syncStatus.js';

export default function AssetNotices({ asset }) {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const errorText = useErrorText();
  const sharerName = useSharerName(asset);
  const ownAssets = useSelector(selectAssets);
  const retry = useAction(() => dispatch(retryFailed()));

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

  const twin =
    asset.vin &&
    ownAssets.find(({ id, vin }) => vin === asset.vin && id !== asset.id);
  return (
    <>
      {asset.syncState === 'failed' && (
        <Notice
          tone="bad"
          title={t('history.notBackedUp')}
          body={errorText(retry.error ?? { code: asset.failure })}
          action={{
            label: t('common:retry'),
            busy: retry.busy,
            onPress: retry.run,
          }}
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
