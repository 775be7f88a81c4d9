import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '../../look/tokens.js';
import { statusWord } from '../../present/findings.js';
import { STATUS_ICONS } from '../ui/icons.js';
import Pill from '../ui/Pill.jsx';

// `status` is a finding's type, or 'good'.
export default function FindingPill({ status, label }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={label ?? statusWord(t, status)}
      icon={STATUS_ICONS[status]}
      tone={STATUS_TONES[status]}
    />
  );
}
