import { buildAsset } from '../../test/records.js';
import { fieldsIn, PICKUP_VIN, plan, TRUCK_VIN, valuesIn } from './lists.js';

test.each([
  ['Year/Make/Model', '2008 John Deere 310J', [2008, 'John Deere', '310J']],
  ['Year/Make/Model', '2016 Exmark Lazer', [2016, null, 'Exmark Lazer']],
  ['Make & Model', 'Chevy 2500', [null, 'Chevrolet', '2500']],
  ['Description', '2011 Ford F-250 w/ plow', [2011, 'Ford', null]],
  ['Year & Make', '2015 Ford', [2015, 'Ford', null]],
  ['Model', '2008 Allure', [null, null, '2008 Allure']],
  ['Model', 'Mini excavator', [null, null, 'Mini excavator']],
])(
  '“%s” of “%s” gives its year, make and model',
  async (heading, cell, parts) => {
    const [{ year, make, model }] = await fieldsIn(
      `Unit,${heading}\nT1,${cell}`,
    );
    expect([year, make, model]).toEqual(parts);
  },
);

// Each list is written on one line, with " | " between its rows.
const file = rows => rows.replaceAll(' | ', '\n');

test.each([
  [
    'a code names a row before its type does',
    'Interna,Equipo,PPU | RE-1,Retroexcavadora,Z1 | CA-2,Camión,Z2 | CA-3,Camión,Z3 | ,Camioneta,Z4',
    ['RE-1', 'CA-2', 'CA-3', 'Z4'],
  ],
  [
    'a number to the right of the VIN is a name',
    `VIN,County Equip. No | ${TRUCK_VIN},0412`,
    ['0412'],
  ],
  [
    'a repeated model is no name',
    'Reg Mark,Vehicle | Z1,Toyota Corolla | Z2,Toyota Corolla',
    ['Z1', 'Z2'],
  ],
  [
    'a permit with no vehicle is no asset',
    'Licencia,Nombre,Placa | L-1,Taxis del Puerto,Z1 | L-2,Norte 2000, | L-3,Grupo Faro,Z3',
    ['Z1', 'Z3'],
  ],
  [
    'a “License” alone is a plate, and shows no register',
    'Name,License | Big Red,Z1',
    ['Big Red'],
  ],
  [
    'a machine with no number is named by what it is',
    'Description,Year,Make,Plate | Loader,2010,Volvo,S/O | Tondeuse,,Kubota,non immatriculé',
    ['2010 Volvo Loader', 'Kubota Tondeuse'],
  ],
  [
    'any cell tells apart rows that a type names',
    'Name,Load,Plate | Van,900, | Van,950, | Van,950,',
    ['Van', 'Van'],
  ],
  [
    'a department’s total is no asset',
    'Unit,Class,Make | 11,210,Mack | Total for Dept 210,1,',
    ['11'],
  ],
  [
    'a form’s example and signature are no assets',
    `Unit,VIN,Driver | Example,${PICKUP_VIN}, | 41,${TRUCK_VIN}, | Signature:,,Date:`,
    ['41'],
  ],
  [
    'nor are its numbered, empty lines',
    'Unit,Make | 1,Ford | 2, | 3,Mack | 4, | 5, | ,Total',
    ['1', '2', '3'],
  ],
  [
    'a type with no plate is still an asset',
    'Name,Load,Reg | Luton Van,900,Z1 | Luton Van,950,',
    ['Luton Van', 'Luton Van'],
  ],
  [
    'also under an unknown heading',
    'Libellé,PTAC,Plaque | Fourgon,3500,Z1 | Fourgon,3000,',
    ['Z1', 'Fourgon'],
  ],
  [
    'a licence beside a plate is a permit',
    'License Number,Name,DMV Plate | 501,"QUAY,CABS",Z1 | 502,"ELM,CABS",',
    ['Z1'],
  ],
  [
    'a filler is no plate',
    'Plate,Make,Model | XXXX-00,Honda,EU70 | 0,Manitou,MT',
    ['Honda EU70', 'Manitou MT'],
  ],
  [
    'a holder with no vehicle is no asset',
    `Actif,Nom,Plaque,NIV | Oui,Quai,Z1,${PICKUP_VIN} | Non,Nord 2000,, | Oui,Shop generator,,`,
    ['Quai', 'Shop generator'],
  ],
  [
    'numbers with gaps are names',
    ',Ours,Make,Model | ,51,Ford, | ,52,Ford, | ,N7,Genie, | ,,Toro,Z | ,,Case,580',
    ['51', '52', 'N7', 'Toro Z', 'Case 580'],
  ],
  [
    'a row that lacks only its plate is an asset',
    'Nom,Places,Plaque | Frigo,2,Z1 | Frigo,3,',
    ['Frigo', 'Frigo'],
  ],
  [
    'a report’s page and section lines are no assets',
    'Equip,Fuel,Make | Department,200 - Parks, | 201,,Toro | Listing,Page: 2, | 1,units, | ** End of report **,,',
    ['201'],
  ],
])('%s', async (_, rows, names) => {
  expect(await valuesIn('name', file(rows))).toEqual(names);
});

