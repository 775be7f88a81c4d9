import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  isoBase64URL,
  isoUint8Array,
} from '@simplewebauthn/server/helpers';
import { and, eq } from 'drizzle-orm';
import { Refusal } from '../../rules/support/refusal.js';
import { passkeys } from '../db/schema/accounts.js';
import {
  CHALLENGE_SECONDS,
  issueChallenge,
  redeemChallenge,
} from './passkeyChallenges.js';
import { PASSKEY_PROVIDERS } from './passkeyProviders.js';
import { relyingParty } from './relyingParty.js';
import { openSession } from './sessions.js';

const MAX_PASSKEYS = 20;

const describePasskey = ({ id, aaguid, createdAt, lastUsedAt }) => ({
  id,
  provider: PASSKEY_PROVIDERS[aaguid] ?? null,
  createdAt,
  lastUsedAt,
});

const findPasskeys = (db, user) =>
  db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, user.id))
    .orderBy(passkeys.createdAt);

// The library throws for most faults and answers false for a bad signature.
async function refuseUnlessVerified({ log }, verification) {
  // The log is where an operator finds a wrong PUBLIC_URL or fingerprint.
  const result = await verification.catch(err =>
    log.warn({ err }, 'refused a passkey'),
  );
  if (!result?.verified) {
    throw new Refusal(
      400,
      'passkey_refused',
      'The passkey could not be verified.',
    );
  }
  return result;
}

// We ask for no attestation. Checking a certificate would fetch any address that it names.
async function verifyWithoutCertificates(options) {
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(options.response.response.attestationObject),
  );
  if (
    !['none', 'packed'].includes(attestation.get('fmt')) ||
    attestation.get('attStmt').get('x5c')
  ) {
    throw new Error('The attestation carries certificates');
  }
  return verifyRegistrationResponse(options);
}

export async function listPasskeys({ db }, user) {
  return (await findPasskeys(db, user)).map(describePasskey);
}

async function findPasskeysWithRoom(db, user) {
  const existing = await findPasskeys(db, user);
  if (existing.length >= MAX_PASSKEYS) {
    const message = `An account can have ${MAX_PASSKEYS} passkeys.`;
    throw new Refusal(409, 'too_many_passkeys', message);
  }
  return existing;
}

export async function beginAddingPasskey(context, user) {
  const existing = await findPasskeysWithRoom(context.db, user);
  const options = await generateRegistrationOptions({
    rpName: 'Voltmark',
    rpID: relyingParty(context.settings).id,
    userID: isoUint8Array.fromUTF8String(user.id),
    userName: user.email,
    userDisplayName: user.email,
    timeout: CHALLENGE_SECONDS * 1000,
    excludeCredentials: existing.map(({ credentialId, transports }) => ({
      id: credentialId,
      transports,
    })),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  return issueChallenge(context, options, user.id);
}

export async function addPasskey(context, user, { challengeId, response }) {
  const expected = await redeemChallenge(context, challengeId, user.id);
  await findPasskeysWithRoom(context.db, user);
  const { registrationInfo } = await refuseUnlessVerified(
    context,
    verifyWithoutCertificates({ ...expected, response }),
  );
  const { aaguid, credential } = registrationInfo;
  const [added] = await context.db
    .insert(passkeys)
    .values({
      userId: user.id,
      credentialId: credential.id,
      publicKey: isoBase64URL.fromBuffer(credential.publicKey),
      signCount: credential.counter,
      transports: credential.transports ?? [],
      aaguid,
      createdAt: context.clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (!added) {
    throw new Refusal(409, 'passkey_exists', 'This passkey is already added.');
  }
  return describePasskey(added);
}

export async function removePasskey({ db }, user, id) {
  const { rowCount } = await db
    .delete(passkeys)
    .where(and(eq(passkeys.id, id), eq(passkeys.userId, user.id)));
  if (!rowCount) {
    throw new Refusal(404, 'passkey_not_found', 'You have no such passkey.');
  }
}

// It names no credential, so it tells nothing about any account.
export async function beginPasskeySignIn(context) {
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(context.settings).id,
    timeout: CHALLENGE_SECONDS * 1000,
    userVerification: 'required',
  });
  return issueChallenge(context, options);
}

export async function signInWithPasskey(context, { challengeId, response }) {
  const { db, clock } = context;
  const expected = await redeemChallenge(context, challengeId);
  const thisPasskey = eq(passkeys.credentialId, response.id);
  const [passkey] = await db.select().from(passkeys).where(thisPasskey);
  if (!passkey) {
    throw new Refusal(400, 'passkey_unknown', 'No account has this passkey.');
  }
  const { authenticationInfo } = await refuseUnlessVerified(
    context,
    verifyAuthenticationResponse({
      ...expected,
      response,
      credential: {
        id: passkey.credentialId,
        publicKey: isoBase64URL.toBuffer(passkey.publicKey),
        counter: passkey.signCount,
      },
    }),
  );
  await db
    .update(passkeys)
    .set({ signCount: authenticationInfo.newCounter, lastUsedAt: clock.now() })
    .where(thisPasskey);
  return openSession(context, passkey.userId);
}
