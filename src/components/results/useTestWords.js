import KeyRound from 'lucide-react-native/icons/key-round';
import Zap from 'lucide-react-native/icons/zap';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { systemFaultOf } from '../../../rules/standing/findings.js';
import {
  intervalDaysOf,
  standingAtVisit,
  watchFindingOf,
} from '../../../rules/standing.js';
import { settingInDoubt } from '../../../rules/verdicts.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { describeFinding } from '../../present/findings.js';
import { describeTest } from '../../present/wording.js';
import { selectGroupById } from '../../Store/groups.js';
import { selectOrganization } from '../../Store/account/session.js';
import { selectTestsOfAsset } from '../../Store/tests.js';
import { STATUS_ICONS } from '../ui/icons.js';

const SYSTEMS = [
  { id: 'starting', icon: KeyRound, field: 'crankV' },
  { id: 'charging', icon: Zap, field: 'chargeV' },
];

// A test on Review has no id yet, and is judged as it will be once saved, as soon as its battery is known.
function useStandingWith(test, asset) {
  const isPlaced =
    asset?.id && (test.id || test.position || asset.batteryCount === 1);
  const saved = useSelector(state =>
    isPlaced ? selectTestsOfAsset(state, asset.id) : null,
  );
  return useMemo(
    () =>
      saved &&
      standingAtVisit(
        { asset, tests: test.id ? saved : [...saved, test] },
        test.id,
      ),
    [test, asset, saved],
  );
}

// What the cards of one test say: {battery, systems, watch, cautions, charge}.
export function useTestWords(test, asset) {
  const { t } = useTranslation('battery');
  const format = useFormat();
  const standing = useStandingWith(test, asset);
  const intervalDays = useSelector(state =>
    intervalDaysOf(
      asset,
      selectGroupById(state, asset?.groupId),
      selectOrganization(state),
    ),
  );
  const described = describeTest(test, {
    t,
    format,
    testIntervalDays: (asset ?? test).sharedBy ? undefined : intervalDays,
    assetKind: asset?.kind,
    standing,
  });
  const watch = watchFindingOf(test, standing);
  // Verdicts from the wrong setting are shown, but nobody should act on them.
  const doubt = settingInDoubt(test) && {
    tone: 'neutral',
    advice: t('testDetail:inDoubt'),
    sentences: [t('testDetail:inDoubt')],
  };
  return {
    battery: {
      ...described.battery,
      ...(watch && { sentences: [t('testDetail:watched')] }),
      ...doubt,
    },
    systems: SYSTEMS.map(({ id, icon, field }) => ({
      ...described[id],
      ...doubt,
      id,
      icon,
      name: t(id),
      isFault: Boolean(systemFaultOf(id, test)),
      reading: format.volts(test[field]),
    })),
    watch: watch && {
      ...describeFinding(watch, { asset, standing }, { t, format }),
      icon: STATUS_ICONS.watch,
      name: t('battery'),
      advice: described.battery.advice,
    },
    cautions: described.cautions,
    charge: described.charge,
  };
}
