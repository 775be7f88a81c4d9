import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { PAPER_POINTS } from '../report/paper.js';
import { createQueue } from '../sync/queue.js';
import { failAs } from './failAs.js';
import { removeFile, reserveOutgoingFile } from './localFiles.js';
import { withTimeLimit } from './withTimeLimit.js';

// iOS never answers when the page stalls. Android gives up by itself after 30 s.
const TIME_LIMIT_MS = 35_000;

// The library has one web view, and overlapping calls can crash it on iOS.
const inTurn = createQueue();

export const makePdf = request =>
  inTurn(() => failAs('pdf_failed', () => convert(request)));

async function convert({ html, name, paper }) {
  const { filePath } = await withTimeLimit(
    generatePDF({
      html,
      ...PAPER_POINTS[paper],
      // iOS defaults to a padded beige page. Backgrounds are left to the report's CSS,
      // because shouldPrintBackgrounds touches the web view off the main thread.
      padding: 0,
      bgColor: '#FFFFFF',
    }),
    TIME_LIMIT_MS,
  );
  try {
    const file = await reserveOutgoingFile(name, 'application/pdf');
    await moveFile(filePath, file.path);
    return file;
  } catch (error) {
    await removeFile(filePath);
    throw error;
  }
}
