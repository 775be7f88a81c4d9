import { useTranslation } from 'react-i18next';
import { VERDICT_TONES } from '../../look/tokens.js';
import { verdictWord } from '../../present/wording.js';
import { VERDICT_ICONS } from '../ui/icons.js';
import Pill from '../ui/Pill.jsx';

export default function VerdictPill({ verdict }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={verdictWord(t, verdict)}
      icon={VERDICT_ICONS[verdict]}
      tone={VERDICT_TONES[verdict]}
    />
  );
}
