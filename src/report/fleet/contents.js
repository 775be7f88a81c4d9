import { AppError } from '../../../rules/support/appError.js';

// How much a fleet report holds. Each has all that the one before has.
export const CONTENTS = ['summary', 'assets', 'visits'];

// A phone's web view lays out the whole file at once, and the file has to fit an e-mail.
const PAGE_LIMIT = 100;
// No table fits more on a page, so a count of rows can refuse a report before it is worded.
export const MOST_ROWS_ON_A_PAGE = 55;

export function refusePastLimit(pageCount, code) {
  if (pageCount > PAGE_LIMIT) {
    throw new AppError(code, { limit: PAGE_LIMIT });
  }
}

// Each of these keeps a usual report well under the limit.
const FEW_VISITS = 30;
const FEW_TESTS = 1000;
const FEW_ASSETS = 800;

// A site's report starts with its visits, and a very large fleet's as a summary.
export function usualContents({ assetCount, visitCount, work }) {
  if (assetCount > FEW_ASSETS) {
    return 'summary';
  }
  const areFew = visitCount <= FEW_VISITS && work.tests.length <= FEW_TESTS;
  return visitCount > 0 && areFew ? 'visits' : 'assets';
}
