import type { InferType } from 'yup';
import { toLatinDigits } from '../arabicText';
import { limits } from '../limits';
import type { Branch } from './branches';
import type { Company } from './companies';
import { email, exactly, requiredText, text } from './fields';
import type { User } from './users';

export const codeRequestSchema = exactly({ email: email.required('required') });
export type CodeRequest = InferType<typeof codeRequestSchema>;

export const codeEntrySchema = codeRequestSchema.shape({
  code: requiredText(20).test('code', 'invalidCode', (code) => /^\d{6}$/.test(toLatinDigits(code))),
  deviceName: text(limits.nameLength),
});
export type CodeEntry = InferType<typeof codeEntrySchema>;

/** Who is signed in, and where they work. */
export interface Profile {
  user: User;
  company: Company;
  /** Every branch of the company, since stock can be sent to any of them. */
  branches: Branch[];
}

export interface SignIn {
  token: string;
  /** Null until the user has a company. */
  profile: Profile | null;
}
