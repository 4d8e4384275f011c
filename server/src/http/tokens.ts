import type { User } from '@mizan/domain/api/users';
import { Refusal } from '@mizan/domain/refusals';
import { errors, jwtVerify, SignJWT, type CryptoKey } from 'jose';
import type { Services } from '../services';

export const LIFETIME_SECONDS = 180 * 24 * 60 * 60;

type TokenParts = Pick<Services, 'sessionSecret' | 'clock'>;

const keys = new Map<string, Promise<CryptoKey>>();

/** Handed the secret itself, jose would import it again for every request. */
function keyOf({ sessionSecret }: TokenParts): Promise<CryptoKey> {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const key =
    keys.get(sessionSecret) ??
    crypto.subtle.importKey('raw', Buffer.from(sessionSecret), hmac, false, ['sign', 'verify']);
  keys.set(sessionSecret, key);
  return key;
}

/** Someone with no company yet has no user, and their token names only the session. */
export async function signToken(
  parts: TokenParts,
  sessionId: string,
  user: User | undefined,
): Promise<string> {
  const issuedAt = Math.floor(parts.clock().getTime() / 1000);
  return new SignJWT({
    sid: sessionId,
    companyId: user?.companyId,
    role: user?.role,
    branchIds: user?.branchIds,
  })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user?.id ?? sessionId)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + LIFETIME_SECONDS)
    .sign(await keyOf(parts));
}

export async function sessionIdOf(parts: TokenParts, token: string): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(token, await keyOf(parts), {
      algorithms: ['HS256'],
      requiredClaims: ['exp', 'sid'],
      currentDate: parts.clock(),
    });
    return payload.sid;
  } catch (error) {
    throw error instanceof errors.JOSEError ? new Refusal('signedOut') : error;
  }
}
