import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readVin } from '../../../../rules/vin.js';
import { dotted } from '../../../../rules/words/dotted.js';
import { scheduleText } from '../../../components/groups/intervalText.js';
import Button from '../../../components/ui/Button.jsx';
import { kindIcon, TONE_ICONS } from '../../../components/ui/icons.js';
import Pill from '../../../components/ui/Pill.jsx';
import RecordRow from '../../../components/ui/RecordRow.jsx';
import Text from '../../../components/ui/Text.jsx';
import { useErrorText } from '../../../components/ui/useErrorText.js';
import { useLook } from '../../../context/LookContext.jsx';
import { vehicleText } from '../../../present/wording.js';
import { fieldName, shortened, startOfRow, valueText } from '../importWords.js';

function FileRow({ row, ...props }) {
  const { t } = useTranslation('importing');
  const place = (
    <Text size="xs" color="muted">
      {t('row', { row })}
    </Text>
  );
  return <RecordRow pill={place} {...props} />;
}

function Line({ label, children }) {
  const { tw } = useLook();
  return (
    <Text size="xs" color="muted" style={tw`w-full`}>
      <Text size="xs" weight="semibold">
        {label}
      </Text>
      {`  ${children}`}
    </Text>
  );
}

function AddedRow({ item: { row, fields, zeroRestored } }) {
  const { t } = useTranslation('importing');
  const { kind, batteryCount, vin, group, testIntervalDays } = fields;
  const lines = [
    dotted([
      t(`battery:kinds.${kind}`),
      t('battery:count', { count: batteryCount }),
      vehicleText(fields),
    ]),
    dotted([vin, fields.plate, fields.serial, fields.batteryCode]),
    dotted([fields.customerName, fields.customerPhone, fields.customerEmail]),
  ];
  const remarks = [
    group && { label: group },
    testIntervalDays !== null && {
      label: scheduleText(t, testIntervalDays),
    },
    fields.archivedAt && { label: t('csv:columns.archived') },
    zeroRestored && { tone: 'info', label: t('preview.zeroRestored') },
    vin &&
      !readVin(vin).checkDigitValid && {
        tone: 'warn',
        label: t('preview.vinCheckDigit'),
      },
  ].filter(Boolean);
  return (
    <FileRow
      row={row}
      icon={kindIcon(kind)}
      title={fields.name}
      detail={lines.filter(Boolean).join('\n')}
    >
      {remarks.length > 0 &&
        remarks.map((remark, at) => <Pill key={at} {...remark} />)}
    </FileRow>
  );
}

function KnownRow({ item: { row, asset, changes } }) {
  const { t } = useTranslation('importing');
  return (
    <FileRow row={row} icon={kindIcon(asset.kind)} title={asset.name}>
      {changes.length > 0 &&
        changes.map(({ field, before, after }) => (
          <Line key={field} label={fieldName(t, field)}>
            {t('preview.change', {
              before: valueText(t, field, before),
              after: valueText(t, field, after),
            })}
          </Line>
        ))}
    </FileRow>
  );
}

function CellProblems({ problems }) {
  const { t } = useTranslation('importing');
  const errorText = useErrorText();
  return problems.map(({ field, heading, value, reason }) => (
    <Line
      key={field}
      label={t('preview.cell', {
        heading: shortened(heading || fieldName(t, field)),
        value: shortened(value),
      })}
    >
      {errorText({ code: reason })}
    </Line>
  ));
}

function ProblemRow({ item: { row, fields, asset, problems } }) {
  return (
    <FileRow
      row={row}
      icon={TONE_ICONS.warn}
      tone="warn"
      title={(fields ?? asset).name}
    >
      <CellProblems problems={problems} />
    </FileRow>
  );
}

function LeftOutRow({ item, onKeepRow }) {
  const { t } = useTranslation('importing');
  const { tw } = useLook();
  const errorText = useErrorText();
  const { row, cells, reason, details, problems, mayKeep } = item;
  return (
    <>
      <FileRow
        row={row}
        title={startOfRow(cells)}
        detail={errorText({ code: reason, details })}
      >
        {reason === 'import_no_name' && problems.length > 0 && (
          <CellProblems problems={problems} />
        )}
      </FileRow>
      {mayKeep && (
        <View style={tw`-mt-3 items-start`}>
          <Button
            variant="quiet"
            label={t('preview.keep')}
            aria-label={`${t('preview.keep')}: ${startOfRow(cells)}`}
            onPress={() => onKeepRow(row)}
            style={tw`px-3.5`}
          />
        </View>
      )}
    </>
  );
}

// How each list of a plan draws its items, in the order in which the preview offers the lists.
export const PREVIEW_ROWS = {
  changed: KnownRow,
  added: AddedRow,
  withProblems: ProblemRow,
  leftOut: LeftOutRow,
  unchanged: KnownRow,
};
