import type { ReturnableDocument } from '@mizan/domain/api/returns';
import { Refusal } from '@mizan/domain/refusals';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { showSaved } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Amount } from '../../ui/Amount';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { isPurchase } from '../documents/naming';
import { useReturning } from './queries';
import { RefundEditor } from './RefundEditor';
import {
  returnFormSchema,
  returnTotalOf,
  toReturnForm,
  toReturnInput,
  type ReturnForm,
} from './returnForm';
import { ReturnRows } from './ReturnRows';
import { strings } from './strings';

export function ReturnEditorScreen({ navigation, route }: ScreenProps<'ReturnEditor'>): ReactNode {
  const { original } = route.params;
  const { takeReturn } = useReturning(original);
  const [startingValues] = useState(() => toReturnForm(original));
  const editor = useEditor(returnFormSchema, startingValues);

  // A refusal counts only the lines that were sent, which are not all of the rows.
  function showUnderRows(error: unknown): never {
    const sent = [...editor.form.getValues('rows').entries()].filter(([, row]) => row.qty > 0);
    for (const [lineIndex, [rowIndex]] of sent.entries()) {
      const message = error instanceof Refusal && error.fields?.[`lines[${lineIndex}].qty`];
      if (message) editor.form.setError(`rows.${rowIndex}.qty`, { message });
    }
    throw error;
  }

  const save = editor.submit(async (form) => {
    await takeReturn(toReturnInput(form)).catch(showUnderRows);
    showSaved(navigation, isPurchase(original) ? 'supplierReturn' : 'creditNote', form.id);
  });

  return (
    <FormScreen
      editor={editor}
      onSave={save}
      saveLabel={strings.saveReturn}
      summary={<ReturnTotal original={original} />}
    >
      <ReturnRows original={original} />
      <Card>
        <TextField control={editor.control} name="reason" label={strings.returnReason} endsTyping />
      </Card>
      <RefundEditor original={original} />
    </FormScreen>
  );
}

function ReturnTotal({ original }: { original: ReturnableDocument }): ReactNode {
  const { control } = useFormContext<ReturnForm>();
  const total = returnTotalOf(original, useWatch({ control, name: 'rows' }));
  return <Fact label={strings.returnTotal} value={<Amount value={total} variant="title" />} />;
}
