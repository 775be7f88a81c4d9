import { appendFile, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { AppError } from '../../rules/appError.js';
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
  writeText: request => failAs('file_write_failed', () => writeText(request)),
  save: file => failAs('file_save_failed', () => save(file)),
  pickCsv: limits => failAs('file_read_failed', () => pickCsv(limits)),
  clear: clearOutgoingFiles,
};

// In parts, because handing over a very long text at once would hold up the screen.
async function writeText({ parts: [first, ...others], name, mimeType }) {
  const file = await reserveOutgoingFile(name, mimeType);
  await writeFile(file.path, first, 'utf8');
  for (const part of others) {
    await appendFile(file.path, part, 'utf8');
  }
  return file;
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

async function pickCsv({ maxBytes }) {
  // No type filter: mail and cloud apps label CSV files as anything.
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
