const BYTECODE_LIMIT_MB = 6;
const NOT_FOR_PHONES =
  /^(dev|test|__tests__|bench|server|node_modules[/\\]react-native-web)[/\\]/;

export function findBundleFaults({ files, byteCount }) {
  const faults = files
    .filter(file => NOT_FOR_PHONES.test(file))
    .map(file => `${file} must not ship`);
  if (byteCount >= BYTECODE_LIMIT_MB * 1e6) {
    faults.push(`the bytecode must stay under ${BYTECODE_LIMIT_MB} MB`);
  }
  return faults;
}
