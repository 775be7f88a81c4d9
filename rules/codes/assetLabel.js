// Capitals, digits, colons and dashes fit a QR code's compact alphabet, which makes its squares larger.
const PREFIX = 'VOLTMARK:ASSET:';
const LABEL = new RegExp(
  `^${PREFIX}([0-9A-F]{8}(?:-[0-9A-F]{4}){3}-[0-9A-F]{12})$`,
  'i',
);

// Anyone can scan a label, so it holds nothing but the id. Printed labels outlive releases: never change this.
export const writeAssetLabel = assetId => PREFIX + assetId.toUpperCase();

// The asset's id, or null for any other code.
export const readAssetLabel = text =>
  LABEL.exec(text.trim())?.[1].toLowerCase() ?? null;
