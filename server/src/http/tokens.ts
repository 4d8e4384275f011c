import type { User } from '@mizan/domain/api/users';
import { Refusal } from '@mizan/domain/refusals';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Services } from '../services';

export const LIFETIME_SECONDS = 180 * 24 * 60 * 60;

type TokenParts = Pick<Services, 'sessionSecret' | 'clock'>;

/** Someone with no company yet has no user, and their token names only the session. */
export function signToken(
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
    .sign(Buffer.from(parts.sessionSecret));
}

export async function sessionIdOf(parts: TokenParts, token: string): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(token, Buffer.from(parts.sessionSecret), {
      algorithms: ['HS256'],
      requiredClaims: ['exp', 'sid'],
      currentDate: parts.clock(),
    });
    return payload.sid;
  } catch (error) {
    throw error instanceof errors.JOSEError ? new Refusal('signedOut') : error;
  }
}
