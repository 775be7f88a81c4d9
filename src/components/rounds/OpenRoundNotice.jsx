import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectAssetById } from '../../Store/assets.js';
import {
  endRound,
  selectHasOpenRound,
  selectLastOpenRoundAssetId,
  selectRoundProgress,
} from '../../Store/rounds.js';
import Dialog from '../ui/Dialog.jsx';
import Notice from '../ui/Notice.jsx';

function Offer({ asset, named }) {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [ending, setEnding] = useState(false);
  const tested = useSelector(
    state => selectRoundProgress(state, asset.id).testedCount,
  );
  const progress = t('round.progress', { tested, all: asset.batteryCount });
  return (
    <>
      <Notice
        tone="info"
        icon={ListChecks}
        title={t('round.open')}
        body={named ? `${asset.name}\n${progress}` : progress}
        action={
          named && {
            label: t('round.resume'),
            onPress: () => navigation.navigate('Round', { assetId: asset.id }),
          }
        }
        onDismiss={() => setEnding(true)}
      />
      <Dialog
        visible={ending}
        icon={ListChecks}
        title={t('round.end.title')}
        body={t('round.end.body')}
        confirmLabel={t('round.end.confirm')}
        onConfirm={() => dispatch(endRound(asset.id))}
        onClose={() => setEnding(false)}
      />
    </>
  );
}

// Offers to resume the round last worked on. With `assetId` it only reports on that asset's round.
export default function OpenRoundNotice({ assetId }) {
  const asset = useSelector(state => {
    const id = assetId ?? selectLastOpenRoundAssetId(state);
    return selectHasOpenRound(state, id) && selectAssetById(state, id);
  });
  return asset ? <Offer key={asset.id} asset={asset} named={!assetId} /> : null;
}
