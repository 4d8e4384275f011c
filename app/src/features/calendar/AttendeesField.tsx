import type { EventInput } from '@mizan/domain/api/events';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button, IconButton } from '../../ui/Button';
import { FieldFrame } from '../../ui/forms/FieldFrame';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColleagueName } from '../colleagues/queries';
import { UserPicker } from '../colleagues/UserPicker';
import { strings } from './strings';

export function AttendeesField({ control }: { control: Control<EventInput> }): ReactNode {
  const {
    field: { value: attendeeIds = [], onChange },
    fieldState,
  } = useController({ control, name: 'attendeeIds' });
  const [isPicking, setIsPicking] = useState(false);
  const nameOf = useColleagueName();

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <FieldFrame label={strings.attendees} problem={fieldState.error?.message}>
      {attendeeIds.map((id) => (
        <Row key={id}>
          <Column fills>
            <Text>{nameOf(id)}</Text>
          </Column>
          <IconButton
            label={strings.remove(nameOf(id))}
            glyph={X}
            color="muted"
            onPress={() => onChange(attendeeIds.filter((each) => each !== id))}
          />
        </Row>
      ))}
      <Button look="secondary" glyph={UserPlus} label={strings.invite} onPress={openPicker} />
      {isPicking && (
        <UserPicker
          title={strings.invite}
          offers={({ id }) => !attendeeIds.includes(id)}
          onPick={({ id }) => onChange([...attendeeIds, id])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
