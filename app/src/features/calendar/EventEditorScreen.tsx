import { eventInputSchema, type EventInput } from '@mizan/domain/api/events';
import { instantOf, minutesBetween, shiftMinutes, timeOf } from '@mizan/domain/calendar';
import { canUseBranch } from '@mizan/domain/permissions';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useDevice } from '../../data/phone';
import { useDefaultBranchId, useProfile, useToday } from '../../data/profile';
import { showSaved } from '../../navigation/openRecord';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { FormScreen } from '../../ui/forms/FormScreen';
import { SelectField } from '../../ui/forms/SelectField';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { namedOptions } from '../../ui/options';
import { common } from '../../ui/strings';
import { AttendeesField } from './AttendeesField';
import { MomentInput } from './MomentInput';
import { useSaveEvent } from './queries';
import { reminderText, usualReminders } from './reminderText';
import { strings } from './strings';

export function EventEditorScreen({ navigation, route }: ScreenProps<'EventEditor'>): ReactNode {
  const format = useFormat();
  const { user, branches } = useProfile();
  const saveEvent = useSaveEvent(route.params.event?.id);
  const initial = useInitialEvent(route.params);
  const editor = useEditor(eventInputSchema, initial);
  const { control } = editor;

  const offeredBranches = branches.filter(
    ({ id, archived }) => id === initial.branchId || (!archived && canUseBranch(user, id)),
  );
  const reminders = [...new Set([...usualReminders, initial.reminderMin ?? null])];

  const save = editor.submit(async (input) => {
    const { id } = await saveEvent(input);
    showSaved(navigation, 'event', id);
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card>
        <TextField control={control} name="title" label={strings.title} />
        <Times control={control} />
        <SelectField
          control={control}
          name="branchId"
          label={strings.seenBy}
          options={[{ value: null, label: common.allBranches }, ...namedOptions(offeredBranches)]}
        />
      </Card>
      <Card>
        <AttendeesField control={control} />
        <SelectField
          control={control}
          name="reminderMin"
          label={strings.reminder}
          options={reminders.map((value) => ({ value, label: reminderText(value, format) }))}
        />
      </Card>
    </FormScreen>
  );
}

function Times({ control }: { control: Control<EventInput> }): ReactNode {
  const { field: start } = useController({ control, name: 'start', rules: { deps: 'end' } });
  const { field: end, fieldState } = useController({ control, name: 'end' });

  /** Moving the start moves the whole event. */
  function moveTo(instant: string): void {
    start.onChange(instant);
    end.onChange(shiftMinutes(instant, minutesBetween(start.value, end.value)));
  }

  return (
    <>
      <MomentInput
        dayLabel={strings.startDay}
        timeLabel={strings.startTime}
        value={start.value}
        onChange={start.value < end.value ? moveTo : start.onChange}
      />
      <MomentInput
        dayLabel={strings.endDay}
        timeLabel={strings.endTime}
        value={end.value}
        problem={fieldState.error?.message}
        onChange={end.onChange}
      />
    </>
  );
}

/** A new event lasts an hour: from the time that was tapped, else today's next hour, else nine. */
function useInitialEvent({ event, day, time }: Routes['EventEditor']): EventInput {
  const { user, company } = useProfile();
  const now = useDevice().now().toISOString();
  const today = useToday();
  const branchId = useDefaultBranchId();
  if (event) {
    const { id, deleted, createdBy, ...details } = event;
    return details;
  }

  const thisHour = instantOf(
    today,
    `${timeOf(now, company.timeZone).slice(0, 2)}:00`,
    company.timeZone,
  );
  const start =
    day && (time || day !== today)
      ? instantOf(day, time ?? '09:00', company.timeZone)
      : shiftMinutes(thisHour, 60);
  return {
    title: '',
    start,
    end: shiftMinutes(start, 60),
    branchId: branchId || null,
    attendeeIds: [user.id],
    reminderMin: 30,
  };
}
