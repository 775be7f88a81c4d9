import { useTranslation } from 'react-i18next';
import { readTesterCode } from '../../../rules/testerCode.js';
import { rejectionText } from '../../present/rejection.js';
import { usePassingStatus } from './usePassingStatus.js';

// Gives <Scanner> its `onCodes` and `status`. `onRead({rawCode, reading})` fires for every frame with a valid code.
export function useTesterScan(onRead) {
  const { t } = useTranslation();
  const [status, showStatus] = usePassingStatus();

  // A photo is reported only once, so its rejection is `lasting`. Its `source` is passed on to `onRead`.
  function onCodes(codes, { lasting, source } = {}) {
    const results = codes.map(({ text }) => readTesterCode(text));
    const valid = results.find(result => result.ok);
    if (valid) {
      showStatus(null);
      onRead(valid, source);
    } else if (results.length) {
      const rejection = results.find(each => each.checksumValid) ?? results[0];
      showStatus({ tone: 'bad', lasting, ...rejectionText(t, rejection) });
    }
  }

  return { onCodes, status, showStatus };
}
