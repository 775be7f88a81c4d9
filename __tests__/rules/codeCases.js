import { readFileSync } from 'node:fs';

// Some VINs and product codes are values that public test suites assert: ZXing, vin-validator, J1939-84,
// nhtsa-api-wrapper, vin-js, Apache Commons Validator, python-stdnum, biip, barkick and xbpf/gtin. The rest are invented.
export const CODE_CASES = JSON.parse(
  readFileSync(new URL('./codeCases.json', import.meta.url)),
);
