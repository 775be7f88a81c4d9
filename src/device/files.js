import { appendFile, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { AppError } from '../../rules/support/appError.js';
import { failAs } from './failAs.js';
import {
  clearOutgoingFiles,
  isFileUrl,
  removeFile,
  reserveOutgoingFile,
  toFileUrl,
  toPath,
} from './localFiles.js';
import { makePdf } from './makePdf.js';

export const files = {
  makePdf,
  create: request => writing(() => create(request)),
  save: file => failAs('file_save_failed', () => save(file)),
  pickSpreadsheet: limits =>
    failAs('file_read_failed', () => pickSpreadsheet(limits)),
  clear: clearOutgoingFiles,
};

const writing = work => failAs('file_write_failed', work);

// An empty file, and a way to add text or bytes to it. A whole export at once would hold up the screen.
async function create({ name, mimeType }) {
  const file = await reserveOutgoingFile(name, mimeType);
  await writeFile(file.path, '', 'utf8');
  const append = piece =>
    typeof piece === 'string'
      ? appendFile(file.path, piece, 'utf8')
      : appendFile(file.path, toBase64(piece), 'base64');
  return { file, append: piece => writing(() => append(piece)) };
}

async function save({ name, mimeType, path }) {
  const saved = await firstUnlessCancelled(
    saveDocuments({
      sourceUris: [toFileUrl(path)],
      fileName: name,
      mimeType,
      copy: true,
    }),
  );
  // On Android a failed copy resolves.
  if (saved?.error) {
    throw new Error(saved.error);
  }
  return saved !== null;
}

async function pickSpreadsheet({ maxBytes }) {
  // No type filter: mail and cloud apps label spreadsheets as anything.
  const picked = await firstUnlessCancelled(pick());
  if (!picked) {
    return null;
  }
  // iOS hands over a copy of the file, and Android the original's content address.
  const copyPath = isFileUrl(picked.uri) ? toPath(picked.uri) : null;
  try {
    refuseOver(maxBytes, picked.size);
    const bytes = fromBase64(await readFile(copyPath ?? picked.uri, 'base64'));
    // Some Android providers state no size.
    refuseOver(maxBytes, bytes.length);
    return { name: picked.name ?? '', bytes };
  } finally {
    if (copyPath) {
      await removeFile(copyPath);
    }
  }
}

function refuseOver(maxBytes, size) {
  if (size > maxBytes) {
    throw new AppError('file_too_large', {
      megabytes: Math.round(maxBytes / 2 ** 20),
    });
  }
}

async function firstUnlessCancelled(dialog) {
  try {
    const [document] = await dialog;
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
