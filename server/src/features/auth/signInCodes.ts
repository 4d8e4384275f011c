import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { Refusal } from '@mizan/domain/refusals';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { eq, lte } from 'drizzle-orm';
import { signInCodes, wrongGuesses } from '../../db/schema/signIn';
import type { Services } from '../../services';

export const CODE_MINUTES = 10;
const ATTEMPTS_PER_CODE = 5;
const WRONG_GUESSES_PER_HOUR = 10;

// Keyed, because a million plain hashes could be tried in a moment.
function hashCode({ sessionSecret }: Services, email: string, code: string): Buffer {
  return createHmac('sha256', sessionSecret).update(`sign-in:${email}:${code}`).digest();
}

/** Replaces any earlier code for that email. */
export function createCode(services: Services, email: string): string {
  const { db, clock } = services;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    hash: hashCode(services, email, code).toString('hex'),
    expiresAt: addMinutes(clock(), CODE_MINUTES).toISOString(),
    attempts: 0,
  };
  db.insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh })
    .run();
  return code;
}

/** Not one transaction: a wrong guess has to stay counted after the refusal. */
export function spendCode(services: Services, email: string, code: string): void {
  const { db, clock } = services;
  forgetExpired(services);
  const ofEmail = eq(signInCodes.email, email);

  const stored = db.select().from(signInCodes).where(ofEmail).get();
  if (!stored || stored.attempts >= ATTEMPTS_PER_CODE) throw new Refusal('wrongCode');

  const recentGuesses = db.select().from(wrongGuesses).where(eq(wrongGuesses.email, email)).all();
  if (recentGuesses.length >= WRONG_GUESSES_PER_HOUR) throw new Refusal('tooManyRequests');

  if (!timingSafeEqual(Buffer.from(stored.hash, 'hex'), hashCode(services, email, code))) {
    db.update(signInCodes)
      .set({ attempts: stored.attempts + 1 })
      .where(ofEmail)
      .run();
    db.insert(wrongGuesses).values({ email, at: clock().toISOString() }).run();
    throw new Refusal('wrongCode');
  }
  db.delete(signInCodes).where(ofEmail).run();
}

function forgetExpired({ db, clock }: Services): void {
  db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock().toISOString())).run();
  db.delete(wrongGuesses)
    .where(lte(wrongGuesses.at, subHours(clock(), 1).toISOString()))
    .run();
}
