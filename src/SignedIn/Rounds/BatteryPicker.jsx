import { useTranslation } from 'react-i18next';
import { STATUS_ICONS } from '../../components/ui/icons.js';
import PickerSheet from '../../components/ui/PickerSheet.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { statusWord } from '../../present/findings.js';
import { positionText } from '../../present/wording.js';
import { describeScan } from './describeScan.js';

// `batteries` is [{position, test, skipped?}].
export default function BatteryPicker({
  asset,
  standing,
  batteries,
  ...props
}) {
  const { t } = useTranslation('rounds');
  const format = useFormat();

  function optionOf({ position, test, skipped }) {
    const { status, tone, word, lines } = test
      ? describeScan(test, { asset, standing }, { t, format })
      : {
          status: 'untested',
          tone: 'neutral',
          word: skipped ? t('skipped') : statusWord(t, 'untested'),
          lines: [],
        };
    return {
      value: position,
      title: positionText(t, { position }, asset) ?? asset.name,
      subtitle: [word, ...lines].join(' · '),
      icon: STATUS_ICONS[status],
      tone,
    };
  }

  return (
    <PickerSheet
      visible
      title={t('choose')}
      options={batteries.map(optionOf)}
      {...props}
    />
  );
}
