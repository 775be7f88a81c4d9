import {
  CACHE,
  disk,
  native,
  nativeError,
  onAndroid,
  refusal,
  TEMPORARY,
} from './support/nativeModules.js';
import { files } from '../../src/device/files.js';

const { HtmlToPdf, ReactNativeFs, RNDocumentPicker } = native;
const REPORT = { html: '<p>Good</p>', name: 'Camión #3.pdf', paper: 'a4' };
const CSV = {
  name: 'Assets.csv',
  mimeType: 'text/csv',
};

async function convert({ html }) {
  const filePath = `${TEMPORARY}/PDF_1.pdf`;
  disk.set(filePath, Buffer.from(html));
  return { filePath, base64: '', numberOfPages: onAndroid ? '1' : '0' };
}

describe('makePdf', () => {
  beforeEach(() => HtmlToPdf.convert.mockImplementation(convert));

  test('leaves one file, under its own name, where sharing can reach it', async () => {
    const file = await files.makePdf(REPORT);
    expect(file).toMatchObject({
      name: REPORT.name,
      mimeType: 'application/pdf',
    });
    expect(file.path).toMatch(new RegExp(`^${CACHE}/.+/${REPORT.name}$`));
    expect([...disk.keys()]).toEqual([file.path]);
  });

  test.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ])('asks for a white, unpadded %s page', async (paper, width, height) => {
    await files.makePdf({ ...REPORT, paper });
    expect(HtmlToPdf.convert).toHaveBeenCalledWith({
      html: REPORT.html,
      width,
      height,
      padding: 0,
      bgColor: '#FFFFFF',
    });
  });

  test('converts one at a time, and keeps two reports of one name apart', async () => {
    const pages = ['first', 'second'];
    const made = await Promise.all(
      pages.map(html => files.makePdf({ ...REPORT, html })),
    );
    expect(made.map(({ path }) => String(disk.get(path)))).toEqual(pages);
  });

  test('keeps a name with slashes inside its folder', async () => {
    const file = await files.makePdf({ ...REPORT, name: '../A/C unit.pdf' });
    expect(file.name).toBe('..-A-C unit.pdf');
  });

  test('works again after a failure', async () => {
    HtmlToPdf.convert.mockRejectedValueOnce(
      nativeError(onAndroid ? 'PDF_WRITE_FAILED' : 'EUNSPECIFIED'),
    );
    await expect(files.makePdf(REPORT)).rejects.toMatchObject(
      refusal('pdf_failed'),
    );
    await expect(files.makePdf(REPORT)).resolves.toHaveProperty('path');
  });

  test('gives up on a conversion that never answers', async () => {
    jest.useFakeTimers();
    HtmlToPdf.convert.mockReturnValueOnce(new Promise(() => {}));
    const stalled = files.makePdf(REPORT).catch(error => error);
    const next = files.makePdf(REPORT);
    await jest.advanceTimersByTimeAsync(35_000);
    expect(await stalled).toMatchObject(refusal('pdf_failed'));
    expect(await next).toHaveProperty('path');
  });

  test('leaves no report behind when it cannot be moved', async () => {
    ReactNativeFs.moveFile.mockRejectedValue(nativeError('EUNSPECIFIED'));
    await expect(files.makePdf(REPORT)).rejects.toMatchObject(
      refusal('pdf_failed'),
    );
    expect(disk.size).toBe(0);
  });
});

describe('create', () => {
  test('appends text as UTF-8, with its byte-order mark, and bytes as they are', async () => {
    const pieces = ['\uFEFFName\r\n', 'Camión', Uint8Array.of(0, 200, 255)];
    const { file, append } = await files.create(CSV);
    for (const piece of pieces) {
      await append(piece);
    }
    expect(disk.get(file.path)).toEqual(
      Buffer.concat(pieces.map(piece => Buffer.from(piece))),
    );
  });

  test('reports a full disk, at the start or part-way', async () => {
    const { append } = await files.create(CSV);
    ReactNativeFs.appendFile.mockRejectedValue(nativeError('EUNSPECIFIED'));
    ReactNativeFs.writeFile.mockRejectedValue(nativeError('EUNSPECIFIED'));
    const full = refusal('file_write_failed');
    await expect(append('Van')).rejects.toMatchObject(full);
    await expect(files.create(CSV)).rejects.toMatchObject(full);
  });
});

