import { useTranslation } from 'react-i18next';
import { ASSET_KINDS } from '../../../../rules/assetKinds.js';
import { TONE_ICONS } from '../../../components/icons.js';
import Pill from '../../../components/Pill.jsx';
import RecordRow from '../../../components/RecordRow.jsx';
import { useErrorText } from '../../../hooks/useErrorText.js';

const LONGEST_QUOTE = 30;

const shortened = value =>
  value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE)}…` : value;

export default function ProblemRow({ problem }) {
  const { t } = useTranslation('csv');
  const errorText = useErrorText();

  function causeText({ reason, details, heading, value }) {
    const cause =
      reason === 'asset_kind_unknown'
        ? t('import.kinds', {
            kinds: ASSET_KINDS.map(kind => t(`battery:kinds.${kind}`)).join(
              ', ',
            ),
          })
        : errorText({ code: reason, details });
    return value
      ? t('import.cell', { heading, value: shortened(value), cause })
      : cause;
  }

  return (
    <RecordRow
      icon={TONE_ICONS.bad}
      tone="bad"
      title={problem.name ?? t('import.noName')}
      pill={<Pill tone="bad" label={t('import.row', { row: problem.row })} />}
      detail={problem.causes.map(causeText).join('\n')}
    />
  );
}
