import type { CalendarEvent } from '@mizan/domain/api/events';
import { periodOfEvent } from '@mizan/domain/calendar';
import type { ReactNode } from 'react';
import { useBranchName, useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { strings } from './strings';

interface Props {
  event: CalendarEvent;
  /** False where the screen already says which day this is. */
  namesDay?: boolean;
}

export function useEventTimes({ event, namesDay = true }: Props): string {
  const format = useFormat();
  const { from, to } = periodOfEvent(event, useProfile().company.timeZone);
  const spansDays = from !== to;
  return strings.between(
    format.moment(event.start, namesDay || spansDays ? 'weekdayShortDateAndTime' : 'unbrokenTime'),
    format.moment(event.end, spansDays ? 'weekdayShortDateAndTime' : 'unbrokenTime'),
  );
}

export function EventRow(props: Props): ReactNode {
  const navigation = useAppNavigation();
  const branchName = useBranchName();
  const times = useEventTimes(props);
  const { id, title, branchId } = props.event;
  return (
    <ListRow
      title={title}
      details={[times, branchId && branchName(branchId)]}
      onPress={() => navigation.navigate('Event', { id })}
    />
  );
}
