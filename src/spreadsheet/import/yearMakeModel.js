import { compact } from '../../../rules/search.js';
import { MAKERS } from '../../../rules/vin/makers.js';

const LEADING_YEAR = /^((?:19|20)\d\d)[\s/,-]+(?=\D)/;
const SEPARATORS = /^[\s/,-]+/;
const FIRST_WORDS = [/^[^\s/,]+ [^\s/,]+/, /^[^\s/,]+/];
// Makers whose names more often begin something else, as in "Utility trailer".
const ORDINARY_WORD =
  /^(?:astra|autocar|capacity|east|genesis|indian|interstate|magnum|man|polar|roadmaster|smart|utility|western|zero)$/;
const SMALL_MACHINE = /^mini (?!cooper|countryman|clubman|one)/i;
const OTHER_SPELLINGS = {
  cat: 'Caterpillar',
  chev: 'Chevrolet',
  chevy: 'Chevrolet',
  mercedes: 'Mercedes-Benz',
  vauxhall: 'Vauxhall',
  vw: 'Volkswagen',
};

let built;
const makes = () =>
  (built ??= new Map([
    ...MAKERS.map(({ make }) => [compact(make), make]).filter(
      ([spelling]) => !ORDINARY_WORD.test(spelling),
    ),
    ...Object.entries(OTHER_SPELLINGS),
  ]));

// "2019 Ford F-150" as {year, make, model}, each where the text has it.
export function splitYearMakeModel(text) {
  const [start = '', digits] = LEADING_YEAR.exec(text) ?? [];
  const year = digits && Number(digits);
  const rest = text.slice(start.length);
  const maker = FIRST_WORDS.map(words => words.exec(rest)?.[0]).find(
    words => makes().get(compact(words)) && !SMALL_MACHINE.test(rest),
  );
  const model = rest.slice(maker?.length).replace(SEPARATORS, '');
  return { year, make: maker && makes().get(compact(maker)), model };
}
