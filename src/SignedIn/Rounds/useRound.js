import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { positionOf } from '../../../rules/history.js';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useTesterScan } from '../../hooks/useTesterScan.js';
import { batteryLabel, describeTest } from '../../present/wording.js';
import { selectAssetById } from '../../Store/assets.js';
import {
  addRoundStep,
  saveRoundScan,
  selectRepeatOf,
  selectRoundProgress,
} from '../../Store/rounds.js';
import { batteryInRound } from './batteryInRound.js';

// The saved code is still in view, so its result needs a moment before "Already saved" takes over.
const RESULT_MS = 1500;

function resultStatus(t, format, test) {
  const { battery, cautions } = describeTest(test, { t, format });
  const percent = format.percent(test.sohPct);
  return {
    tone: battery.tone,
    text: t('round.result', { position: test.position, verdict: battery.word }),
    detail:
      cautions.find(({ prominent }) => prominent)?.title ??
      t('battery:healthFigure', { percent }),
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

  const status = scan.status?.tone ? scan.status : (result ?? scan.status);
  const twin = status?.twin;
  return {
    progress,
    status,
    onCodes: scan.onCodes,
    error: step.error,
    retry: () => step.run(lastThunk.current),
    skip: () => step.run(addRoundStep(assetId, { skip: progress.position })),
    goTo: position => step.run(addRoundStep(assetId, { goTo: position })),
    saveSameReadings:
      twin &&
      twin.position !== progress.position &&
      (() => step.run(saveRoundScan(assetId, twin.rawCode))),
  };
}
