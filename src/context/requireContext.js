export function requireContext(value, hookName) {
  if (!value) {
    throw new Error(`${hookName} was called outside its provider`);
  }
  return value;
}
