const ERROR_NAME = /^[A-Za-z]{0,30}Error$/;
const FIXED_CODE = /^([a-z_]{1,40}|[A-Z_]{1,40})$/;
const BUNDLE_FRAME =
  /^\s+at ([\w$.?<>]+) \((?:.*[ /])?((?:index\.android\.bundle|main\.jsbundle):\d+:\d+)\)$/;

// A message can quote a name, a note or an address, so none of it is kept. The
// new error holds only fixed codes and the frames that point into our bundle.
export function scrubError(code, error) {
  const labels = [
    onlyIf(FIXED_CODE, code),
    onlyIf(ERROR_NAME, error?.name),
    onlyIf(FIXED_CODE, error?.code),
    onlyIf(FIXED_CODE, error?.cause?.code),
  ];
  const scrubbed = new Error(labels.filter(Boolean).join(' '));
  scrubbed.stack = [String(scrubbed), ...bundleFrames(error)].join('\n');
  return scrubbed;
}

function onlyIf(pattern, text) {
  return typeof text === 'string' && pattern.test(text) ? text : null;
}

// `String()` throws on some values, and React Native reports the original when a handler throws.
const linesOf = text => (typeof text === 'string' ? text : '').split('\n');

function bundleFrames(error) {
  // A stack starts with the message, whose own lines could pass for frames.
  const messageLines = linesOf(error?.message).length;
  return linesOf(error?.stack)
    .slice(messageLines)
    .map(line => BUNDLE_FRAME.exec(line))
    .filter(Boolean)
    .map(([, name, place]) => `    at ${name} (${place})`);
}
