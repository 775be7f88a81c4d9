import { AppError } from '../../rules/support/appError.js';
import { WORDS } from '../../src/locales/index.js';
import { presentSheet } from '../phone/systemSheets.js';
import { bytesOf, chooseFile } from './chooseFile.js';

const MEGABYTE = 1024 * 1024;
const keptPaths = [];
let printFrame;

// Only the preview can fail this way, so the app ships no sentence for it.
WORDS.en.device.errors = {
  ...WORDS.en.device.errors,
  chromium_missing:
    'The preview makes PDFs with Chromium, which was not found. Put it on PATH, or set CHROMIUM_PATH.',
};

function keep(content, name, mimeType) {
  const path = URL.createObjectURL(new Blob([content], { type: mimeType }));
  keptPaths.push(path);
  return { name, mimeType, path };
}

export const files = {
  async makePdf({ html, name, paper }) {
    const answer = await fetch('/workbench/pdf', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ html, paper }),
    }).catch(() => Promise.reject(new AppError('pdf_failed')));
    if (!answer.ok) {
      const missing = answer.status === 501;
      throw new AppError(missing ? 'chromium_missing' : 'pdf_failed');
    }
    return keep(await answer.blob(), name, 'application/pdf');
  },
  async create({ name, mimeType }) {
    const pieces = [];
    // A blob cannot grow, so it is made when its address is asked for.
    const file = {
      name,
      mimeType,
      get path() {
        return keep(new Blob(pieces), name, mimeType).path;
      },
    };
    return { file, append: async piece => pieces.push(piece) };
  },
  async save(file) {
    const link = document.createElement('a');
    Object.assign(link, { href: file.path, download: file.name }).click();
    return true;
  },
  async pickSpreadsheet({ maxBytes }) {
    const file = await chooseFile('.xlsx,.csv,.tsv,.txt');
    if (file?.size > maxBytes) {
      const megabytes = Math.round(maxBytes / MEGABYTE);
      throw new AppError('file_too_large', { megabytes });
    }
    return file && { name: file.name, bytes: await bytesOf(file) };
  },
  async clear() {
    keptPaths.splice(0).forEach(path => URL.revokeObjectURL(path));
  },
};

export const sharing = {
  shareFile: file => presentSheet('share', { file }),
  shareText: text => presentSheet('share', { text }),
  composeMail: message => presentSheet('mail', message),
  composeText: message => presentSheet('text', message),
};

export const printer = {
  // The frame has to outlive this call, because the browser's dialog reads from it.
  async print(file) {
    printFrame?.remove();
    printFrame = Object.assign(document.createElement('iframe'), {
      id: 'print-job',
      title: file.name,
      hidden: true,
      src: file.path,
      onload: ({ target }) => target.contentWindow.print(),
    });
    document.body.append(printFrame);
  },
};
