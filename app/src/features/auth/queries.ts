import type { CodeEntry, CodeRequest, SignIn } from '@mizan/domain/api/auth';
import type { NewCompany } from '@mizan/domain/api/companies';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { createApiClient, Unreachable } from '../../data/apiClient';
import { tokenAtom } from '../../data/atoms';
import { newId } from '../../data/ids';
import { usePhone } from '../../data/phone';
import { startSession } from '../../data/session';
import { UserError } from '../../ui/errorText';
import { strings } from './strings';

interface SignInSteps {
  requestCode(request: CodeRequest): Promise<void>;
  enterCode(entry: CodeEntry): Promise<void>;
}

export function useSignIn(): SignInSteps {
  const phone = usePhone();

  async function post<Answer>(path: string, body: object): Promise<Answer> {
    try {
      return await createApiClient(phone.device).write({ method: 'POST', path, body });
    } catch (error) {
      throw error instanceof Unreachable ? new UserError(strings.unavailable) : error;
    }
  }

  return {
    requestCode: (request) => post('/auth/request-code', request),
    async enterCode(entry) {
      await startSession(
        phone,
        await post('/auth/verify-code', { ...entry, deviceName: phone.device.name }),
      );
    },
  };
}

export function useCreateCompany(): (company: NewCompany) => Promise<void> {
  const phone = usePhone();
  const api = createApiClient(phone.device, { token: useAtomValue(tokenAtom) ?? undefined });
  const [idempotencyKey] = useState(newId);

  return async (body) => {
    const signIn = await api.write<SignIn>({
      method: 'POST',
      path: '/companies',
      body,
      idempotencyKey,
    });
    await startSession(phone, signIn);
  };
}
