import { foldText } from '../../rules/search.js';
import { WORDS } from '../locales/index.js';

// Beside the app's own words in each language. Where a file has two for one field, the earlier wins.
const HEADINGS = {
  name: 'asset name, vehicle name, unit name, unit number, unit no, unit id, unit, fleet number, fleet no, truck number, truck no, vehicle number, vehicle no, asset number, asset no, asset tag, asset, vehicle, truck, equipment, unidad, equipo, véhicule, équipement',
  kind: 'asset kind, asset type, vehicle type, type, category',
  vin: 'vin number, vin no, vin sn, vehicle identification number, chassis number, chassis no, niv',
  make: 'vehicle make, manufacturer, brand',
  model: 'vehicle model',
  year: 'model year, vehicle year, yr',
  batteryCode: 'battery barcode, battery upc, upc, ean, upc ean, gtin',
  batteryCount:
    'number of batteries, no of batteries, of batteries, battery qty, battery quantity, blocks',
  customerEmail: 'customer e-mail address, e-mail, e-mail address',
  notes: 'note, comments, comment, remarks',
  assetId: '',
  rawCode: '',
};

const KINDS = {
  car: 'auto, automobile, van, pickup, pickup truck, suv, sedan, light duty, coche',
  heavy_duty: 'heavy, heavy truck, hd, truck, lorry, semi, bus, coach, camion',
  marine: 'boat, vessel, yacht, barco',
  rv: 'recreational vehicle, motorhome, camper, caravan',
  equipment: 'machine, machinery, forklift, generator',
  ev: 'electric, electric vehicle, golf cart',
  ups: 'uninterruptible power supply',
  telecom: 'telecoms, telecommunications',
};

const plain = text => foldText(text).replace(/[^a-z0-9]/g, '');

function vocabularyOf(synonyms, ownWordsOf) {
  const entries = Object.entries(synonyms).flatMap(([key, others]) => {
    const own = Object.values(WORDS).map(words => ownWordsOf(words)[key]);
    const spellings = new Set([key, ...own, ...others.split(',')].map(plain));
    spellings.delete('');
    return [...spellings].map((spelling, rank) => [spelling, { key, rank }]);
  });
  return new Map(entries);
}

let headings;
let kinds;

// {key, rank}, whatever the case, accents and punctuation, or a remark such as "(optional)".
export function fieldOfHeading(heading) {
  headings ??= vocabularyOf(HEADINGS, words => words.csv.columns);
  return headings.get(plain(heading.split(/[([]/)[0]));
}

export function kindOfWord(word) {
  kinds ??= vocabularyOf(KINDS, words => words.battery.kinds);
  return kinds.get(plain(word))?.key;
}
