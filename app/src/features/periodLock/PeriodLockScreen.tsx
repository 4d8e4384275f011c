import { endOfLastMonth } from '@mizan/domain/periods';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { useProfile, useToday } from '../../data/profile';
import { ActionButton } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { DayInput } from '../../ui/forms/DayField';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLockThrough } from './queries';
import { strings } from './strings';

const unlockQuestion = {
  title: strings.unlockTitle,
  message: strings.unlockMessage,
  confirmLabel: strings.unlock,
  isDestructive: true,
};

export function PeriodLockScreen(): ReactNode {
  const format = useFormat();
  const { lockedThrough } = useProfile().company;
  const lockThrough = useLockThrough();
  const [day, setDay] = useState(endOfLastMonth(useToday()));
  const reopensDays = lockedThrough !== null && day < lockedThrough;
  const lockQuestion = {
    title: strings.lockTitle(format.day(day)),
    message: reopensDays ? strings.reopenMessage : strings.lockMessage,
    confirmLabel: strings.lock,
    isDestructive: reopensDays,
  };

  return (
    <Screen>
      {lockedThrough ? (
        <Banner
          tone="accent"
          glyph={Lock}
          text={strings.lockedThrough(format.day(lockedThrough))}
        />
      ) : (
        <Banner tone="muted" glyph={LockOpen} text={strings.allOpen} />
      )}
      <Card>
        <Text color="muted">{strings.explanation}</Text>
        <DayInput label={strings.lastLockedDay} value={day} onChange={setDay} />
        {day !== lockedThrough && (
          <ActionButton
            label={strings.lock}
            question={lockQuestion}
            action={() => lockThrough(day)}
          />
        )}
      </Card>
      {lockedThrough && (
        <ActionButton
          look="danger"
          label={strings.unlock}
          question={unlockQuestion}
          action={() => lockThrough(null)}
        />
      )}
    </Screen>
  );
}
