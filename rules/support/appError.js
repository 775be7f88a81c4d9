// A failure that a user can meet. The code picks its sentence, and the details fill it in.
export class AppError extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
