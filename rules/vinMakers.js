// World manufacturer identifiers: a VIN's first three characters.
// Those that several brands share, such as 1C4 and 5NM, are left out.
const LIGHT = {
  Acura: '19U 2HN 5J8 JH4',
  Audi: 'TRU WA1 WAU WUA',
  BMW: '4US 5UX 5YM WBA WBS WBX WBY',
  Buick: '1G4 2G4 5GA KL4 LRB',
  Cadillac: '1G6 1GY',
  Chevrolet: '1G1 1GA 1GB 1GC 1GN 2G1 2GC 2GN 3G1 3GC 3GN KL7 KL8',
  Citroën: 'VF7 VR7',
  Dodge: '1B3 1B7 1D7 2B3 2D4 3D7',
  Fiat: 'ZFA',
  Ford: '1FA 1FB 1FC 1FD 1FM 1FT 2FA 2FM 2FT 3FA 3FM 3FT NM0 WF0',
  GMC: '1GD 1GK 1GT 2GK 2GT 3GK 3GT',
  Honda: '19X 1HG 2HG 2HK 3CZ 5FN 5FP 5J6 7FA JHL JHM SHH',
  Hyundai: '5NP KM8 KMH TMA',
  Infiniti: 'JNK JNR',
  Jaguar: 'SAD SAJ',
  Jeep: '1J4 1J8',
  Kia: '5XX KNA KND U5Y',
  'Land Rover': 'SAL',
  Lexus: '2T2 58A JTH JTJ',
  Lincoln: '1LN 2LM 3LN 5LM',
  Mazda: '3MZ JM1 JM3 JMZ',
  'Mercedes-Benz': '4JG 55S W1K W1N W1V W1Y WD3 WDB WDC WDD WDF',
  Mini: 'WMW',
  Mitsubishi: 'JA3 JA4 JMB ML3',
  Nissan: '1N4 1N6 3N1 3N6 5N1 JN1 JN8 SJN',
  Opel: 'W0L W0V',
  Peugeot: 'VF3 VR3',
  Porsche: 'WP0 WP1',
  Ram: '3C6 3C7',
  Renault: 'VF1',
  Seat: 'VSS',
  Škoda: 'TMB',
  Subaru: '4S3 4S4 JF1 JF2',
  Suzuki: 'JS2 JS3 TSM',
  Toyota: '2T1 2T3 3TM 4T1 4T3 5TD 5TF 5YF JT2 JT3 JTD JTE JTM JTN SB1 VNK',
  Volkswagen: '1V2 1VW 3VV 3VW WV1 WV2 WVG WVW',
  Volvo: '7JR YV1 YV4',
};

const ELECTRIC = {
  Lucid: '50E',
  Rivian: '7FC 7PD',
  Tesla: '5YJ 7SA LRW XP7',
};

const HEAVY = {
  'Blue Bird': '1BA',
  DAF: 'XLR',
  Freightliner: '1FU 1FV 3AK 3AL 4UZ',
  Hino: '2AY 5PV JHH',
  International: '1HS 1HT 2HS 3HA 3HS',
  Isuzu: 'JAL',
  Iveco: 'WJM ZCF',
  Kenworth: '1NK 1XK 2NK 2XK 3WK',
  Mack: '1M1 1M2',
  MAN: 'WMA',
  MCI: '1M8',
  Peterbilt: '1NP 1XP 2NP 2XP',
  Scania: 'XLE YS2',
  Volvo: '4V4 4V5 YV2',
  'Western Star': '5KJ 5KK',
};

const ofKind = (kind, table) =>
  Object.entries(table).map(([make, prefixes]) => ({
    make,
    kind,
    prefixes: prefixes.split(' '),
  }));

export const MAKERS = [
  ...ofKind('car', LIGHT),
  ...ofKind('ev', ELECTRIC),
  ...ofKind('heavy_duty', HEAVY),
];
