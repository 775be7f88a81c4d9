import { memoizeIn } from '../../../rules/support/memoize.js';
import { foldText } from '../../../rules/search.js';
import { mapInSlices } from '../../../rules/support/slices.js';
import { kindReader } from './kindClues.js';
import { kindOfTypeWord } from './kindWords.js';

// Answers to a question of kind, beside the kinds themselves.
export const ROW_BY_ROW = 'rowByRow';
export const LEAVE_OUT = 'leaveOut';

// "2021 Volvo" and "Volvo 2024" are one question.
const YEAR = /^(?:19|20)\d\d | (?:19|20)\d\d$/g;

// Gathers what the file doesn't say. `ask` gives the user's answer, or else the suggestion, or else null.
export function createQuestions(answers) {
  const asked = new Map();
  function ask(id, describe) {
    if (!asked.has(id)) {
      const question = describe();
      const answer = answers[id] ?? question.suggestion;
      asked.set(id, { ...question, id, answer, rowCount: 0 });
    }
    const question = asked.get(id);
    question.rowCount += 1;
    return question.answer;
  }
  return { ask, all: () => [...asked.values()] };
}

const onlyOne = values => (values.size === 1 ? [...values][0] : null);

// A word that is sure is asked only of the rows that contradict it, so it suggests nothing.
function leanOf(word) {
  const { kind, sure } = kindOfTypeWord(word);
  return sure ? null : kind;
}

function kindQuestion({ word, lean, owns, hints, hasVins }) {
  const known = owns.filter(Boolean);
  const ownKinds = new Set(known);
  const hint = lean ?? onlyOne(hints);
  // A word in the odd row's model doesn't speak for the many that say nothing.
  const isThin =
    !hasVins && 2 * known.length < owns.length && known[0] !== hint;
  const isDisputed = [...hints].some(kind => kind && !ownKinds.has(kind));
  const isMixed = ownKinds.size > (isThin || isDisputed ? 0 : 1);
  return {
    type: 'kind',
    word,
    isMixed,
    fromRows: ownKinds.size > 0,
    suggestion: isMixed ? ROW_BY_ROW : (onlyOne(ownKinds) ?? hint),
  };
}

// Resolves to each entry's kind: null while it is unanswered, or LEAVE_OUT. Each unknown word is asked once.
export async function kindsOf(entries, { ask }, slicing) {
  const readKind = kindReader();
  const topicOf = memoizeIn(new Map(), id => ({
    id: `kind:${id}`,
    owns: [],
    hints: new Set(),
  }));
  const topicOfWord = memoizeIn(new Map(), text => {
    const word = text.replace(YEAR, '');
    const topic = topicOf(foldText(word));
    topic.word ??= word;
    topic.lean = leanOf(word);
    return topic;
  });

  function evidenceOf(entry) {
    const { typed, own, hint } = readKind(entry);
    if (typed || (own && !entry.given.kind)) {
      return { own: typed ?? own };
    }
    const topic = topicOfWord(entry.given.kind ?? '');
    topic.owns.push(own);
    topic.hints.add(hint);
    topic.hasVins ||= Boolean(entry.inferred.kind);
    return { own, hint, topic };
  }

  const untyped = topicOfWord('');
  const answerTo = topic => ask(topic.id, () => kindQuestion(topic));

  // Gives ROW_BY_ROW for a row that must join those with no type word.
  function decideByWord({ own, hint, topic }) {
    if (topic === untyped) {
      return ROW_BY_ROW;
    }
    const answer = topic ? answerTo(topic) : own;
    if (answer === ROW_BY_ROW && !own) {
      untyped.hints.add(topic.lean ?? hint);
    }
    return answer === ROW_BY_ROW ? (own ?? answer) : answer;
  }

  const { signal } = slicing;
  const evidence = await mapInSlices(entries, evidenceOf, slicing);
  return mapInSlices(
    await mapInSlices(evidence, decideByWord, { signal }),
    kind => (kind === ROW_BY_ROW ? answerTo(untyped) : kind),
    { signal },
  );
}

// What most of the fleet's assets of this kind have. Without any, only a car's is safe to suggest.
function usualCount(kind, assets) {
  const tally = new Map();
  const alike = assets.filter(asset => asset.kind === kind);
  for (const { batteryCount } of alike) {
    tally.set(batteryCount, (tally.get(batteryCount) ?? 0) + 1);
  }
  const [usual] = [...tally].find(([, n]) => n > alike.length / 2) ?? [];
  return usual ?? (kind === 'car' ? 1 : null);
}

export const askBatteryCount = (kind, assets, { ask }) =>
  ask(`count:${kind}`, () => ({
    type: 'count',
    kind,
    suggestion: usualCount(kind, assets),
  }));

// 'same', 'another' or null.
export const askIfSame = ({ row, given }, { asset, doubt }, { ask }) =>
  ask(`same:${row}:${asset.id}`, () => ({
    type: 'same',
    ...doubt,
    name: asset.name,
    before: asset[doubt.field],
    after: given[doubt.field],
  }));

// The answers that hold for the next file too. Those about one row, or about rows with no type word, don't.
export const lastingAnswers = answers =>
  Object.fromEntries(
    Object.entries(answers).filter(([id]) => /^(?:kind|count):./.test(id)),
  );
