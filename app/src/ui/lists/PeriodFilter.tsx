import { monthSoFar, shiftDay, type Day, type Period } from '@mizan/domain/days';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../data/profile';
import { Button } from '../Button';
import { Card } from '../Card';
import { useFormat } from '../format';
import { DayInput } from '../forms/DayField';
import { Divider } from '../layout';
import type { Option } from '../options';
import { Sheet } from '../Sheet';
import { periodWords } from '../strings';
import { FilterButton } from './Filter';
import { ListRow } from './ListRow';

interface Props {
  value: Period | undefined;
  onChange(period: Period | undefined): void;
}

function presetsFor(today: Day): Option<Period | undefined>[] {
  const yesterday = shiftDay(today, -1);
  const thisMonth = monthSoFar(today);
  return [
    { label: periodWords.anyTime, value: undefined },
    { label: periodWords.today, value: { from: today, to: today } },
    { label: periodWords.yesterday, value: { from: yesterday, to: yesterday } },
    { label: periodWords.thisMonth, value: thisMonth },
    { label: periodWords.lastMonth, value: monthSoFar(shiftDay(thisMonth.from, -1)) },
    { label: periodWords.thisYear, value: { from: `${today.slice(0, 4)}-01-01`, to: today } },
  ];
}

export function PeriodFilter({ value, onChange }: Props): ReactNode {
  const format = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const presets = presetsFor(today);
  const preset = presets.find(
    (each) => each.value?.from === value?.from && each.value?.to === value?.to,
  );
  const range = value ? `${format.day(value.from)} – ${format.day(value.to)}` : '';

  function pick(period: Period | undefined): void {
    setIsOpen(false);
    onChange(period);
  }

  return (
    <>
      <FilterButton
        label={preset?.label ?? range}
        isOn={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={periodWords.period} onClose={() => setIsOpen(false)}>
          {presets.map((each) => (
            <ListRow key={each.label} title={each.label} onPress={() => pick(each.value)} />
          ))}
          <Divider />
          <CustomPeriod initial={value ?? monthSoFar(today)} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}

function CustomPeriod({
  initial,
  onPick,
}: {
  initial: Period;
  onPick(period: Period): void;
}): ReactNode {
  const [from, setFrom] = useState(initial.from);
  const [to, setTo] = useState(initial.to);
  return (
    <Card>
      <DayInput label={periodWords.from} value={from} onChange={setFrom} />
      <DayInput label={periodWords.to} value={to} onChange={setTo} />
      <Button
        label={periodWords.show}
        onPress={() => onPick(from <= to ? { from, to } : { from: to, to: from })}
      />
    </Card>
  );
}
