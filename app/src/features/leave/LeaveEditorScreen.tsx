import { leaveInputSchema, leaveTypes } from '@mizan/domain/api/leaveRequests';
import { countDays } from '@mizan/domain/calendar';
import type { Day } from '@mizan/domain/days';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useToday } from '../../data/profile';
import { showSaved } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { DayField, DayInput } from '../../ui/forms/DayField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { optionsOf } from '../../ui/options';
import { useRequestLeave } from './queries';
import { strings, typeNames } from './strings';

export function LeaveEditorScreen({ navigation }: ScreenProps<'LeaveEditor'>): ReactNode {
  const format = useFormat();
  const today = useToday();
  const requestLeave = useRequestLeave();
  const editor = useEditor(leaveInputSchema, {
    from: today,
    to: today,
    type: 'annual',
    reason: '',
  });
  const { control, form } = editor;
  const [from, to] = useWatch({ control, name: ['from', 'to'] });

  function startOn(day: Day): void {
    form.setValue('from', day, { shouldDirty: true });
    form.setValue('to', day > to ? day : to, { shouldValidate: true });
  }

  const save = editor.submit(async (input) => {
    const { id } = await requestLeave(input);
    showSaved(navigation, 'leaveRequest', id);
  });

  return (
    <FormScreen
      editor={editor}
      onSave={save}
      saveLabel={strings.send}
      summary={
        from <= to && (
          <Fact
            label={strings.length}
            value={format.count(countDays({ from, to }), strings.days)}
          />
        )
      }
    >
      <Card>
        <ChoiceField
          control={control}
          name="type"
          label={strings.type}
          options={optionsOf(leaveTypes, typeNames)}
        />
        <DayInput label={strings.from} value={from} onChange={startOn} />
        <DayField control={control} name="to" label={strings.to} />
        <TextField control={control} name="reason" kind="note" label={strings.reason} />
      </Card>
    </FormScreen>
  );
}
