import { reversalInputSchema } from '@mizan/domain/api/reversals';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { useReverse } from './queries';
import { strings, wordsOf } from './strings';

export function ReversalScreen({ navigation, route }: ScreenProps<'Reversal'>): ReactNode {
  const { of: kind, recordId } = route.params;
  const reverse = useReverse(kind, recordId);
  const editor = useEditor(reversalInputSchema, { reason: '' });

  const save = editor.submit(async (input) => {
    await reverse(input);
    navigation.goBack();
  });

  return (
    <FormScreen editor={editor} onSave={save} saveLabel={wordsOf[kind].reverse} isDestructive>
      <Banner tone="warning" text={wordsOf[kind].effect} />
      <Card>
        <TextField
          control={editor.control}
          name="reason"
          kind="note"
          label={strings.reason}
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}
