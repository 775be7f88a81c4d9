import { MAKERS } from '../../../../rules/vin/makers.js';

// Suggestions only: any make or model can be typed.
const MAKES = {
  ev: 'Chevrolet, Club Car, E-Z-GO, Ford, Hyundai, Kia, Nissan, Volkswagen, Yamaha',
  marine:
    'Bayliner, Beneteau, Boston Whaler, Catalina, Grady-White, Jeanneau, Lund, MasterCraft, Sea Ray, Tracker, Yamaha',
  rv: 'Airstream, Coachmen, Forest River, Grand Design, Hymer, Jayco, Keystone, Newmar, Thor, Tiffin, Winnebago',
  equipment:
    'Bobcat, Caterpillar, Crown, Cummins, Generac, Genie, Hyster, JCB, JLG, John Deere, Komatsu, Kubota, Toyota',
  ups: 'APC, CyberPower, Eaton, Riello, Schneider Electric, Socomec, Tripp Lite, Vertiv',
  telecom: 'Alpha, Delta, Eltek, Ericsson, Huawei, Nokia, Vertiv',
};

const MODELS = new Map(
  Object.entries({
    bmw: '3 Series, 5 Series, X3, X5',
    chevrolet: 'Colorado, Equinox, Express, Malibu, Silverado, Tahoe',
    ford: 'E-Series, Escape, Explorer, F-150, F-250, F-350, Ranger, Transit',
    freightliner: '114SD, Cascadia, Columbia, M2 106',
    gmc: 'Canyon, Savana, Sierra, Yukon',
    honda: 'Accord, Civic, CR-V, Odyssey, Pilot',
    hyundai: 'Elantra, Kona, Santa Fe, Tucson',
    international: 'HX, LT, MV, ProStar',
    isuzu: 'FTR, NPR, NQR, NRR',
    jeep: 'Cherokee, Gladiator, Grand Cherokee, Wrangler',
    kenworth: 'T680, T800, T880, W900',
    kia: 'Sorento, Soul, Sportage, Telluride',
    mack: 'Anthem, Granite, Pinnacle',
    'mercedes-benz': 'Actros, C-Class, E-Class, Sprinter, Vito',
    nissan: 'Altima, Frontier, Leaf, NV200, Rogue',
    peterbilt: '379, 389, 567, 579',
    ram: '1500, 2500, 3500, ProMaster',
    renault: 'Clio, Kangoo, Master, Trafic',
    subaru: 'Crosstrek, Forester, Outback',
    tesla: 'Model 3, Model S, Model X, Model Y',
    toyota: 'Camry, Corolla, Hilux, Prius, RAV4, Tacoma, Tundra',
    volkswagen: 'Crafter, Golf, Jetta, Tiguan, Transporter',
    volvo: 'FH, VNL, VNR, XC60, XC90',
  }),
);

const YEARS_LISTED = 60;

const listed = names => names?.split(', ') ?? [];
const sorted = names => names.filter(Boolean).sort();

// Each gives what the organization already uses first, then the well-known ones.
export const SUGGESTIONS = {
  make: ({ kind }, assets) => [
    ...sorted(assets.filter(each => each.kind === kind).map(each => each.make)),
    ...sorted([
      ...MAKERS.filter(each => each.kind === kind).map(each => each.make),
      ...listed(MAKES[kind]),
    ]),
  ],
  model(values, assets) {
    const make = values.make.trim().toLowerCase();
    const ofMake = assets.filter(each => each.make?.toLowerCase() === make);
    return [
      ...sorted(ofMake.map(each => each.model)),
      ...listed(MODELS.get(make)),
    ];
  },
  year() {
    const nextYear = new Date().getFullYear() + 1;
    return Array.from({ length: YEARS_LISTED }, (_, age) =>
      String(nextYear - age),
    );
  },
};
