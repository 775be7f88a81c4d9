import { memoizeIn } from '../../../rules/support/memoize.js';
import { compact } from '../../../rules/search.js';
import { MAKERS } from '../../../rules/vin/makers.js';
import { kindInText, kindOfTypeWord } from './kindWords.js';

// Lists with no VINs often call these a truck, or give them no type.
const LIGHT_MODEL =
  /\b(?:f-? ?[12]50|(?:silverado|sierra)(?! ?[4-6]500)|ram [12]500|colorado|frontier|dakota|explorer|tahoe|ford (?:ranger|transit|escape|fusion)|tacoma|tundra|hilux|impala|taurus|crown vic(?:toria)?|camry|corolla|prius|civic)\b/i;
const HEAVY_MODEL = /\b(?:f-? ?[67]50|n[pqr]r)\b/i;

// A maker of one kind only suggests it. One that makes no cars, as a trailer's maker, rules a car out.
function clueInMake(make) {
  const spelling = compact(make);
  const kinds = new Set(
    MAKERS.filter(maker => spelling && compact(maker.make) === spelling).map(
      ({ kind }) => kind,
    ),
  );
  return {
    kind: kinds.size === 1 ? [...kinds][0] : null,
    isNoCar: kinds.size > 0 && !kinds.has('car'),
  };
}

// Gives a function from an entry to what it tells of its kind, each a kind or nothing:
//   typed  what its type word settles
//   own    what its VIN settles, or else its other cells where they agree
//   hint   what those cells lean to
export function kindReader() {
  const inText = memoizeIn(new Map(), kindInText);
  const inMake = memoizeIn(new Map(), clueInMake);
  const ofWord = memoizeIn(new Map(), kindOfTypeWord);

  function cluesIn({ given, inferred, captions }) {
    if (inferred.kind) {
      return [{ kind: inferred.kind, sure: true }];
    }
    return [
      ...[given.model, given.make, given.name, ...captions]
        .filter(Boolean)
        .map(text => inText(text.replace(/\d+/g, '0'))),
      LIGHT_MODEL.test(`${inferred.make} ${given.model}`)
        ? { kind: 'car', sure: true }
        : {},
      HEAVY_MODEL.test(given.model ?? '') ? { kind: 'heavy_duty' } : {},
      inMake(inferred.make),
    ];
  }

  return entry => {
    const { kind, sure, isOurs } = ofWord(entry.given.kind ?? '');
    // A truck may go by the machine that it carries.
    const isCarried =
      kind === 'equipment' && entry.inferred.kind === 'heavy_duty';
    if (isOurs || (sure && kind !== 'car' && !isCarried)) {
      return { typed: kind };
    }
    const clues = cluesIn(entry);
    const settled = clues.filter(clue => clue.sure).map(clue => clue.kind);
    const noCar = settled.find(each => each !== 'car');
    // A car's words are borrowed: a van may be a trailer, and a sedan a boat.
    const mayBeCar = !clues.some(clue => clue.isNoCar);
    if (sure && !noCar && mayBeCar) {
      return { typed: kind };
    }
    // A Ford Transit in a list of buses could be either.
    if (!sure && noCar && mayBeCar && settled.includes('car')) {
      return { own: null, hint: null };
    }
    return {
      own:
        new Set(settled).size === 1 && (noCar || mayBeCar) ? settled[0] : null,
      hint:
        noCar ??
        clues.find(clue => clue.kind && (mayBeCar || clue.kind !== 'car'))
          ?.kind ??
        null,
    };
  };
}
