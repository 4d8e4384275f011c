import type { Address } from '@mizan/domain/api/address';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Card } from '../Card';
import { Pair } from '../layout';
import { addressWords } from '../strings';
import { TextField } from './TextField';

export const blankAddress = {
  street: '',
  buildingNumber: '',
  district: '',
  city: '',
  postcode: '',
};

/** A card that edits the address at `path` in the form around it. */
export function AddressFields({
  title = addressWords.address,
  path = 'address',
}: {
  title?: string;
  path?: string;
}): ReactNode {
  const { control } = useFormContext();
  const part = (name: keyof Address) => ({
    control,
    name: `${path}.${name}`,
    label: addressWords[name],
  });

  return (
    <Card title={title}>
      <Pair>
        <TextField {...part('city')} />
        <TextField {...part('district')} />
      </Pair>
      <TextField {...part('street')} />
      <Pair>
        <TextField {...part('buildingNumber')} kind="digits" />
        <TextField {...part('postcode')} kind="digits" endsTyping />
      </Pair>
    </Card>
  );
}
