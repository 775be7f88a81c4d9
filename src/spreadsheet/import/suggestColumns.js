import { CELL_READERS, looksLikeVin } from './cellReaders.js';
import { DATE_OR_AMOUNT, sampleOf, shareOfVinYears } from './columnSample.js';
import { exactFieldsOf, fieldsOfHeading, SCORES } from './headings.js';
import { kindOfTypeWord } from './kindWords.js';
import {
  listsContacts,
  listsCustomers,
  listsPermits,
  namesAPermit,
} from './listSubject.js';
import { nameColumnOf } from './nameColumn.js';
import { splitYearMakeModel } from './yearMakeModel.js';

// What a column's contents can add to its heading's score.
const CONTENTS = 40;
const CERTAIN = 200;
const LAST_RESORT = 1;
const COMPANY =
  /\b(?:ll[cp]|inc|corp(?:oration)?|co(?:mpany)?|ltda?|limited|plc|gmbh|sarl|sas|srl|s\.?[al]|c\.?v)\.?$/i;
const COMPANY_HEADING = /^(?:company|empresa|soci[ée]t[ée])$/i;
const NOT_DAYS = /month|week|year|mile|km|hour|mes|mois|hora|heure/i;
const COORDINATES = /\d\.\d+[ ,]+-?\d+\.\d/;
const TENURE =
  /^(?:own(?:ed)?|leased?|rent(?:al|ed)|company|owner operator|propi[oa]|arrendad[oa]|propre|location)$/i;
const FULL_NAME = /^\D+[ ,]\D+$/;
const UNIT_CODE = /^(?=.*[a-z]).{1,12}$/i;

// The fields that a column's contents rule out, whatever its heading: "Service" may be a date,
// "Owner" may say "Leased", "Serie" may be a range of models, "Chassis" a maker, and "ID" a database's key.
function ruledOutBy(heading, { shareOf, repeats }) {
  const mostly = pattern => shareOf(value => pattern.test(value)) > 0.5;
  return [
    'assetId',
    (mostly(DATE_OR_AMOUNT) || mostly(COORDINATES)) && 'group',
    mostly(TENURE) && 'customerName',
    repeats && 'serial',
    shareOf(isModel) > 0.5 && 'vin',
    !exactFieldsOf(heading) &&
      shareOf(value => /\d/.test(value)) === 0 &&
      'plate',
    /^id$/i.test(heading) && !mostly(UNIT_CODE) && 'name',
  ].filter(Boolean);
}

const isTypeWord = value => !/\d/.test(value) && kindOfTypeWord(value).kind;
const isModel = value =>
  splitYearMakeModel(value).make && !/ #?\d\d?$/.test(value);

