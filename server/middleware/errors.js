import { Refusal } from '../../rules/support/refusal.js';

export function refuseUnknownRoute() {
  throw new Refusal(404, 'not_found', 'There is no such route.');
}

function toRefusal(error) {
  if (error instanceof Refusal) {
    return error;
  }
  // Express and its body parser mark the caller's mistakes with a status.
  if (error.status === 413) {
    const message = `The body is over ${error.limit} bytes.`;
    return new Refusal(413, 'body_too_large', message);
  }
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(400, 'bad_request', 'The request could not be read.');
  }
  return new Refusal(500, 'server_error', 'The server failed. Try again.');
}

export function answerError(error, _request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, retryAfterSeconds } = toRefusal(error);
  if (status >= 500) {
    // pino-http logs this with the request.
    response.err = error;
  }
  if (status === 401) {
    response.set('WWW-Authenticate', 'Bearer');
  }
  if (retryAfterSeconds) {
    response.set('Retry-After', String(retryAfterSeconds));
  }
  const details = retryAfterSeconds && {
    minutes: Math.ceil(retryAfterSeconds / 60),
  };
  response.status(status).json({ error: { code, message, details } });
}
