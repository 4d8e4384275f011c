import type { CalendarEvent } from '@mizan/domain/api/events';
import { dayOf } from '@mizan/domain/days';
import { canEditEvent } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useBranchName, useProfile } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { TitleCard } from '../../ui/TitleCard';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useColleagueName } from '../colleagues/queries';
import { useDeleteEvent, useEvent } from './queries';
import { reminderText } from './reminderText';
import { strings } from './strings';

const deletion = {
  title: strings.deleteTitle,
  message: strings.deleteMessage,
  confirmLabel: strings.deleteEvent,
  isDestructive: true,
};

export function EventScreen({ navigation, route }: ScreenProps<'Event'>): ReactNode {
  const loading = useEvent(route.params.id);

  // Whoever is taken off an event keeps the notifications that lead here.
  if (loading.error instanceof Refusal && loading.error.code === 'notAllowed') {
    return (
      <Screen>
        <EmptyState
          glyph={CalendarDays}
          title={strings.notInvited}
          hint={strings.notInvitedHint}
          nextStep={{ label: strings.calendar, onPress: () => navigation.replace('Calendar', {}) }}
        />
      </Screen>
    );
  }
  return <Loaded from={loading}>{(event) => <EventDetail event={event} />}</Loaded>;
}

function EventDetail({ event }: { event: CalendarEvent }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const branchName = useBranchName();
  const nameOf = useColleagueName();
  const deleteEvent = useDeleteEvent(event.id);
  const { user, company } = useProfile();
  const day = dayOf(new Date(event.start), company.timeZone);
  const isEditable = canEditEvent(user, event) && !event.deleted;

  useHeaderButton(
    isEditable && {
      label: common.edit,
      glyph: Pencil,
      onPress: () => navigation.navigate('EventEditor', { event }),
    },
  );

  async function deleteAndLeave(): Promise<void> {
    await deleteEvent();
    navigation.goBack();
  }

  return (
    <Screen>
      <TitleCard
        title={event.title}
        chip={event.deleted ? { label: strings.deleted, tone: 'danger' } : undefined}
      >
        <Fact label={strings.start} value={format.moment(event.start, 'weekdayDateAndTime')} />
        <Fact label={strings.end} value={format.moment(event.end, 'weekdayDateAndTime')} />
        <Fact
          label={common.branch}
          value={event.branchId ? branchName(event.branchId) : common.allBranches}
        />
        <Fact
          label={strings.reminder}
          value={!event.deleted && reminderText(event.reminderMin, format)}
        />
        <Fact label={strings.createdBy} value={nameOf(event.createdBy)} />
        {!event.deleted && (
          <Button
            look="secondary"
            label={strings.showInCalendar}
            onPress={() => navigation.push('Calendar', { day })}
          />
        )}
      </TitleCard>
      <RowGroup title={strings.attendees}>
        {event.attendeeIds.map((id) => (
          <ListRow key={id} glyph={UserRound} title={nameOf(id)} />
        ))}
      </RowGroup>
      {isEditable && (
        <ActionButton
          look="danger"
          label={strings.deleteEvent}
          question={deletion}
          action={deleteAndLeave}
        />
      )}
    </Screen>
  );
}
