import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

const sha256 = data => createHash('sha256').update(data).digest();
const encode = bytes => Buffer.from(bytes).toString('base64url');

function coseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  const coordinate = text => new Uint8Array(Buffer.from(text, 'base64url'));
  // An elliptic-curve key for ES256 on P-256.
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, coordinate(x)],
      [-3, coordinate(y)],
    ]),
  );
}

// One passkey that signs for real. `changes` make an answer differ from an honest one.
export function softwareAuthenticator({ origin, aaguid = '0'.repeat(32) }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const id = randomBytes(16);

  function prepare(type, options, changes) {
    const { userVerified = true, signCount = 0 } = changes;
    const head = Buffer.alloc(5);
    head[0] =
      USER_PRESENT |
      (userVerified ? USER_VERIFIED : 0) |
      (type === 'webauthn.create' ? HAS_CREDENTIAL : 0);
    head.writeUInt32BE(signCount, 1);
    const rpId = changes.rpId ?? options.rpId ?? options.rp.id;
    return {
      authData: Buffer.concat([sha256(rpId), head]),
      clientData: JSON.stringify({
        type,
        challenge: options.challenge,
        origin: changes.origin ?? origin,
      }),
    };
  }

  const answer = (clientData, response) => ({
    id: encode(id),
    rawId: encode(id),
    type: 'public-key',
    response: { clientDataJSON: encode(clientData), ...response },
  });

  return {
    create(options, changes = {}) {
      const { authData, clientData } = prepare(
        'webauthn.create',
        options,
        changes,
      );
      const withCredential = Buffer.concat([
        authData,
        Buffer.from(aaguid.replaceAll('-', ''), 'hex'),
        Buffer.from([0, id.length]),
        id,
        coseKey(publicKey),
      ]);
      const attestation = new Map([
        ['fmt', changes.format ?? 'none'],
        ['attStmt', new Map()],
        ['authData', new Uint8Array(withCredential)],
      ]);
      return answer(clientData, {
        attestationObject: encode(isoCBOR.encode(attestation)),
        transports: ['internal', 'hybrid'],
      });
    },

    get(options, changes = {}) {
      const { authData, clientData } = prepare(
        'webauthn.get',
        options,
        changes,
      );
      const signed =
        changes.signed ?? Buffer.concat([authData, sha256(clientData)]);
      return answer(clientData, {
        authenticatorData: encode(authData),
        signature: encode(sign('sha256', signed, privateKey)),
      });
    },
  };
}

async function answerChallenge(client, path, respond) {
  const { challengeId, options } = (await client.post(`${path}/options`)).body;
  return client.post(path, { challengeId, response: respond(options) });
}

export const addPasskey = (user, authenticator, changes) =>
  answerChallenge(user, '/me/passkeys', options =>
    authenticator.create(options, changes),
  );

export const signInWithPasskey = (client, authenticator, changes) =>
  answerChallenge(client, '/auth/passkey', options =>
    authenticator.get(options, changes),
  );
