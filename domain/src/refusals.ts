import { accessRefusals } from './refusals/access';
import { bookRefusals } from './refusals/books';
import { buyingRefusals } from './refusals/buying';
import { companyRefusals } from './refusals/company';
import { countingRefusals } from './refusals/counting';
import { eInvoicingRefusals } from './refusals/eInvoicing';
import { importRefusals } from './refusals/imports';
import { moneyRefusals } from './refusals/money';
import { requestRefusals } from './refusals/requests';
import { returnRefusals } from './refusals/returns';
import { sellingRefusals } from './refusals/selling';
import { teamworkRefusals } from './refusals/teamwork';
import { websiteRefusals } from './refusals/website';

interface Meaning {
  status: number;
  /** For whoever reads the API. */
  message: string;
  /** For whoever holds the phone. */
  arabic: string;
}

export const refusals = {
  ...requestRefusals,
  ...accessRefusals,
  ...companyRefusals,
  ...bookRefusals,
  ...sellingRefusals,
  ...eInvoicingRefusals,
  ...importRefusals,
  ...moneyRefusals,
  ...countingRefusals,
  ...buyingRefusals,
  ...returnRefusals,
  ...websiteRefusals,
  ...teamworkRefusals,
} satisfies Record<string, Meaning>;

export type RefusalCode = keyof typeof refusals;

/** From a field's path, such as `lines[0].qty`, to the code of what is wrong with it. */
export type FieldProblems = Record<string, string>;

export interface RefusalBody {
  error: { code: RefusalCode; message: string; fields?: FieldProblems };
}

export function isRefusalCode(code: unknown): code is RefusalCode {
  return typeof code === 'string' && Object.hasOwn(refusals, code);
}

/** A request that the rules do not allow. A broken invariant is a plain Error instead. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly fields: FieldProblems | undefined;

  constructor(code: RefusalCode, fields?: FieldProblems) {
    super(refusals[code].message);
    this.code = code;
    this.fields = fields;
  }
}

/** A refused token, a rate limit or a server fault says nothing about the record itself. */
export function isFinalRefusal(error: unknown): error is Refusal {
  if (!(error instanceof Refusal)) return false;
  const { status } = refusals[error.code];
  return status < 500 && status !== 401 && status !== 429;
}
