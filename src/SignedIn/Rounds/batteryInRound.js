import { advise } from '../../../rules/advice.js';
import { VERDICT_ICONS } from '../../components/ui/icons.js';
import { VERDICT_TONES } from '../../look/tokens.js';
import { verdictWord } from '../../present/wording.js';

export const hasWrongSetting = test =>
  advise(test).cautions.includes('voltageSetting');

// A round has no Review, so this caution takes the place of a figure that it makes wrong.
export const settingCaution = (t, test) =>
  hasWrongSetting(test) ? t('battery:cautions.voltageSetting.title') : null;

// How one battery of a round looks in a row.
export function batteryInRound(t, format, { position, test, skipped }) {
  const verdict = test?.batteryVerdict ?? 'not_tested';
  const word =
    skipped && !test ? t('fleet:round.skipped') : verdictWord(t, verdict);
  return {
    title: t('battery:position', { position }),
    subtitle: test
      ? (settingCaution(t, test) ?? `${word} · ${format.percent(test.sohPct)}`)
      : word,
    icon: VERDICT_ICONS[verdict],
    tone: VERDICT_TONES[verdict],
  };
}
