import { URL } from 'node:url';
import axios, { AxiosError } from 'axios';
import { NOTHING_CHOSEN } from '../../rules/accounts/shares.js';
import { byKind } from '../../rules/records/kinds.js';
import { accountHelpers } from '../apiClient.js';
import { networkError } from '../network.js';
import { createBuilders, seededRandom } from '../records.js';
import { refusalAnswer, route } from './router.js';

const SERVER_URL = 'https://stand-in.example.com';
// Far from the seeds that tests use, so that its ids never equal theirs.
const SEED = 2 ** 30;

const FAULTS = {
  401: () => refusalAnswer(401, 'signed_out'),
  403: () => refusalAnswer(403, 'admin_only'),
  500: () => refusalAnswer(500, 'server_error'),
  portal: () => ({ status: 200, text: '<html>Join the guest Wi-Fi</html>' }),
  offline() {
    throw networkError();
  },
  timeout() {
    throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
  },
  // The server does the work, and its answer never arrives.
  lostAnswer: serve => serve().then(FAULTS.timeout),
};

function readRequest({ method, url, params, headers, data }) {
  const { pathname, searchParams } = new URL(url, SERVER_URL);
  return {
    method: method.toUpperCase(),
    path: pathname,
    query: { ...Object.fromEntries(searchParams), ...params },
    token: headers.get('Authorization')?.replace('Bearer ', ''),
    text: data,
  };
}

const adapterFor = serve => async config => {
  const { status, text } = await serve(readRequest(config));
  return { status, data: text, headers: {}, config };
};

// The same calls as test/apiClient.js gives for the real server.
function clientOn(adapter, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const call = method => async (url, data) => {
    const response = await axios({ adapter, method, url, data, headers });
    return { status: response.status, body: response.data || undefined };
  };
  const methods = ['get', 'post', 'patch', 'delete'];
  return {
    token,
    ...Object.fromEntries(methods.map(method => [method, call(method)])),
  };
}

// The API in memory, without passkeys or throttling. Hand it to the app as its `server`.
export function createStandInServer({
  clock = { now: () => new Date() },
} = {}) {
  const random = seededRandom(SEED);
  const newId = createBuilders(SEED).buildId;
  const newCode = (alphabet, length) =>
    Array.from(
      { length },
      () => alphabet[Math.floor(random() * alphabet.length)],
    ).join('');
  const data = {
    signInCodes: [],
    users: {},
    sessions: {},
    organizations: [],
    members: [],
    invites: [],
    connections: [],
    ledgers: {},
    ...byKind(() => ({})),
  };
  const requests = [];
  let fault = null;

  const serve = request =>
    route({ data, now: new Date(clock.now()), newId, newCode }, request);

  function serveOrFail(request) {
    const name = `${request.method} ${request.path}`;
    requests.push(name);
    if (fault?.times > 0 && name.includes(fault.only)) {
      fault.times -= 1;
      return FAULTS[fault.how](() => serve(request));
    }
    return serve(request);
  }

  const codeFor = email =>
    data.signInCodes.findLast(request => request.email === email).code;

  return {
    url: SERVER_URL,
    adapter: adapterFor(serveOrFail),
    // What came through the adapter, like "POST /sync".
    requests,
    codeFor,
    // These never fail, so a test can act for others while the app is cut off.
    ...accountHelpers(SERVER_URL, codeFor, (_url, token) =>
      clientOn(adapterFor(serve), token),
    ),

    // `how` is a key of FAULTS, and `only` is part of a request's name.
    fail(how, { times = Infinity, only = '' } = {}) {
      fault = { how, times, only };
    },
    recover() {
      fault = null;
    },

    backUp: () => JSON.stringify(data),
    // As `after-restore --keep-connections`.
    restore(backup) {
      Object.assign(data, JSON.parse(backup), { ledgers: {} });
      data.connections.forEach(each => Object.assign(each, NOTHING_CHOSEN));
      data.members.forEach(({ digest }) => digest && (digest.dueAt = null));
      for (const organization of data.organizations) {
        organization.epoch = newId();
      }
    },
  };
}
