import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ASSET_KINDS } from '../../../../rules/assetKinds.js';
import { TONE_ICONS } from '../../../components/ui/icons.js';
import Pill from '../../../components/ui/Pill.jsx';
import RecordRow from '../../../components/ui/RecordRow.jsx';
import Text from '../../../components/ui/Text.jsx';
import { useErrorText } from '../../../components/ui/useErrorText.js';

const LONGEST_QUOTE = 30;

const shortened = value =>
  value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE)}…` : value;

export default function ProblemRow({ problem }) {
  const { t } = useTranslation('csv');
  const errorText = useErrorText();

  function causeText({ reason, details }) {
    if (reason !== 'asset_kind_unknown') {
      return errorText({ code: reason, details });
    }
    const kinds = ASSET_KINDS.map(kind => t(`battery:kinds.${kind}`));
    return t('import.kinds', { kinds: kinds.join(', ') });
  }

  const lines = problem.causes.map(({ heading, value, ...cause }, index) => (
    <Fragment key={index}>
      {index > 0 && '\n'}
      {value ? (
        <Text size="xs" weight="semibold">
          {`${t('import.cell', { heading, value: shortened(value) })}\n`}
        </Text>
      ) : null}
      {causeText(cause)}
    </Fragment>
  ));

  return (
    <RecordRow
      icon={TONE_ICONS.bad}
      tone="bad"
      title={problem.name ?? t('import.noName')}
      pill={<Pill tone="bad" label={t('import.row', { row: problem.row })} />}
      detail={lines}
    />
  );
}
