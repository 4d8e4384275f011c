import { voidInputSchema } from '@mizan/domain/api/returns';
import type { ReactNode } from 'react';
import { showSaved } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { Headline } from '../../ui/Headline';
import { recordTitle } from '../../ui/recordTitle';
import { useReturning } from './queries';
import { strings, wordsOf } from './strings';

export function VoidEditorScreen({ navigation, route }: ScreenProps<'VoidEditor'>): ReactNode {
  const { original } = route.params;
  const format = useFormat();
  const { voidOriginal } = useReturning(original);
  const editor = useEditor(voidInputSchema, { reason: '' });
  const effects = [
    wordsOf(original).voidEffect,
    !original.partyId && strings.cashGoesBack,
    strings.cannotUndo,
  ];

  const save = editor.submit(async (input) => {
    await voidOriginal(input);
    showSaved(navigation, original.kind, original.id);
  });

  return (
    <FormScreen editor={editor} onSave={save} saveLabel={strings.confirmVoid} isDestructive>
      <Headline title={recordTitle(original, format)} amount={original.total} />
      <Banner tone="warning" text={effects.filter(Boolean).join(' ')} />
      <Card>
        <TextField control={editor.control} name="reason" label={strings.voidReason} endsTyping />
      </Card>
    </FormScreen>
  );
}
