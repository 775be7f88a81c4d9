import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import {
  effectiveTime,
  positionOf,
  predatesVisit,
} from '../../../rules/standing/history.js';
import { dotted } from '../../../rules/words/dotted.js';
import { useLabelHints } from '../../components/labels/useLabelHints.js';
import { useTesterScan } from '../../components/scanner/useTesterScan.js';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { assetAndBatteryText, positionText } from '../../present/wording.js';
import { selectAssetById } from '../../Store/assets.js';
import { addRoundStep } from '../../Store/rounds/roundEdits.js';
import {
  saveRoundScan,
  selectRepeatOf,
  takeIntoRound,
} from '../../Store/rounds/roundScans.js';
import { describeScan } from './describeScan.js';

// The saved code is still in view, so its result needs a moment before "Already saved" takes over.
const RESULT_MS = 1500;
const DOUBLE_TAP_MS = 300;

// The test just saved, which is `fresh` for a moment.
function useLastSaved() {
  const [saved, setSaved] = useState(null);
  useEffect(() => {
    const timer =
      saved?.fresh &&
      setTimeout(() => setSaved({ test: saved.test }), RESULT_MS);
    return () => clearTimeout(timer);
  }, [saved]);
  return [saved, test => setSaved(test ? { test, fresh: true } : null)];
}

// Saves each new code to the round's next battery. While `held`, codes are ignored.
// A code that is already saved may come with an `offer` ({label, onPress}) to use it all the same.
export function useRoundScanner({ asset, round, progress, standing, held }) {
  const { t } = useTranslation('rounds');
  const format = useFormat();
  const { haptics } = useDevice();
  const store = useStore();
  const dispatch = useDispatch();
  const [saved, setSaved] = useLastSaved();
  const lastThunk = useRef(null);
  const skippedAt = useRef(0);
  const describe = test =>
    describeScan(test, { asset, standing }, { t, format });

  const step = useAction(async thunk => {
    lastThunk.current = thunk;
    const test = await dispatch(thunk);
    scan.showStatus(null);
    setSaved(test);
    if (test) {
      haptics.confirm();
    }
  });

  function repeatStatus({ test, inRound }) {
    const itsAsset = selectAssetById(store.getState(), test.assetId);
    const when = format.when(effectiveTime(test));
    const { tone, word, lines } = describe(test);
    const detail = [word, ...lines, ...(inRound ? [] : [when])].join(' · ');
    if (itsAsset?.id === asset.id) {
      return {
        tone: inRound && tone !== 'good' ? tone : undefined,
        text: t('alreadySaved', { position: positionOf(test) }),
        detail,
        twin: (inRound || round.finished) && test,
      };
    }
    return itsAsset || test.sharedBy
      ? {
          tone: 'warn',
          text: t('savedElsewhere'),
          detail: `${assetAndBatteryText(t, test, itsAsset)} · ${when}`,
        }
      : {
          tone: 'info',
          text: t('savedLoose'),
          detail,
          loose: test,
        };
  }

  const scan = useTesterScan(({ rawCode, reading }) => {
    // After a failed save, the next battery's code must not take this one's place.
    if (held || step.error) {
      return;
    }
    const repeat = selectRepeatOf(store.getState(), round, reading);
    if (repeat) {
      scan.showStatus(repeatStatus(repeat));
    } else {
      step.run(saveRoundScan(round, rawCode));
    }
  });
  const onCodes = useLabelHints(scan, asset);

  // Skipping two by accident would misnumber every battery after them.
  function skip() {
    if (Math.abs(Date.now() - skippedAt.current) > DOUBLE_TAP_MS) {
      skippedAt.current = Date.now();
      step.run(addRoundStep(round, { skip: progress.position }));
    }
  }

  // A finding or a caution stays up until there is something else to say.
  function resultStatus() {
    const { tone, word, lines, needsAttention } = describe(saved.test);
    const battery = positionText(t, saved.test, asset);
    const isUrgent = scan.status?.tone && !scan.status.twin;
    const age =
      predatesVisit(saved.test, Date.now()) &&
      t('beforeVisit', { date: format.date(effectiveTime(saved.test)) });
    const shows = saved.fresh
      ? !isUrgent
      : (needsAttention || age) && !scan.status;
    return (
      shows && {
        tone: age && tone === 'good' ? 'info' : tone,
        text: battery ? t('standing:ofBattery', { battery, word }) : word,
        detail: dotted([...lines, age]),
      }
    );
  }

  function offerFor({ twin, loose }) {
    if (loose) {
      return {
        label: t('takeIn', { position: progress.position }),
        onPress: () => step.run(takeIntoRound(round, loose)),
      };
    }
    return (
      twin &&
      positionOf(twin) !== progress.position && {
        label: t('sameReadings'),
        onPress: () => step.run(saveRoundScan(round, twin.rawCode)),
      }
    );
  }

  const status = (saved && resultStatus()) || scan.status;
  return {
    status,
    offer: status && offerFor(status),
    onCodes,
    error: step.error,
    retry: () => step.run(lastThunk.current),
    skip,
    goTo: position => step.run(addRoundStep(round, { goTo: position })),
  };
}
