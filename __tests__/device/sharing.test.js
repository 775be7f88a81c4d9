import {
  native,
  nativeError,
  onAndroid,
  refusal,
} from './support/nativeModules.js';
import { Linking } from 'react-native';
import { printer } from '../../src/device/printer.js';
import { sharing } from '../../src/device/sharing.js';

const { RNCClipboard, RNPrint, RNShare } = native;
const FILE = {
  name: 'Grúa no. 3 50%.pdf',
  mimeType: 'application/pdf',
  path: '/c/Grúa no. 3 50%.pdf',
};
const FILE_URL = 'file:///c/Gr%C3%BAa%20no.%203%2050%25.pdf';
const ATTACHED = {
  type: FILE.mimeType,
  ...(onAndroid ? { url: FILE_URL } : { urls: [FILE_URL] }),
};
const onCopied = jest.fn();
const sent = method => method.mock.lastCall[0];

afterEach(() => onCopied.mockClear());

beforeEach(() =>
  RNShare.open.mockResolvedValue({ success: true, message: 'OK' }),
);

describe('the share sheet', () => {
  test('gets the file by an encoded address', async () => {
    expect(await sharing.shareFile(FILE)).toBeUndefined();
    expect(sent(RNShare.open)).toMatchObject(ATTACHED);
  });

  test('gets text', async () => {
    await sharing.shareText('Join with ABCD2345');
    expect(sent(RNShare.open).message).toBe('Join with ABCD2345');
  });

  test('can be cancelled', async () => {
    RNShare.open.mockResolvedValue({
      success: false,
      message: onAndroid ? 'CANCELED' : '',
    });
    await expect(sharing.shareFile(FILE)).resolves.toBeUndefined();
  });

  test('reports a failure', async () => {
    RNShare.open.mockRejectedValue(
      nativeError('EUNSPECIFIED', 'not_available'),
    );
    await expect(sharing.shareFile(FILE)).rejects.toMatchObject(
      refusal('share_failed'),
    );
  });
});

describe('the mail composer', () => {
  const MAIL = {
    file: FILE,
    to: 'desk@example.com',
    subject: 'Report',
    body: 'Good',
  };
  const FILLED = {
    ...ATTACHED,
    email: MAIL.to,
    subject: 'Report',
    message: 'Good',
  };
  const NO_ACCOUNT = nativeError(
    'com.rnshare',
    'Mail services are not available.',
  );

  test('fails when no composer and no share sheet opens', async () => {
    RNShare.shareSingle.mockRejectedValue(NO_ACCOUNT);
    RNShare.open.mockRejectedValue(nativeError('EUNSPECIFIED'));
    await expect(sharing.composeMail(MAIL, onCopied)).rejects.toMatchObject(
      refusal('mail_failed'),
    );
  });

  if (onAndroid) {
    test('is whichever app the user chooses, filled in', async () => {
      await sharing.composeMail(MAIL, onCopied);
      expect(sent(RNShare.open)).toMatchObject(FILLED);
      expect(RNShare.shareSingle).not.toHaveBeenCalled();
      expect(RNCClipboard.setString).not.toHaveBeenCalled();
    });
    return;
  }

  beforeEach(() => RNShare.shareSingle.mockResolvedValue([true, '']));

  test('opens filled in, with the attachment under its readable name', async () => {
    await sharing.composeMail(MAIL, onCopied);
    expect(sent(RNShare.shareSingle)).toMatchObject({
      ...FILLED,
      social: 'email',
      filename: 'Grúa no. 3 50%',
    });
    expect(RNShare.open).not.toHaveBeenCalled();
    expect(RNCClipboard.setString).not.toHaveBeenCalled();
  });

  test('always gets a message, and no recipient when there is none', async () => {
    await sharing.composeMail({ file: FILE, to: null, subject: 'Report' });
    expect(sent(RNShare.shareSingle).message).toBe('');
    expect(sent(RNShare.shareSingle)).not.toHaveProperty('email');
  });

  test('with no Mail account, copies the address and says so before the share sheet opens', async () => {
    RNShare.shareSingle.mockRejectedValue(NO_ACCOUNT);
    await sharing.composeMail(MAIL, onCopied);
    expect(RNCClipboard.setString).toHaveBeenCalledWith(MAIL.to);
    expect(onCopied.mock.calls).toEqual([[MAIL.to]]);
    expect(onCopied.mock.invocationCallOrder[0]).toBeLessThan(
      RNShare.open.mock.invocationCallOrder[0],
    );
    expect(sent(RNShare.open)).toMatchObject(FILLED);
  });

  test('leaves the clipboard alone when there is no address', async () => {
    RNShare.shareSingle.mockRejectedValue(NO_ACCOUNT);
    await sharing.composeMail({ ...MAIL, to: null }, onCopied);
    expect(RNCClipboard.setString).not.toHaveBeenCalled();
    expect(onCopied).not.toHaveBeenCalled();
  });

  test('fails when the attachment cannot be read', async () => {
    RNShare.shareSingle.mockRejectedValue(nativeError('no data'));
    await expect(sharing.composeMail(MAIL)).rejects.toMatchObject(
      refusal('mail_failed'),
    );
  });
});

