import type { CodeEntry, CodeRequest, SignIn } from '@mizan/domain/api/auth';
import type { User } from '@mizan/domain/api/users';
import { toLatinDigits } from '@mizan/domain/arabicText';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import { createContext } from '../../context';
import { newId } from '../../db/ids';
import { sessions } from '../../db/schema/signIn';
import { signToken } from '../../http/tokens';
import type { Services } from '../../services';
import { findActiveUser, getProfile } from '../users/queries';
import { CODE_MINUTES, createCode, spendCode } from './signInCodes';

/** Does the same for every email, so it reveals nothing about who has an account. */
export async function requestCode(services: Services, input: CodeRequest): Promise<void> {
  const email = input.email.toLowerCase();
  const code = createCode(services, email);
  try {
    await services.mailer.send({
      to: email,
      subject: 'رمز الدخول إلى ميزان',
      text: `رمز دخولك إلى ميزان:\n\n${code}\n\nالرمز صالح لمدة ${CODE_MINUTES} دقائق. إن لم تطلبه فتجاهل هذه الرسالة.`,
    });
  } catch (error) {
    services.log.error({ err: error }, 'could not send a sign-in code');
    throw new Refusal('mailUnavailable');
  }
}

export function verifyCode(services: Services, input: CodeEntry): Promise<SignIn> {
  const { db, clock } = services;
  const email = input.email.toLowerCase();
  spendCode(services, email, toLatinDigits(input.code));

  const user = findActiveUser(db, email);
  const id = newId();
  db.insert(sessions)
    .values({
      id,
      email,
      userId: user?.id,
      deviceName: input.deviceName,
      createdAt: clock().toISOString(),
    })
    .run();
  return describeSignIn(services, id, user);
}

export async function describeSignIn(
  services: Services,
  sessionId: string,
  user: User | undefined,
): Promise<SignIn> {
  const profile = user ? getProfile(createContext(services, user.id)) : null;
  return { token: await signToken(services, sessionId, user), profile };
}

export function signOut({ db, streams }: Services, sessionId: string): void {
  db.delete(sessions).where(eq(sessions.id, sessionId)).run();
  streams.closeWhere((stream) => stream.sessionId === sessionId);
}
