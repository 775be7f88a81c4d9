import Ban from 'lucide-react-native/icons/ban';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { ASSET_KINDS, isStandby } from '../../../../rules/assetKinds.js';
import { LIMITS } from '../../../../rules/limits.js';
import { dotted } from '../../../../rules/words/dotted.js';
import { kindIcon } from '../../../components/ui/icons.js';
import {
  LEAVE_OUT,
  ROW_BY_ROW,
} from '../../../spreadsheet/import/questions.js';
import { fieldName, shortened } from '../importWords.js';

const USUAL_COUNTS = [1, 2, 3, 4];
const USUAL_STRINGS = [4, 8, 24, 40];

function kindWords({ word, rowCount, suggestion, fromRows, isMixed }, t) {
  const labelOf = value =>
    t(
      ASSET_KINDS.includes(value)
        ? `battery:kinds.${value}`
        : `questions.${value}`,
    );
  const icons = { [ROW_BY_ROW]: ListChecks, [LEAVE_OUT]: Ban };
  const basis = fromRows ? 'fromRows' : 'fromWord';
  return {
    title: word
      ? t('questions.word', { word: shortened(word) })
      : t('questions.noWord', { count: rowCount }),
    detail: dotted([
      t('rowCount', { count: rowCount }),
      t(`questions.${suggestion ? basis : 'notSaid'}`),
    ]),
    labelOf,
    values: [...(isMixed ? [ROW_BY_ROW] : []), ...ASSET_KINDS, LEAVE_OUT],
    iconOf: value => icons[value] ?? kindIcon(value),
  };
}

const countWords = ({ kind, rowCount }, t) => ({
  title: t('questions.count', { kind: t(`battery:kinds.${kind}`) }),
  detail: dotted([t('rowCount', { count: rowCount }), t('questions.notSaid')]),
  labelOf: String,
  values: Array.from({ length: LIMITS.batteryCount }, (_, index) => index + 1),
  quick: isStandby(kind) ? USUAL_STRINGS : USUAL_COUNTS,
});

const sameWords = ({ name, field, before, after }, t) => ({
  title: t('questions.same', { name }),
  detail: t('questions.differs', { field: fieldName(t, field), before, after }),
  labelOf: value => t(`questions.answers.${value}`, { context: field }),
  values: ['same', 'another'],
  quick: ['same', 'another'],
});

const WORDS_BY_TYPE = { kind: kindWords, count: countWords, same: sameWords };

// {title, detail, values, labelOf(value), iconOf?(value), quick?}. `quick` has the answers that take one tap.
export const questionWords = (question, t) =>
  WORDS_BY_TYPE[question.type](question, t);
