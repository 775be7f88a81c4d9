import { accepted, refused } from '../../../rules/support/checkResult.js';
import { ASSET_FIELDS, GROUP_FIELDS } from '../../../rules/records/checks.js';
import { checkId } from '../../../rules/records/valueChecks.js';
import { foldText } from '../../../rules/search.js';
import { normalized } from '../../../rules/support/text.js';
import { readVin } from '../../../rules/vin.js';
import { splitLabels } from '../textCells.js';

const PLACEHOLDER =
  /^[([]?(?:[-–—?.*_]+|0000-00-00|#?n[/.]?[ad]\.?|n\/[cr]|s\/[a-z]+|#(?:ref!|value!|name\?|div\/0!)|null|nan|nil|none|unknown|unk|tb[acd]|pending|exempt|redacted|confidential|unassigned|unregistered|on order|applied for|temp(?:orary)?|en tr[aá]mite|en cours|not (?:available|applicable|assigned|registered|required)|(?:no|sin|sans) (?:vin|plates?|tag|serial|placas?|patente|matr[ií]cula|serie|datos?|aplica|tiene|plaque|objet)|desconocido|pendiente|ninguno|inconnue?|aucune?|n[ée]ant)[)\]]?$/i;
const NO_NUMBER =
  /^(?:0+|[x0 -]{3,}|s\.?[np]\.?|n[./]?i\.?|(?:no[nt]?|sin|sans|pas|por|to|en|à|see|awaiting) \D+)$/i;
const NUMBER_FIELDS = ['plate', 'vin', 'serial'];
const FORMATTED_NUMBER = /^(\d{1,3}(?:[\s,.'’]\d{3})+|\d+)(?:[.,]0{1,2})?$/;
const SCIENTIFIC = /^\d(?:[.,]|(?=e))(\d*)e\+?(\d+)$/i;
const ROUNDED = /^\d(?:[.,]\d+)?e\+\d+$/i;
const SHORTENED_UPC = /^\d{10,11}$/;
const YEAR_OF_DATE =
  /^(?:(\d{4})[-/.]\d\d?[-/.]\d\d?|(?:\d\d?[-/.]){1,2}(\d{4}))(?:[ T].*)?$/;
const SHORT_YEAR = /^['’]?(\d\d)$/;
const DAYS = /\s*(?:d|days?|dias?|j|jours?)$/;
const NEVER = /^(?:never|nunca|jamais)$/;
const YES = /^(?:y|yes|true|1|x|si|oui|vrai|verdadero)$/;
const NO = /^(?:n|no|false|0|non|faux|falso)$/;
const GONE =
  /\b(?:sold|inactive|not active|retired|disposed|scrapped|archived|decommissioned|deactivated|withdrawn|written off|totaled|auctioned|vendid[oa]|inactiv[oa]|baja|retirad[oa]|archivad[oa]|vendue?|retiree?|inactif|reformee?|archivee?|cedee?)\b/;
const NOT_YET = /\b(?:to be|not sold|pending|awaiting|pendiente|por|para)\b/;
const IN_USE =
  /^(?:active|in service|in use|activ[oa]|actif|en servic(?:e|io))$/;

// What people write where they have no value.
export const isPlaceholder = (text, field) =>
  PLACEHOLDER.test(text) ||
  (NUMBER_FIELDS.includes(field) && NO_NUMBER.test(text));

// 2,021 and 2021.00 and 2.021E+03 all mean 2021.
// An exponent that hides digits, as in 6.14E+11, stays for the field's rule to refuse.
function plainDigits(given) {
  const text = normalized(given, 'NFKC');
  const [, decimals, exponent] = SCIENTIFIC.exec(text) ?? [];
  if (decimals?.length >= Number(exponent)) {
    return String(Number(text.replace(',', '.')));
  }
  return FORMATTED_NUMBER.exec(text)?.[1].replace(/\D/g, '') ?? text;
}

const withAllDigits = check => text => {
  const whole = ROUNDED.test(text) ? plainDigits(text) : text;
  const hasLostDigits =
    ROUNDED.test(whole) ||
    (whole !== text && !Number.isSafeInteger(Number(whole)));
  return hasLostDigits ? refused('import_rounded') : check(whole);
};

function readBatteryCode(given) {
  const text = plainDigits(given);
  const restored =
    SHORTENED_UPC.test(text) &&
    ASSET_FIELDS.batteryCode(text.padStart(12, '0'));
  return restored.ok
    ? { ...restored, zeroRestored: true }
    : ASSET_FIELDS.batteryCode(text);
}

// A remark may stand beside the VIN, as other fields do on a label.
function readVinCell(text) {
  const typed = ASSET_FIELDS.vin(text);
  const amidWords = !typed.ok && /\s/.test(text) && readVin(text, 'qr');
  return amidWords.ok ? accepted(amidWords.vin) : typed;
}

function readYear(text) {
  const [, short] = SHORT_YEAR.exec(text) ?? [];
  if (short) {
    return ASSET_FIELDS.year(`${short < 50 ? 20 : 19}${short}`);
  }
  const [, first, last] = YEAR_OF_DATE.exec(text) ?? [];
  return ASSET_FIELDS.year(first ?? last ?? plainDigits(text));
}

function readInterval(given) {
  const text = foldText(given);
  return ASSET_FIELDS.testIntervalDays(
    NEVER.test(text) ? 0 : plainDigits(text.replace(DAYS, '')),
  );
}

// True to archive and false to bring back. A status such as "In the shop" says neither.
const statusReader = yesMeansGone => given => {
  const text = foldText(given);
  if (YES.test(text) || NO.test(text)) {
    return accepted(YES.test(text) === yesMeansGone);
  }
  const isGone =
    (GONE.test(text) && !NOT_YET.test(text)) ||
    (yesMeansGone && YEAR_OF_DATE.test(given));
  return accepted(isGone || (IN_USE.test(text) ? false : null));
};

// What a column can be. Each takes a cell's text, and gives {ok, value} or {ok: false, reason}.
export const CELL_READERS = {
  name: ASSET_FIELDS.name,
  vin: withAllDigits(readVinCell),
  group: GROUP_FIELDS.name,
  kind: accepted,
  plate: withAllDigits(ASSET_FIELDS.plate),
  serial: withAllDigits(ASSET_FIELDS.serial),
  make: ASSET_FIELDS.make,
  model: ASSET_FIELDS.model,
  year: readYear,
  batteryCount: text => ASSET_FIELDS.batteryCount(plainDigits(text)),
  batteryCode: readBatteryCode,
  batteryLabels: text => ASSET_FIELDS.batteryLabels(splitLabels(text)),
  customerName: ASSET_FIELDS.customerName,
  customerPhone: withAllDigits(ASSET_FIELDS.customerPhone),
  customerEmail: ASSET_FIELDS.customerEmail,
  testIntervalDays: readInterval,
  status: statusReader(false),
  archived: statusReader(true),
  notes: ASSET_FIELDS.notes,
  assetId: text => accepted(checkId(text).value ?? null),
};

export const COLUMN_FIELDS = Object.keys(CELL_READERS);
// One of these can name an asset, and one of those shows that a row is about one.
export const NAMING_FIELDS = ['name', 'plate', 'vin', 'serial'];
export const DESCRIBING_FIELDS = [
  'assetId',
  'vin',
  'plate',
  'serial',
  'kind',
  'make',
  'model',
  'year',
  'batteryCount',
  'batteryCode',
];

// Stricter than a VIN column's reader, since a long number or a few words can have 17 characters too.
export function looksLikeVin(text) {
  const [vin] = /\b(?!\d{17})[a-z\d]{13}\d{4}\b/i.exec(text) ?? [];
  return Boolean(vin) && text.length < 40 && readVin(vin).ok;
}
