import { memoizeIn } from '../../../rules/memoize.js';
import { foldText } from '../../../rules/search.js';
import { mapInSlices } from '../../../rules/slices.js';
import { kindInText, kindOfTypeWord } from './kindWords.js';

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

function kindQuestion({ word, ownKinds, hints }) {
  const isMixed = ownKinds.size > 1;
  const hint = word ? kindOfTypeWord(word).kind : onlyOne(hints);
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
  const inText = memoizeIn(new Map(), kindInText);
  const topicOf = memoizeIn(new Map(), id => ({
    id: `kind:${id}`,
    ownKinds: new Set(),
    hints: new Set(),
  }));
  const ofWord = memoizeIn(new Map(), text => {
    const word = text.replace(YEAR, '');
    const topic = topicOf(foldText(word));
    topic.word ??= word;
    return { ...kindOfTypeWord(word), topic };
  });

  function evidenceOf({ given, inferred }) {
    const { kind, sure, topic } = ofWord(given.kind ?? '');
    if (sure) {
      return { own: kind };
    }
    const clues = inferred.kind
      ? [{ kind: inferred.kind, sure: true }]
      : [given.model, given.make, given.name].map((text = '') =>
          inText(text.replace(/\d+/g, '0')),
        );
    const own = clues.find(clue => clue.sure)?.kind;
    if (own && !given.kind) {
      return { own };
    }
    if (own) {
      topic.ownKinds.add(own);
    }
    topic.hints.add(clues.find(clue => clue.kind)?.kind ?? null);
    return { own, topic };
  }

  function decide({ own, topic }) {
    const answer = topic ? ask(topic.id, () => kindQuestion(topic)) : own;
    return answer === ROW_BY_ROW ? (own ?? decide(ofWord(''))) : answer;
  }

  const evidence = await mapInSlices(entries, evidenceOf, slicing);
  return mapInSlices(evidence, decide, { signal: slicing.signal });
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