describe('the print dialog', () => {
  test('gets a bare path', async () => {
    RNPrint.print.mockResolvedValue(FILE.name);
    expect(await printer.print(FILE)).toBeUndefined();
    expect(sent(RNPrint.print)).toEqual({
      filePath: FILE.path,
      jobName: FILE.name,
    });
  });

  test('can be cancelled', async () => {
    RNPrint.print.mockResolvedValue(onAndroid ? FILE.name : undefined);
    await expect(printer.print(FILE)).resolves.toBeUndefined();
  });

  test('reports a failure', async () => {
    RNPrint.print.mockRejectedValue(
      onAndroid
        ? nativeError('RNPrint', 'File not found')
        : nativeError('EUNSPECIFIED', 'Unable to print this filePath'),
    );
    await expect(printer.print(FILE)).rejects.toMatchObject(
      refusal('print_failed'),
    );
  });
});

describe('a text message', () => {
  const opened = () => Linking.openURL.mock.lastCall[0];

  test.each([
    ['+1 (206) 555-0100', '+12065550100'],
    ['(206) 555.0100 ext. 12', '2065550100'],
    ['+44 (0)20 7946 0000', '+442079460000'],
    ['555-0100 / 555-0101', '5550100'],
    ['030/5550100', '0305550100'],
    ['206\u2011555\u20130100', '2065550100'],
    [undefined, ''],
  ])('to %j is addressed in this platform’s form', async (to, number) => {
    await sharing.composeText({ to, body: 'Grúa #3\nOK?' });

    expect(opened()).toBe(
      `sms:${number}${onAndroid ? '?' : '&'}body=Gr%C3%BAa%20%233%0AOK%3F`,
    );
  });

  test('arrives whole, also where it is decoded twice', async () => {
    await sharing.composeText({ body: 'A&B+: 58%' });
    const once = decodeURIComponent(opened().split('body=')[1]);
    const shown = onAndroid
      ? new URLSearchParams(`body=${once}`).get('body')
      : once;

    expect(shown.normalize('NFKC')).toBe('A&B+: 58%');
  });

  test('goes to the share sheet where no app takes it, with the number copied', async () => {
    Linking.openURL.mockRejectedValueOnce(nativeError('EUNSPECIFIED'));
    await sharing.composeText({ to: '555-0100', body: 'Replace' }, onCopied);

    expect(sent(RNShare.open).message).toBe('Replace');
    expect(RNCClipboard.setString).toHaveBeenCalledWith('555-0100');
    expect(onCopied).toHaveBeenCalledWith('555-0100');
  });
});
