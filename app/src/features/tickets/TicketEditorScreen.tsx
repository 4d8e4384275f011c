import { ticketInputSchema, ticketPriorities } from '@mizan/domain/api/tickets';
import type { ReactNode } from 'react';
import { showSaved } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { optionsOf } from '../../ui/options';
import { useOpenTicket } from './queries';
import { priorityNames, strings } from './strings';

export function TicketEditorScreen({ navigation }: ScreenProps<'TicketEditor'>): ReactNode {
  const openTicket = useOpenTicket();
  const editor = useEditor(ticketInputSchema, { subject: '', priority: 'normal', body: '' });
  const { control } = editor;

  const save = editor.submit(async (input) => {
    const { id } = await openTicket(input);
    showSaved(navigation, 'ticket', id);
  });

  return (
    <FormScreen editor={editor} onSave={save} saveLabel={strings.send}>
      <Card>
        <TextField control={control} name="subject" label={strings.subject} />
        <ChoiceField
          control={control}
          name="priority"
          label={strings.priority}
          options={optionsOf(ticketPriorities, priorityNames)}
        />
        <TextField control={control} name="body" kind="note" label={strings.body} />
      </Card>
    </FormScreen>
  );
}
