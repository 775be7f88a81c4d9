import { writeXlsx } from 'hucre/xlsx';
import { createTranslator, errorText } from '../../src/locales/index.js';
import { planImport } from '../../src/spreadsheet/planImport.js';

export const TRUCK_VIN = '1XPBD49X3LD900505';
export const OTHER_TRUCK_VIN = '3AKJHHDR0MS900404';
export const PICKUP_VIN = '1FTEW1EP9LF900202';

export const csv = (rows, separator = ',', ending = '\n') =>
  rows.map(cells => cells.join(separator) + ending).join('');

// Takes each sheet's rows, or all of its options, by its name.
export const workbook = sheets =>
  writeXlsx({
    sheets: Object.entries(sheets).map(([name, sheet]) => ({
      name,
      ...(Array.isArray(sheet) ? { rows: sheet } : sheet),
    })),
  });

export const plan = (file, fleet) =>
  planImport(Uint8Array.from(Buffer.from(file)), { thisYear: 2026, ...fleet });

export const fieldsIn = async (file, fleet) =>
  (await plan(file, fleet)).added.map(({ fields }) => fields);

export const valuesIn = async (field, file, fleet) =>
  (await fieldsIn(file, fleet)).map(fields => fields[field]);

export const refusalOf = file =>
  plan(file).then(
    () => null,
    error => errorText(createTranslator('en').t, error),
  );