test('clear removes our files only, and can be repeated', async () => {
  disk.set(`${CACHE}/http-cache`, Buffer.of(1));
  await files.create(CSV);
  await files.clear();
  await files.clear();
  expect([...disk.keys()]).toEqual([`${CACHE}/http-cache`]);
});

describe('save', () => {
  const FILE = {
    name: 'Van #3.pdf',
    mimeType: 'application/pdf',
    path: '/c/Van #3.pdf',
  };
  const dialog =
    RNDocumentPicker[onAndroid ? 'saveDocument' : 'writeDocuments'];
  const written = error => [{ uri: 'content://docs/7', name: null, error }];

  test('offers a copy of the file to the system dialog', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValue(written(null));
    expect(await files.save(FILE)).toBe(true);
    expect(dialog).toHaveBeenCalledWith({
      sourceUris: ['file:///c/Van%20%233.pdf'],
      fileName: FILE.name,
      mimeType: FILE.mimeType,
      copy: true,
    });
  });

  test('is false when cancelled', async () => {
    dialog.mockRejectedValue(nativeError('OPERATION_CANCELED'));
    expect(await files.save(FILE)).toBe(false);
  });

  test('fails when the library resolves with an error', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValue(
      written('No data was copied to the destination file'),
    );
    await expect(files.save(FILE)).rejects.toMatchObject(
      refusal('file_save_failed'),
    );
  });
});

describe('pickSpreadsheet', () => {
  const LIMIT = { maxBytes: 1_000_000 };
  const uri = onAndroid
    ? 'content://docs/primary%3AMy%20fleet.csv'
    : `file://${TEMPORARY}/Inbox/My%20fleet.csv`;
  const place = onAndroid ? uri : `${TEMPORARY}/Inbox/My fleet.csv`;

  function offer(bytes, size = bytes.length) {
    disk.set(place, bytes);
    RNDocumentPicker.pick.mockResolvedValue([
      { uri, name: 'My fleet.csv', size, nativeType: null },
    ]);
  }

  test.each([[[0xff, 0xfe, 0x41]], [[]]])(
    'returns the bytes %j untouched',
    async bytes => {
      offer(Buffer.from(bytes));
      const picked = await files.pickSpreadsheet(LIMIT);
      expect([picked.name, [...picked.bytes]]).toEqual(['My fleet.csv', bytes]);
    },
  );

  test('removes the copy that iOS makes, and never the original on Android', async () => {
    offer(Buffer.from('Name'));
    await files.pickSpreadsheet(LIMIT);
    expect(disk.has(place)).toBe(onAndroid);
  });

  test('is null when cancelled', async () => {
    RNDocumentPicker.pick.mockRejectedValue(nativeError('OPERATION_CANCELED'));
    expect(await files.pickSpreadsheet(LIMIT)).toBeNull();
  });

  test('refuses a large file without reading it', async () => {
    offer(Buffer.of(1), 1_000_001);
    await expect(files.pickSpreadsheet(LIMIT)).rejects.toMatchObject(
      refusal('file_too_large', { megabytes: 1 }),
    );
    expect(ReactNativeFs.readFile).not.toHaveBeenCalled();
  });

  test('refuses a large file whose size is not stated', async () => {
    offer(Buffer.alloc(1_000_001), null);
    await expect(files.pickSpreadsheet(LIMIT)).rejects.toMatchObject(
      refusal('file_too_large'),
    );
  });

  test('reports a file that cannot be read', async () => {
    offer(Buffer.of(1));
    disk.clear();
    await expect(files.pickSpreadsheet(LIMIT)).rejects.toMatchObject(
      refusal('file_read_failed'),
    );
  });
});