// {field: score} from a column's heading and contents together.
function scoresOf(
  heading,
  sample,
  { isOwnExport, isOfCustomers, isOfPermits, hasContacts },
) {
  const { values, variety, areDistinct, shareOf } = sample;
  const scores = { ...fieldsOfHeading(heading) };
  const readable = field =>
    shareOf(value => (CELL_READERS[field](value).value ?? null) !== null);
  const own = Object.keys(scores).find(field => scores[field] === SCORES.own);
  if (isOwnExport && own) {
    return { [own]: CERTAIN + CONTENTS };
  }
  if (values.length === 0) {
    return {};
  }

  const vins = shareOf(looksLikeVin);
  if (vins >= 0.5 || (vins > 0 && scores.vin)) {
    scores.vin = CERTAIN + (scores.vin ?? 0) / 10 + vins * variety * 10;
  } else if (vins > 0 && scores.serial) {
    scores.vin = scores.serial + 1;
  }
  const kinds = shareOf(value => kindOfTypeWord(value).kind);
  if (scores.kind > SCORES.keyWord || kinds >= (scores.kind ? 0.2 : 0.6)) {
    scores.kind = (scores.kind ?? 0) + kinds * CONTENTS;
  } else {
    delete scores.kind;
  }
  const isOwner = value =>
    COMPANY.test(value) ||
    (isOfCustomers &&
      own === 'name' &&
      FULL_NAME.test(value) &&
      !isTypeWord(value.replace(/taxi|cars/gi, '')));
  if (scores.name && shareOf(isOwner) >= 0.5) {
    scores.customerName = SCORES.keyWord;
    delete scores.name;
  } else if (scores.name && !own && shareOf(isTypeWord) >= 0.6) {
    // "Equipment" holds types here, and names the rows only if nothing else does.
    scores.name = LAST_RESORT;
  } else if (scores.name && !own && !areDistinct && shareOf(isModel) >= 0.6) {
    Object.assign(scores, { name: LAST_RESORT, model: SCORES.keyWord });
  } else if (scores.name) {
    scores.name += (2 * variety - 1) * CONTENTS;
  }
  // Two digits are a year only under a heading that plainly says so.
  const years = shareOf(
    value => /\d{3}/.test(value) && CELL_READERS.year(value).ok,
  );
  for (const field of ['year', 'batteryCount', 'customerEmail']) {
    const isVague = scores[field] <= SCORES.padded + 10;
    if (isVague && (field === 'year' ? years : readable(field)) < 0.5) {
      delete scores[field];
    }
  }
  // In Mexico, a vehicle's "modelo" is its year.
  if ((!heading || /^modelo$/i.test(heading)) && years > 0.9) {
    return { year: SCORES.keyWord };
  }
  // A department's name goes before its code.
  if (scores.group) {
    scores.group -= shareOf(value => /^[a-z]?[\d -]+$/i.test(value)) * CONTENTS;
  }
  // A few companies that nobody needs to call are the fleet's own branches, unless it has other groups.
  if (COMPANY_HEADING.test(heading) && !areDistinct && !hasContacts) {
    Object.assign(scores, {
      group: LAST_RESORT + 1,
      customerName: LAST_RESORT,
    });
  }
  if (scores.status) {
    scores.status += readable('status') * CONTENTS;
  }
  if (scores.plate && isOfPermits && namesAPermit(heading)) {
    scores.plate = LAST_RESORT;
  }
  if (NOT_DAYS.test(heading)) {
    delete scores.testIntervalDays;
  }
  ruledOutBy(heading, sample).forEach(field => delete scores[field]);
  return scores;
}

// Each column's likeliest field, or null. No field is given to two columns.
export function suggestColumns({ headings, rows }) {
  const samples = headings.map((heading, index) =>
    sampleOf(rows, index, heading),
  );
  const isOwnExport = headings.some(
    (heading, index) =>
      fieldsOfHeading(heading).assetId &&
      samples[index].shareOf(value => CELL_READERS.assetId(value).value) >= 0.5,
  );
  const list = {
    isOwnExport,
    isOfCustomers: listsCustomers(headings),
    isOfPermits: listsPermits(headings),
    hasContacts: listsContacts(headings),
  };
  const candidates = headings.flatMap((heading, index) =>
    Object.entries(scoresOf(heading, samples[index], list))
      .filter(([field]) => field in CELL_READERS)
      .map(([field, score]) => ({
        index,
        field,
        // A chassis's year goes before its body's.
        score:
          score +
          (field === 'year' ? shareOfVinYears(rows, index) * CONTENTS : 0),
      })),
  );
  candidates.sort(
    (first, second) => second.score - first.score || first.index - second.index,
  );

  const fields = headings.map(() => null);
  for (const { index, field } of candidates) {
    if (!fields[index] && !fields.includes(field)) {
      fields[index] = field;
    }
  }
  const nameAt = fields.includes('name')
    ? -1
    : nameColumnOf({ headings, rows }, fields, samples);
  return fields.map((field, index) => (index === nameAt ? 'name' : field));
}

// `picks` is {index: field or null}, as the user chose. A picked field leaves the column that it was suggested for.
export function withPicks(suggested, picks) {
  const picked = Object.values(picks);
  return suggested.map((field, index) => {
    const unpicked = picked.includes(field) ? null : field;
    return index in picks ? picks[index] : unpicked;
  });
}
