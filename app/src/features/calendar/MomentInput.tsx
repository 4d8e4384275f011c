import { instantOf, timeOf } from '@mizan/domain/calendar';
import { dayOf } from '@mizan/domain/days';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../data/phone';
import { useProfile } from '../../data/profile';
import { useFormat } from '../../ui/format';
import { Problem } from '../../ui/forms/FieldFrame';
import { PickerInput } from '../../ui/forms/PickerInput';
import { Column, Pair } from '../../ui/layout';

interface Props {
  dayLabel: string;
  timeLabel: string;
  value: string;
  problem?: string;
  onChange(instant: string): void;
}

// The time picker needs some day, and on the event's own the phone's clock might skip an hour.
const PLAIN_DAY = '2025-01-15';

/** The pickers know only the phone's zone, so they are handed what the company's clock shows. */
export function MomentInput({ dayLabel, timeLabel, value, problem, onChange }: Props): ReactNode {
  const { DatePicker } = useDevice();
  const format = useFormat();
  const { timeZone } = useProfile().company;
  const [openPicker, setOpenPicker] = useState<'date' | 'time'>();
  const toggle = (picker: 'date' | 'time'): void =>
    setOpenPicker(openPicker === picker ? undefined : picker);
  const day = dayOf(new Date(value), timeZone);
  const time = timeOf(value, timeZone);

  return (
    <Column gap="xs">
      <Pair>
        <PickerInput
          label={dayLabel}
          glyph={Calendar}
          text={format.day(day, 'shortDate')}
          onPress={() => toggle('date')}
        />
        <PickerInput
          label={timeLabel}
          glyph={Clock}
          text={format.moment(value, 'time')}
          onPress={() => toggle('time')}
        />
      </Pair>
      <Problem code={problem} />
      {openPicker === 'date' && (
        <DatePicker
          mode="date"
          value={parseISO(day)}
          onChange={(picked) =>
            onChange(instantOf(lightFormat(picked, 'yyyy-MM-dd'), time, timeZone))
          }
          onClose={() => setOpenPicker(undefined)}
        />
      )}
      {openPicker === 'time' && (
        <DatePicker
          mode="time"
          value={parseISO(`${PLAIN_DAY}T${time}`)}
          onChange={(picked) => onChange(instantOf(day, lightFormat(picked, 'HH:mm'), timeZone))}
          onClose={() => setOpenPicker(undefined)}
        />
      )}
    </Column>
  );
}
