import fc from 'fast-check';
import words from '../../src/locales/en/photo.js';
import { MAX_MEGABYTES, MAX_MEGAPIXELS } from '../../src/photo/limits.js';
import { readPhoto } from '../../src/photo/readPhoto.js';
import { CODE, codeAsPng, pngChunk, pngFile, plainCode } from './images.js';

const read = bytes => readPhoto(bytes, () => true);
const latin1 = text => Buffer.from(text, 'latin1');

const JPEG = plainCode().encodeSync('jpeg', 80);
const FRAME = JPEG.indexOf(latin1('\xff\xc0'));
const SCAN = JPEG.indexOf(latin1('\xff\xda'));
const GREYS = { depth: 8, dark: [0], light: [255] };
const PNG = codeAsPng({
  ...GREYS,
  chunks: [pngChunk('tEXt', latin1('Software\0Voltmark'))],
});

const spliced = (bytes, at, removed, added) =>
  Buffer.concat([
    bytes.subarray(0, at),
    Buffer.from(added),
    bytes.subarray(at + removed),
  ]);

describe('files that open', () => {
  test.each(
    Object.entries({
      '1-bit grey': { depth: 1, dark: [0], light: [1] },
      '4-bit grey': { depth: 4, dark: [2], light: [14] },
      'interlaced grey': { ...GREYS, interlace: 1 },
      'grey with transparent black': {
        depth: 8,
        dark: [1],
        light: [0],
        chunks: [pngChunk('tRNS', [0, 0])],
      },
      '16-bit colour': {
        depth: 16,
        colourType: 2,
        dark: [0, 0, 9000],
        light: [60000, 60000, 50000],
      },
      'a palette': {
        depth: 2,
        colourType: 3,
        dark: [1],
        light: [0],
        chunks: [pngChunk('PLTE', [250, 250, 240, 0, 30, 90])],
      },
      'black on transparent black': {
        depth: 8,
        colourType: 6,
        dark: [0, 0, 0, 255],
        light: [0, 0, 0, 0],
      },
    }),
  )('a PNG in %s', async (_, layout) => {
    expect(await read(codeAsPng(layout))).toBe(CODE);
  });

  const segmentLength = JPEG.length + 2;
  test.each(
    Object.entries({
      'a thumbnail inside it': spliced(JPEG, 2, 0, [
        0xff,
        0xe1,
        segmentLength >> 8,
        segmentLength & 0xff,
        ...JPEG,
      ]),
      'a second picture after it': Buffer.concat([JPEG, JPEG]),
      'padding before a marker': spliced(JPEG, FRAME, 0, [0xff]),
      'other bytes before it in its buffer': Buffer.concat([
        PNG,
        JPEG,
      ]).subarray(PNG.length),
    }),
  )('a JPEG with %s', async (_, bytes) => {
    expect(await read(bytes)).toBe(CODE);
  });
});

describe.each(
  Object.entries({
    photo_empty: { 'no bytes': new Uint8Array(0) },
    photo_not_an_image: {
      text: latin1('BMW, bay 2, replace'),
      'a PDF': latin1('%PDF-1.7\n'),
    },
    photo_unsupported: {
      GIF: latin1('GIF89a\x01\0\x01\0'),
      HEIC: latin1('\0\0\0\x18ftypheic\0\0\0\0'),
      WebP: plainCode().encodeSync('webp'),
      'an arithmetic-coded JPEG': spliced(JPEG, FRAME + 1, 1, [0xc9]),
      'a 12-bit JPEG': spliced(JPEG, FRAME + 4, 1, [12]),
      'an interlaced 1-bit PNG': codeAsPng({
        depth: 1,
        interlace: 1,
        dark: [0],
        light: [1],
      }),
    },
    photo_damaged: {
      'half a JPEG': JPEG.subarray(0, JPEG.length >> 1),
      'a JPEG of endless scans': spliced(
        JPEG,
        SCAN,
        0,
        Buffer.concat(Array(40).fill(JPEG.subarray(SCAN, -2))),
      ),
      'half a PNG': PNG.subarray(0, PNG.length >> 1),
      'a PNG cut inside a text chunk': PNG.subarray(
        0,
        PNG.indexOf('Software') + 4,
      ),
      'a PNG with rows missing': pngFile({
        width: 50,
        height: 50,
        rows: Buffer.alloc(500),
      }),
      'a PNG that inflates far past its size': pngFile({
        width: 50,
        height: 50,
        rows: Buffer.alloc(5e6),
      }),
      'a PNG of no width': pngFile({
        width: 0,
        height: 2 ** 31,
        rows: Buffer.alloc(9),
      }),
    },
    photo_too_large: {
      'a JPEG of 4096 by 3072': spliced(JPEG, FRAME + 5, 4, [12, 0, 16, 0]),
      'a PNG of 4096 by 3072': pngFile({
        width: 4096,
        height: 3072,
        rows: Buffer.alloc(9),
      }),
      'too many bytes': Buffer.concat([
        JPEG,
        Buffer.alloc(MAX_MEGABYTES * 1e6),
      ]),
    },
  }),
)('refused with %s', (code, files) => {
  test.each(Object.keys(files))('%s', async name => {
    await expect(read(files[name])).rejects.toMatchObject({
      name: 'AppError',
      code,
    });
  });
});

test('a refusal for size states both limits', async () => {
  await expect(
    read(new Uint8Array(MAX_MEGABYTES * 1e6 + 1)),
  ).rejects.toMatchObject({
    details: { megapixels: MAX_MEGAPIXELS, megabytes: MAX_MEGABYTES },
  });
});

test.each(Object.entries({ JPEG, PNG }))(
  'a mutated %s gives its code, null or a worded error',
  async (_, file) => {
    // Half the changes fall in the headers, where they do most harm.
    const change = fc.tuple(
      fc.oneof(fc.nat(file === JPEG ? SCAN + 14 : 80), fc.nat(file.length)),
      fc.uint8Array({ minLength: 1, maxLength: 4 }),
      fc.constantFrom(
        'overwrite',
        'overwrite',
        'overwrite',
        'insert',
        'remove',
        'cut',
      ),
    );
    const mutate = (bytes, [at, added, kind]) =>
      ({
        overwrite: spliced(bytes, at, added.length, added),
        insert: spliced(bytes, at, 0, added),
        remove: spliced(bytes, at, added.length, []),
        cut: bytes.subarray(0, at),
      })[kind];
    await fc.assert(
      fc.asyncProperty(
        fc.array(change, { minLength: 1, maxLength: 2 }),
        async changes => {
          const outcome = await read(changes.reduce(mutate, file)).catch(
            error => error.code,
          );
          expect([CODE, null, ...Object.keys(words.errors)]).toContain(outcome);
        },
      ),
      { seed: 3, numRuns: 200 },
    );
  },
);
