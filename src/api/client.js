import axios from 'axios';
import { meansGone } from '../../rules/accounts/access.js';
import { AppError } from '../../rules/support/appError.js';

const TIMEOUT_MS = 10_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

function refusal({ status, data }) {
  const { code, details } = data?.error ?? {};
  const ourCode = typeof code === 'string' ? code : 'bad_answer';
  return new AppError(status >= 500 ? 'server_error' : ourCode, details);
}

function readAnswer(response) {
  if (response.status === 204) {
    return undefined;
  }
  if (response.status >= 300) {
    throw refusal(response);
  }
  // A captive portal answers 200 with a page of its own.
  if (!response.data || typeof response.data !== 'object') {
    throw new AppError('bad_answer');
  }
  return response.data;
}

// For a part of an answer that our own server always gives.
export function required(value) {
  if (!value) {
    throw new AppError('bad_answer');
  }
  return value;
}

export function createApi({ server, clock, isConnected, onSignedOut }) {
  const client = axios.create({
    baseURL: server.url,
    adapter: server.adapter,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });
  let currentToken = null;

  async function send(token, config) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    // Android reports its own time-out as a lost connection, and iOS restarts it with every byte.
    const limit = new AbortController();
    const cancelLimit = clock.after(TIMEOUT_MS, () => limit.abort());
    try {
      return await client.request({ ...config, headers, signal: limit.signal });
    } catch (error) {
      const timedOut =
        limit.signal.aborted || TIMEOUT_CODES.includes(error.code);
      // A phone with a network is not offline, and gets a sentence that says so.
      const details = isConnected() ? { context: 'connected' } : {};
      throw new AppError(timedOut ? 'timeout' : 'offline', details);
    } finally {
      cancelLimit();
    }
  }

  const call = method => async (url, data) => {
    const token = currentToken;
    const response = await send(token, { method, url, data });
    // An answer to an earlier sign-in is dropped, unless all that it says is "done".
    if (token && token !== currentToken && response.status !== 204) {
      throw new AppError('signed_out');
    }
    if (token && response.status === 401) {
      const code = response.data?.error?.code;
      const reason = meansGone(code) ? code : 'signed_out';
      await onSignedOut(reason);
      throw new AppError(reason);
    }
    return readAnswer(response);
  };

  return {
    get: call('get'),
    post: call('post'),
    patch: call('patch'),
    delete: call('delete'),
    // Tries a token that is not yet the phone's.
    getWith: async (token, url) => readAnswer(await send(token, { url })),
    token: () => currentToken,
    setToken(token) {
      currentToken = token;
    },
  };
}
