import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useProfile } from '../../data/profile';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { NumberField } from '../../ui/forms/NumberField';
import { SwitchField } from '../../ui/forms/SwitchField';
import { TextField } from '../../ui/forms/TextField';
import { common } from '../../ui/strings';
import type { DocumentForm } from './documentForm';
import { strings } from './strings';

/** What most documents leave as it is, folded away until asked for. */
export function DocumentOptions(): ReactNode {
  const { company } = useProfile();
  const { control, getValues } = useFormContext<DocumentForm>();
  const [isOpen, setIsOpen] = useState(() => Boolean(getValues('note')));
  // A draft can still carry a rate from when the company was registered.
  const [hasVat] = useState(() => company.vatRegistered || getValues('vatRate') > 0);
  const { errors } = useFormState({ control, name: ['vatRate', 'note'] });
  const title = hasVat ? strings.moreOptions : common.note;

  if (!isOpen && (errors.vatRate ?? errors.note)) setIsOpen(true);
  if (!isOpen) {
    return (
      <Button
        look="plain"
        glyph={SlidersHorizontal}
        label={title}
        onPress={() => setIsOpen(true)}
      />
    );
  }

  return (
    <Card>
      {hasVat && (
        <>
          <NumberField control={control} name="vatRate" kind="rate" label={strings.vatRate} />
          <SwitchField control={control} name="pricesIncludeVat" label={strings.pricesIncludeVat} />
        </>
      )}
      <TextField control={control} name="note" kind="note" label={common.note} />
    </Card>
  );
}
