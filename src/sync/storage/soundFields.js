export const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isText = value => typeof value === 'string';

export const isListOf = isItem => value =>
  Array.isArray(value) && value.every(isItem);

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

// Reads a stored object that the app can do without, so that damage to it never stands between
// someone and their tests. A field that fails its check in `checks` is left out.
export async function readSoundFields({ disk, device }, key, checks = {}) {
  const [text] = await disk.readTexts([key]);
  const stored = parsed(text ?? '{}');
  const fields = isObject(stored) ? Object.entries(stored) : [];
  const sound = fields.filter(([name, value]) => checks[name]?.(value) ?? true);
  if (!isObject(stored) || sound.length < fields.length) {
    device.crashes.record('stored_value_damaged', new Error('Damaged value'));
  }
  return Object.fromEntries(sound);
}
