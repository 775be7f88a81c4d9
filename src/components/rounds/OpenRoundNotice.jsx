import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { selectAssetById } from '../../Store/assets.js';
import { dropRound, resumeRound } from '../../Store/rounds/roundEdits.js';
import {
  selectRoundProgress,
  selectWorkedAt,
  selectUnfinishedRound,
} from '../../Store/rounds/rounds.js';
import Dialog from '../ui/Dialog.jsx';
import ErrorNotice from '../ui/ErrorNotice.jsx';
import Notice from '../ui/Notice.jsx';
import { useIsStale } from './useIsStale.js';

function Offer({ round, named }) {
  const { t } = useTranslation('rounds');
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [ending, setEnding] = useState(false);
  const asset = useSelector(state => selectAssetById(state, round.assetId));
  const workedAt = useSelector(state => selectWorkedAt(state, round));
  const isStale = useIsStale(round);
  const { testedCount, batteries } = useSelector(state =>
    selectRoundProgress(state, round),
  );
  const progress = t('progress', {
    tested: testedCount,
    all: batteries.length,
  });
  const resume = useAction(async () => {
    await dispatch(resumeRound(round));
    navigation.navigate('Round', { assetId: asset.id });
  });

  return (
    <>
      <Notice
        tone={isStale ? 'neutral' : 'info'}
        icon={ListChecks}
        title={
          isStale
            ? t('unfinished.since', { date: format.date(workedAt) })
            : t('unfinished.title')
        }
        body={named ? `${asset.name}\n${progress}` : progress}
        action={
          (named || isStale) && {
            label: t('unfinished.resume'),
            onPress: resume.run,
          }
        }
        onDismiss={() => setEnding(true)}
      />
      <ErrorNotice error={resume.error} />
      <Dialog
        visible={ending}
        icon={ListChecks}
        title={t('end.title')}
        body={t('end.body')}
        confirmLabel={t('end.confirm')}
        onConfirm={() => dispatch(dropRound(asset.id))}
        onClose={() => setEnding(false)}
      />
    </>
  );
}

// Offers to resume the round last worked on. With `assetId` it is about that asset's round,
// which the page's own button resumes until it is stale.
export default function OpenRoundNotice({ assetId }) {
  const round = useSelector(state => selectUnfinishedRound(state, assetId));
  return round ? (
    <Offer key={round.assetId} round={round} named={!assetId} />
  ) : null;
}
