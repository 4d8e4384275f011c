import { paymentMethods } from '@mizan/domain/accounts';
import { expenseInputSchema } from '@mizan/domain/api/expenses';
import { dayOf } from '@mizan/domain/days';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { newId } from '../../data/ids';
import { useDefaultBranchId, useProfile, useToday } from '../../data/profile';
import type { Bytes } from '../../device/Files';
import { showSaved } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { BranchField } from '../../ui/forms/BranchField';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { DayField } from '../../ui/forms/DayField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { NumberField } from '../../ui/forms/NumberField';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { optionsOf } from '../../ui/options';
import { common, methodNames } from '../../ui/strings';
import { CategoryField } from './CategoryField';
import { PhotoInput } from './PhotoInput';
import { useQueuedPhoto, useSaveExpense } from './queries';
import { strings } from './strings';

export function ExpenseEditorScreen({
  navigation,
  route,
}: ScreenProps<'ExpenseEditor'>): ReactNode {
  const { initial = {} } = route.params;
  const { company } = useProfile();
  const today = useToday();
  const [id] = useState(() => initial.id ?? newId());
  const saveExpense = useSaveExpense();
  const editor = useEditor(expenseInputSchema, {
    branchId: useDefaultBranchId(),
    category: '',
    amount: undefined,
    vat: 0,
    method: 'cash',
    note: '',
    photoId: null,
    ...initial,
    date: initial.date ?? (initial.at ? dayOf(new Date(initial.at), company.timeZone) : today),
  });
  const { control } = editor;

  const { value: photoId, onChange: setPhotoId } = useController({
    control,
    name: 'photoId',
  }).field;
  const queuedPhoto = useQueuedPhoto(id, initial.photoId);
  const [newPhoto, setNewPhoto] = useState<Bytes>();

  function changePhoto(photo: Bytes | undefined): void {
    setNewPhoto(photo);
    setPhotoId(photo ? newId() : null);
  }

  const save = editor.submit(async (input) => {
    await saveExpense({ ...input, id }, newPhoto);
    showSaved(navigation, 'expense', id);
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card>
        <NumberField
          control={control}
          name="amount"
          kind="money"
          label={common.amount}
          endsTyping
          autoFocus={!initial.id}
        />
        <CategoryField />
        <ChoiceField
          control={control}
          name="method"
          label={common.method}
          options={optionsOf(paymentMethods, methodNames)}
        />
      </Card>
      <PhotoInput value={photoId ? (newPhoto ?? queuedPhoto) : undefined} onChange={changePhoto} />
      <Card>
        {company.vatRegistered && (
          <NumberField
            control={control}
            name="vat"
            kind="money"
            label={strings.vat}
            hint={strings.vatHint}
            whenEmpty={0}
          />
        )}
        <DayField control={control} name="date" label={common.date} />
        <BranchField control={control} name="branchId" />
        <TextField control={control} name="note" label={common.note} endsTyping />
      </Card>
    </FormScreen>
  );
}
