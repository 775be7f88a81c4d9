import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm';
import wasmUrl from 'zxing-wasm/full/zxing_full.wasm?url';

// Without this the library fetches its WebAssembly from a CDN.
prepareZXingModule({
  overrides: { locateFile: () => wasmUrl },
  fireImmediately: true,
});

export const SYMBOLOGIES = {
  'code-39': { format: 'Code39', name: 'Code 39', linear: true },
  'code-128': { format: 'Code128', name: 'Code 128', linear: true },
  qr: { format: 'QRCode', name: 'QR' },
  'data-matrix': { format: 'DataMatrix', name: 'Data Matrix' },
  'pdf-417': { format: 'PDF417', name: 'PDF417' },
  'upc-a': { format: 'UPCA', name: 'UPC-A', linear: true },
  'ean-13': { format: 'EAN13', name: 'EAN-13', linear: true },
  'upc-e': { format: 'UPCE', name: 'UPC-E', linear: true },
};

export const SYMBOLOGIES_OF_KIND = {
  tester: ['qr'],
  vin: ['code-39', 'code-128', 'qr', 'data-matrix', 'pdf-417'],
  battery: ['upc-a', 'ean-13', 'upc-e'],
  serial: ['code-39', 'code-128', 'qr', 'data-matrix'],
};

export async function readCodes(pixels, kind) {
  const wanted = SYMBOLOGIES_OF_KIND[kind];
  const formats = wanted.map(symbology => SYMBOLOGIES[symbology].format);
  const results = await readBarcodes(pixels, { formats, textMode: 'Plain' });
  return results.map(({ text, format }) => ({
    text,
    symbology: wanted[formats.findIndex(each => format.startsWith(each))],
  }));
}

// Rejects with the encoder's reason when the symbology cannot hold the text.
export async function barcodeImage({ text, symbology }) {
  const { image, error } = await writeBarcode(text, {
    format: SYMBOLOGIES[symbology].format,
    scale: 8,
    addQuietZones: false,
  });
  if (!image) {
    throw new Error(error);
  }
  return createImageBitmap(image);
}
