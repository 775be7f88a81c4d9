import { randomUUID } from 'node:crypto';

export const newAddress = () => `${randomUUID()}@example.com`;

// Each call gives {status, headers, body}, and no status makes it throw.
export function apiClient(url, token) {
  const call = method => async (path, body) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text || undefined,
    };
  };
  return {
    token,
    get: call('GET'),
    post: call('POST'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

// The body of a call that has to succeed.
export async function bodyOf(call) {
  const { status, body } = await call;
  if (status >= 300) {
    throw new Error(`The API answered ${status} ${JSON.stringify(body)}`);
  }
  return body;
}

// Sets people up the way the app does. `readCode(email)` gives the last code mailed to an address.
export function accountHelpers(url, readCode, createClient = apiClient) {
  const stranger = createClient(url);

  async function signIn(email = newAddress()) {
    const { requestId } = await bodyOf(stranger.post('/auth/code', { email }));
    const code = await readCode(email);
    const { token } = await bodyOf(
      stranger.post('/auth/verify', { requestId, code }),
    );
    return { ...createClient(url, token), email };
  }

  async function createAdmin(name = 'Dockside Garage', email) {
    const user = await signIn(email);
    return { ...user, ...(await bodyOf(user.post('/org', { name }))) };
  }

  async function addTechnician(admin, email) {
    const { code } = await bodyOf(admin.post('/org/invites'));
    const user = await signIn(email);
    return { ...user, ...(await bodyOf(user.post('/org/join', { code }))) };
  }

  async function requestConnection(sender, receiver, share) {
    const code = receiver.organization.connectionCode;
    return (await bodyOf(sender.post('/connections', { code, share })))
      .connection;
  }

  async function connect(sender, receiver, sent = 'all', share = 'all') {
    const { id } = await requestConnection(sender, receiver, sent);
    const accepting = receiver.post(`/connections/${id}/accept`, { share });
    return (await bodyOf(accepting)).connection;
  }

  return {
    stranger,
    signIn,
    createAdmin,
    addTechnician,
    requestConnection,
    connect,
  };
}

// "ok", or a refusal's status and code, such as "403 admin_only".
export async function outcomeOf(call) {
  const { status, body } = await call;
  return status < 300 ? 'ok' : `${status} ${body.error.code}`;
}

export const outcomesOf = async calls =>
  (await Promise.all(calls.map(outcomeOf))).sort();

export const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));
