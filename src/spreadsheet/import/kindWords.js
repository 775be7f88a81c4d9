import { ASSET_KINDS } from '../../../rules/assetKinds.js';
import { compact, wordsOf } from '../../../rules/search.js';
import { WORDS } from '../../locales/index.js';

// Words that settle an asset's kind, wherever in a text they stand.
const SURE = {
  car: `car, automobile, van, minivan, pickup, pick up, suv, sedan, saloon, hatchback, coupe, crossover, station wagon,
    sport utility, light duty, light truck, light vehicle, grand caravan, taxi, coche, automovil, turismo, camioneta,
    furgoneta, voiture, berline, citadine, camionnette, fourgon, fourgonnette, utilitaire, vehicule leger`,
  heavy_duty: `heavy duty, medium duty, heavy truck, medium truck, box truck, dump truck, straight truck, fire truck,
    fire engine, garbage truck, refuse truck, tow truck, semi truck, truck tractor, road tractor, tractor unit, day cab,
    lorry, hgv, bus, trolleybus, motorcoach, camion, tractocamion, tracto, volquete, volqueta, autobus, omnibus,
    autocar, poids lourd, tracteur routier, freightliner, western star, peterbilt, kenworth, mack, scania, gillig`,
  marine: `boat, sailboat, workboat, watercraft, vessel, yacht, tugboat, ferry, barge, barco, lancha, embarcacion,
    velero, yate, bateau, voilier, navire`,
  rv: 'rv, recreational vehicle, motorhome, motor home, camper, camper van, travel trailer, autocaravana, camping car',
  equipment: `heavy equipment, machinery, forklift, fork lift, lift truck, scissor lift, boom lift, telehandler,
    generator, genset, compressor, excavator, backhoe, bulldozer, dozer, wheel loader, skid steer, grader, paver, mower,
    farm tractor, lawn tractor, light tower, pallet truck, reach truck, ice resurfacer, chipper, trencher, pelle,
    compacteur, grupo electrogeno, topadora, cargadora, autoelevador, torre de iluminacion, maquinaria, montacargas,
    carretilla elevadora, generador, excavadora, retroexcavadora, cargador frontal, minicargador, motoniveladora,
    compresor, chariot elevateur, groupe electrogene, pelleteuse, tractopelle, chargeuse, tondeuse, compresseur,
    komatsu, kubota, bobcat, john deere, jcb, jlg, hyster`,
  ev: 'electric vehicle, electric car, electric van, golf cart, golf car, carrito de golf, voiturette',
  ups: 'ups, uninterruptible, onduleur',
  telecom: 'telecom, telecommunications, cell site, cell tower, dc plant',
};

// Words that only lean one way: a truck may be a pickup. A tractor leans neither way.
const LIKELY = {
  car: `auto, passenger, wagon, crew cab, double cab, single cab, light, vl, vp, vul, lcv, ctte, furgon, liviano,
    half ton, 1/2 ton, 3/4 ton, leger, ligero, camion ligero, camion leger, utilitario, ute`,
  heavy_duty: `truck, heavy, hd, semi, sleeper, coach, minibus, tipper, tanker, dump, pl, porteur, mixer, international,
    benne, pesado, step van, cube van, box van, car hauler, car carrier, pumper, prime mover, hook lift, side loader,
    rear loader, skip loader`,
  marine: 'tug, ship, launch, pontoon, trawler, sail',
  rv: 'caravana, caravane',
  equipment: `trailer, semi trailer, dry van, reefer van, reefer, remolque, semirremolque, semiremolque, remorque,
    equipment, machine, plant, loader, lift, crane, roller, sweeper, pump, off road, maquina, grua, rodillo, equipement,
    engin, grue, nacelle`,
  ev: 'electric, ev, electrico, electrique, club car',
  telecom: 'rectifier',
};

const LONGEST_TEXT = 120;
const TRAILER = /trailer|remolque|remorque/i;
// As in "Car wash" or "Van Dyke".
const DESCRIBES_ANOTHER_WORD = /\b(?:car|van) [a-z]{3}/i;

const phrasesOf = lists =>
  new Map(
    Object.entries(lists).flatMap(([kind, list]) =>
      list.split(',').map(phrase => [wordsOf(phrase).join(' '), kind]),
    ),
  );

const buildVocabulary = () => ({
  own: new Map(
    ASSET_KINDS.flatMap(kind =>
      [kind, ...Object.values(WORDS).map(({ battery }) => battery.kinds[kind])]
        .map(compact)
        .map(spelling => [spelling, kind]),
    ),
  ),
  sure: phrasesOf(SURE),
  likely: phrasesOf(LIKELY),
});

let built;
const vocabulary = () => (built ??= buildVocabulary());

// The kinds of the longest phrases found, so that "camping car" is not a car.
function kindsIn(words, phrases) {
  for (let length = Math.min(3, words.length); length > 0; length -= 1) {
    const kinds = new Set();
    for (let start = 0; start + length <= words.length; start += 1) {
      const phrase = words.slice(start, start + length).join(' ');
      kinds.add(
        phrases.get(phrase) ??
          phrases.get(phrase.replace(/s$/, '')) ??
          phrases.get(phrase.replace(/es$/, '')),
      );
    }
    kinds.delete(undefined);
    if (kinds.size > 0) {
      return { kinds: [...kinds], length };
    }
  }
  return { kinds: [], length: 0 };
}

// {kind, sure} for free text, such as a model or a name. The kind is null when no word tells.
export function kindInText(text) {
  const words = wordsOf(text.slice(0, LONGEST_TEXT));
  const { kinds, length } = kindsIn(words, vocabulary().sure);
  const { kinds: likely, length: likelyLength } = kindsIn(
    words,
    vocabulary().likely,
  );
  // A box van is more than a van, and a camión ligero less than a camión.
  if (
    length > 0 &&
    likelyLength > length &&
    (kinds[0] === 'car') !== likely.includes('car')
  ) {
    return { kind: likely.at(-1), sure: false };
  }
  const [kind = likely.at(-1) ?? null] = kinds;
  // A pickup truck is a pickup, but a boat trailer is no boat.
  const isContradicted =
    length === 1 &&
    likely.some(
      other => other !== kind && !(kind === 'car' && other === 'heavy_duty'),
    );
  if (isContradicted && kind !== 'rv' && TRAILER.test(text)) {
    return { kind: 'equipment', sure: false };
  }
  return {
    kind,
    sure:
      kinds.length === 1 &&
      !isContradicted &&
      !(length === 1 && DESCRIBES_ANOTHER_WORD.test(text)),
  };
}

// The same for a cell of a type column, where the app's own names for the kinds count too.
export function kindOfTypeWord(word) {
  const kind = vocabulary().own.get(compact(word));
  return kind ? { kind, sure: true, isOurs: true } : kindInText(word);
}
