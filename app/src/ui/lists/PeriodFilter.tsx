import { monthSoFar, shiftDay, type Day, type Period } from '@mizan/domain/days';
import { last30Days, quarterSoFar, yearSoFar } from '@mizan/domain/periods';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../data/profile';
import { Button } from '../Button';
import { Card } from '../Card';
import { useFormat } from '../format';
import { ChoiceInput } from '../forms/ChoiceField';
import { DayInput } from '../forms/DayField';
import { Divider } from '../layout';
import type { Option } from '../options';
import { Sheet } from '../Sheet';
import { periodWords } from '../strings';
import { FilterButton } from './Filter';

interface Props {
  value: Period | undefined;
  onChange(period: Period | undefined): void;
}

function presetsFor(today: Day): Option<Period | undefined>[] {
  const yesterday = shiftDay(today, -1);
  const previous = (soFar: (day: Day) => Period): Period => soFar(shiftDay(soFar(today).from, -1));
  return [
    { label: periodWords.today, value: { from: today, to: today } },
    { label: periodWords.yesterday, value: { from: yesterday, to: yesterday } },
    { label: periodWords.thisMonth, value: monthSoFar(today) },
    { label: periodWords.lastMonth, value: previous(monthSoFar) },
    { label: periodWords.last30Days, value: last30Days(today) },
    { label: periodWords.thisQuarter, value: quarterSoFar(today) },
    { label: periodWords.lastQuarter, value: previous(quarterSoFar) },
    { label: periodWords.thisYear, value: yearSoFar(today) },
    { label: periodWords.lastYear, value: previous(yearSoFar) },
    { label: periodWords.anyTime, value: undefined },
  ];
}

export function PeriodFilter({ value, onChange }: Props): ReactNode {
  const format = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const [pickedLabel, setPickedLabel] = useState<string>();
  const presets = presetsFor(today).map((each) => ({ ...each, label: format.digits(each.label) }));
  // In January this month, this quarter and this year are the same days.
  const matching = presets.filter(
    (each) => each.value?.from === value?.from && each.value?.to === value?.to,
  );
  const preset = matching.find((each) => each.label === pickedLabel) ?? matching[0];
  const range = value ? `${format.day(value.from)} – ${format.day(value.to)}` : '';

  function pick(period: Period | undefined, label?: string): void {
    setIsOpen(false);
    setPickedLabel(label);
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
          <Card>
            <ChoiceInput
              options={presets.map(({ label }) => ({ label, value: label }))}
              value={preset?.label}
              onChange={(label) => pick(presets.find((each) => each.label === label)?.value, label)}
            />
          </Card>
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
