import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Banner } from '../Banner';
import { common } from '../strings';

/** Why the form was not saved. The call to check its fields goes once they are mended. */
export function SaveFailure({ text }: { text: string | undefined }): ReactNode {
  const { errors } = useFormState();
  const isMended = text === common.checkFields && Object.keys(errors).length === 0;
  return text && !isMended ? <Banner tone="danger" text={text} /> : null;
}
