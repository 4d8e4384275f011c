import { reversalInputSchema } from '@mizan/domain/api/reversals';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { Headline } from '../../ui/Headline';
import { useReverse } from './queries';
import { strings, wordsOf } from './strings';

export function ReversalScreen({ navigation, route }: ScreenProps<'Reversal'>): ReactNode {
  const { of: kind, recordId, title, amount } = route.params;
  const reverse = useReverse(kind, recordId);
  const editor = useEditor(reversalInputSchema, { reason: '' });

  const save = editor.submit(async (input) => {
    await reverse(input);
    navigation.goBack();
  });

  return (
    <FormScreen editor={editor} onSave={save} saveLabel={wordsOf[kind].reverse} isDestructive>
      <Headline title={title} amount={amount} />
      <Banner tone="warning" text={wordsOf[kind].effect} />
      <Card>
        <TextField control={editor.control} name="reason" label={strings.reason} endsTyping />
      </Card>
    </FormScreen>
  );
}
