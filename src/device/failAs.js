import { AppError } from '../../rules/support/appError.js';

// Each library rejects in its own shape. The app sees one AppError.
export async function failAs(code, work) {
  try {
    return await work();
  } catch (cause) {
    throw cause instanceof AppError
      ? cause
      : Object.assign(new AppError(code), { cause });
  }
}
