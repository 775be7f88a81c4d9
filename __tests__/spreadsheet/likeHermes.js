// Writes a workbook, reads it back and prints its asset's name, without the web globals that Hermes lacks.
// Node's builds of these two need its TextDecoder as they load. The phone's builds don't.
import '@exodus/bytes/encoding-lite.js';
import '@exodus/bytes/utf8.js';

for (const name of [
  'CompressionStream',
  'DecompressionStream',
  'ReadableStream',
  'SharedArrayBuffer',
  'TextDecoder',
  'TransformStream',
  'WritableStream',
  'crypto',
  'structuredClone',
]) {
  delete globalThis[name];
}

const { writeTable } =
  await import('../../src/spreadsheet/export/writeTable.js');
const { planImport } = await import('../../src/spreadsheet/planImport.js');
const { createMemoryFile } = await import('../../test/memoryFile.js');

const { pieces } = await writeTable(
  {
    name: 'Assets',
    sheetName: 'Assets',
    format: 'xlsx',
    columns: { name: name => name },
    fill: add => add(['Kühlwagen 🔋']),
  },
  { files: { create: createMemoryFile }, t: () => 'Name' },
);
const { added } = await planImport(
  Uint8Array.from(pieces.flatMap(piece => [...piece])),
);
process.stdout.write(added[0].fields.name);
