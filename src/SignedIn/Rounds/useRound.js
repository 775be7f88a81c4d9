import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { positionOf } from '../../../rules/history.js';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useTesterScan } from '../../components/scanner/useTesterScan.js';
import { VERDICT_TONES } from '../../look/tokens.js';
import { batteryLabel, verdictWord } from '../../present/wording.js';
import { selectAssetById } from '../../Store/assets.js';
import {
  addRoundStep,
  saveRoundScan,
  selectRepeatOf,
  selectRoundProgress,
} from '../../Store/rounds.js';
import { batteryInRound, settingCaution } from './batteryInRound.js';

// The saved code is still in view, so its result needs a moment before "Already saved" takes over.
const RESULT_MS = 1500;
const DOUBLE_TAP_MS = 300;

function resultStatus(t, format, test) {
  const verdict = verdictWord(t, test.batteryVerdict);
  const percent = format.percent(test.sohPct);
  return {
    tone: VERDICT_TONES[test.batteryVerdict],
    text: t('round.result', { position: test.position, verdict }),
    detail: settingCaution(t, test) ?? t('battery:healthFigure', { percent }),
  };
}

function repeatStatus(t, format, { test, itsAsset, isOfThisAsset }) {
  if (!isOfThisAsset) {
    const detail = batteryLabel(t, test, itsAsset);
    return { tone: 'warn', text: t('round.savedElsewhere'), detail };
  }
  const position = positionOf(test);
  return {
    text: t('round.alreadySaved', { position }),
    detail: batteryInRound(t, format, { position, test }).subtitle,
  };
}

// Saves each new code to the round's next battery. While `held`, codes are ignored.
export function useRound(assetId, { held }) {
  const { t } = useTranslation('fleet');
  const format = useFormat();
  const { haptics } = useDevice();
  const store = useStore();
  const dispatch = useDispatch();
  const progress = useSelector(state => selectRoundProgress(state, assetId));
  const [result, setResult] = useState(null);
  const lastThunk = useRef(null);
  const skippedAt = useRef(0);

  useEffect(() => {
    const timer = result && setTimeout(() => setResult(null), RESULT_MS);
    return () => clearTimeout(timer);
  }, [result]);

  const step = useAction(async thunk => {
    lastThunk.current = thunk;
    const test = await dispatch(thunk);
    scan.showStatus(null);
    setResult(test ? resultStatus(t, format, test) : null);
    if (test) {
      haptics.confirm();
    }
  });

  const scan = useTesterScan(({ rawCode, reading }) => {
    // After a failed save, the next battery's code must not take this one's place.
    if (held || step.error) {
      return;
    }
    const state = store.getState();
    const repeat = selectRepeatOf(state, assetId, reading);
    if (!repeat) {
      step.run(saveRoundScan(assetId, rawCode));
      return;
    }
    const { test, inRound } = repeat;
    const itsAsset = selectAssetById(state, test.assetId);
    const isOfThisAsset = test.assetId === assetId;
    scan.showStatus({
      ...repeatStatus(t, format, { test, itsAsset, isOfThisAsset }),
      twin: inRound && test,
    });
  });

  // Skipping two by accident would misnumber every battery after them.
  function skip() {
    if (Math.abs(Date.now() - skippedAt.current) > DOUBLE_TAP_MS) {
      skippedAt.current = Date.now();
      step.run(addRoundStep(assetId, { skip: progress.position }));
    }
  }

  const status = scan.status?.tone ? scan.status : (result ?? scan.status);
  const twin = status?.twin;
  return {
    progress,
    status,
    onCodes: scan.onCodes,
    error: step.error,
    retry: () => step.run(lastThunk.current),
    skip,
    goTo: position => step.run(addRoundStep(assetId, { goTo: position })),
    saveSameReadings:
      twin &&
      twin.position !== progress.position &&
      (() => step.run(saveRoundScan(assetId, twin.rawCode))),
  };
}