test.each([
  [
    'a boat’s trailer is no boat',
    'Unit,Type | 1,"TRAILER, BOAT"',
    ['equipment'],
  ],
  [
    'a truck is not the machine that it carries',
    `Unit,Type,VIN | 1,Compressor,${TRUCK_VIN}`,
    ['heavy_duty'],
  ],
  [
    'small trucks are not heavy',
    'Unit,Type | 1,1/2 Ton Truck | 2,Pallet truck',
    ['car', 'equipment'],
  ],
  [
    'a tractor of an unknown maker gets no suggestion',
    'Unit,Type,Make | 1,Tractor,Trackless',
    [null],
  ],
  [
    'one row’s VIN does not overrule another’s model',
    `Unit,Type,Model,VIN | 1,Truck,,${PICKUP_VIN} | 2,Truck,F-750,`,
    ['car', 'heavy_duty'],
  ],
  [
    'a car’s model from a maker of machines is no car',
    'Unit,Make,Model | 1,Ford,Ranger | 2,Polaris,Ranger',
    ['car', null],
  ],
  [
    'a van in a list of buses gets no suggestion',
    'Bus No,Make,Model | V1,Ford,Transit',
    [null],
  ],
])('%s', async (_, rows, kinds) => {
  expect(await valuesIn('kind', file(rows))).toEqual(kinds);
});

test('of two years, the one that the VINs agree with is taken', async () => {
  const list = file(`Tank Year,Cab Year,VIN | 2013,2020,${TRUCK_VIN}`);
  expect(await valuesIn('year', list)).toEqual([2020]);
});

test('a fleet’s own companies are its groups', async () => {
  const list = file('Unit,Company | T1,North | T2,North');
  expect(await valuesIn('group', list)).toEqual(['North', 'North']);
});

test('a chassis’s maker is no serial', async () => {
  const list = file('Apparatus,Chassis | Tanker 42,Kenworth T800');
  expect(await valuesIn('serial', list)).toEqual([null]);
});

test('a ditto mark repeats the cell above', async () => {
  const list = file('Unit,Make | T1,Ford | T2,"""" | T3,idem');
  expect(await valuesIn('make', list)).toEqual(['Ford', 'Ford', 'Ford']);
});

test('an empty column stays empty under repeated headings, and a plate beats a tag', async () => {
  const headings = 'Unit,Tag,Dept/Div,Placa';
  const list = file(`${headings} | ,T-1,Roads,Z1 | ${headings} | ,T-2,Parks,`);
  expect(await fieldsIn(list)).toMatchObject([
    { name: 'T-1', group: 'Roads', plate: 'Z1' },
    { name: 'T-2', group: 'Parks', plate: null },
  ]);
});

test('machines with no numbers are found again by a second import', async () => {
  const list = file('Type,Make,Hours | Mower,Toro,10 | Mower,Toro,20');
  const assets = (await fieldsIn(list)).map(fields => buildAsset(fields));
  const { added, unchanged } = await plan(list, { assets });
  expect([added.length, unchanged.length]).toEqual([0, 2]);
});
