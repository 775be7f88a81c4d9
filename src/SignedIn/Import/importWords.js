import { cleanLine } from '../../../rules/support/text.js';
import { intervalText } from '../../components/groups/intervalText.js';

const LONGEST_QUOTE = 32;
const CELLS_QUOTED = 4;

export const shortened = text =>
  cleanLine(text.slice(0, LONGEST_QUOTE)) +
  (text.length > LONGEST_QUOTE ? '…' : '');

export const startOfRow = cells =>
  cells.filter(Boolean).slice(0, CELLS_QUOTED).map(shortened).join(', ');

export const fieldName = (t, field) =>
  t(`csv:columns.${field === 'archivedAt' ? 'archived' : field}`);

const VALUE_TEXTS = {
  kind: (t, kind) => t(`battery:kinds.${kind}`),
  batteryLabels: (t, labels) => labels.filter(Boolean).join(', '),
  testIntervalDays: intervalText,
};

export function valueText(t, field, value) {
  if (field === 'archivedAt') {
    return t(value ? 'csv:yes' : 'importing:preview.no');
  }
  if (value === null) {
    return t('importing:preview.none');
  }
  return VALUE_TEXTS[field]?.(t, value) ?? String(value);
}
