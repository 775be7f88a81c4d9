import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// Constants, because a new array sets the camera up again.
const FORMATS = {
  tester: ['qr-code'],
  vin: ['code-39', 'code-128', 'qr-code', 'data-matrix', 'pdf-417'],
  battery: ['ean-13', 'upc-a', 'upc-e'],
  serial: ['code-39', 'code-128', 'qr-code', 'data-matrix'],
};

export function useCodeOutput(kind, onScanned) {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS[kind],
    // The thin bars of a long label blur together at the preview's size. Our patch holds 'full' to 2 MP.
    outputResolution: FORMATS[kind].includes('code-39') ? 'full' : 'preview',
    onBarcodeScanned: barcodes =>
      onScanned(
        barcodes.map(({ format, rawValue }) => ({
          text: rawValue,
          symbology: format === 'qr-code' ? 'qr' : format,
        })),
      ),
    // One frame failed, and the next is on its way.
    onError() {},
  });
}
