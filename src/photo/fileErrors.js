import { AppError } from '../../rules/support/appError.js';
import { MAX_MEGABYTES, MAX_MEGAPIXELS } from './limits.js';

export const damaged = () => new AppError('photo_damaged');

export const unsupported = () => new AppError('photo_unsupported');

export const tooLarge = () =>
  new AppError('photo_too_large', {
    megapixels: MAX_MEGAPIXELS,
    megabytes: MAX_MEGABYTES,
  });

export function checkDimensions(width, height) {
  if (width === 0 || height === 0) {
    throw damaged();
  }
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw tooLarge();
  }
}
