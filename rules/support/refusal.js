// An answer that the caller can act on. The app picks its own sentence by the code.
export class Refusal extends Error {
  constructor(status, code, message, { retryAfterSeconds } = {}) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
