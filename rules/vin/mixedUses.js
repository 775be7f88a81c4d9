import { SEVERAL } from './patterns.js';

// Chassis that become vans, trucks, buses or motorhomes, and prefixes that cover both light and heavy vehicles.
export const MIXED_USES = {
  BYD: 'LC0 LGX LPE',
  Chevrolet: '1GB 1HA 2GB 3GB',
  Dodge: '1B6 2B6 3B6 3D6',
  Dongfeng: 'LGA LGD',
  Ford: '1F6 1FC 1FD 2FD 3FC 3FD 9BF',
  Foton: 'LVA LVB',
  Freightliner: '4UZ W2X WDP',
  GAZ: 'X96 XTH',
  GMC: '1GD 2GD 3GD 7GZ',
  Hyundai: 'KMC KMF KMJ',
  Isuzu: 'JAA',
  Iveco: 'ZCFC',
  JAC: 'LJ1',
  JMC: 'LEF LET',
  'Mercedes-Benz': 'W1X WDA',
  Ram: '3C7.R',
  Tata: 'MAT',
  Toyota: 'JT5 JTG',
  Workhorse: '5B4',
  [SEVERAL]: '3C7',
};
