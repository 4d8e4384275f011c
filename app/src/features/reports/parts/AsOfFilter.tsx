import { monthSoFar, shiftDay, type Day } from '@mizan/domain/days';
import { quarterSoFar, yearSoFar } from '@mizan/domain/periods';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../data/profile';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useFormat } from '../../../ui/format';
import { ChoiceInput } from '../../../ui/forms/ChoiceField';
import { DayInput } from '../../../ui/forms/DayField';
import { Divider } from '../../../ui/layout';
import { FilterButton } from '../../../ui/lists/Filter';
import { Sheet } from '../../../ui/Sheet';
import { common, periodWords } from '../../../ui/strings';
import { strings } from '../strings';

interface Props {
  value: Day | undefined;
  onChange(day: Day | undefined): void;
}

export function AsOfFilter({ value, onChange }: Props): ReactNode {
  const format = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const [custom, setCustom] = useState(value ?? today);
  const presets = [
    { label: periodWords.today, day: undefined },
    { label: strings.endOfLastMonth, day: shiftDay(monthSoFar(today).from, -1) },
    { label: strings.endOfLastQuarter, day: shiftDay(quarterSoFar(today).from, -1) },
    { label: strings.endOfLastYear, day: shiftDay(yearSoFar(today).from, -1) },
  ];

  function pick(day: Day | undefined): void {
    setIsOpen(false);
    onChange(day === today ? undefined : day);
  }

  return (
    <>
      <FilterButton
        label={value ? strings.upTo(format.day(value)) : strings.upToToday}
        isOn={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={strings.asOf} onClose={() => setIsOpen(false)}>
          <Card>
            <ChoiceInput
              options={presets.map(({ label }) => ({ label, value: label }))}
              value={presets.find(({ day }) => day === value)?.label}
              onChange={(label) => pick(presets.find((each) => each.label === label)?.day)}
            />
          </Card>
          <Divider />
          <Card>
            <DayInput label={common.date} value={custom} onChange={setCustom} />
            <Button label={periodWords.show} onPress={() => pick(custom)} />
          </Card>
        </Sheet>
      )}
    </>
  );
}
