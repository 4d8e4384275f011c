import type { CalendarEvent } from '@mizan/domain/api/events';
import { weekAround } from '@mizan/domain/calendar';
import { shiftDay, type Day } from '@mizan/domain/days';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/lists/List';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { DayGrid } from './DayGrid';
import { useEventTimes } from './EventRow';
import { hoursOf, type Hour } from './hours';
import { Pager } from './Pager';
import { useEventsOn } from './queries';
import { strings } from './strings';

/** The week, and under it the chosen day hour by hour. A tap on a free hour starts an event there. */
export function DayView({ day, onChoose }: { day: Day; onChoose(day: Day): void }): ReactNode {
  const { timeZone } = useProfile().company;
  const events = useEventsOn(day);
  return (
    <List
      from={{ ...events, data: events.data && hoursOf(day, events.data, timeZone) }}
      controls={
        <>
          <Pager
            day={day}
            back={{ label: strings.previousWeek, onPress: () => onChoose(shiftDay(day, -7)) }}
            forward={{ label: strings.nextWeek, onPress: () => onChoose(shiftDay(day, 7)) }}
          />
          <DayGrid weeks={[weekAround(day)]} chosenDay={day} onChoose={onChoose} />
        </>
      }
      empty={{ glyph: CalendarDays, title: strings.empty, hint: strings.emptyHint }}
      renderItem={(hour) => <HourRow day={day} hour={hour} />}
    />
  );
}

function HourRow({
  day,
  hour: { id: time, events, ongoing },
}: {
  day: Day;
  hour: Hour;
}): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();
  const label = useFormat().day(`${day}T${time}`, 'hour');
  return (
    <Row style={[styles.hour, { backgroundColor: colors.surface }]}>
      <Text variant="caption" color="muted" style={styles.label}>
        {label}
      </Text>
      <Column fills gap="xs">
        {ongoing.map((event) => (
          <OngoingBlock key={event.id} event={event} />
        ))}
        {events.map((event) => (
          <EventBlock key={event.id} event={event} />
        ))}
        {ongoing.length + events.length === 0 && (
          <Tappable
            aria-label={strings.newEventAt(label)}
            onPress={() => navigation.navigate('EventEditor', { day, time })}
          />
        )}
      </Column>
    </Row>
  );
}

function EventBlock({ event }: { event: CalendarEvent }): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();
  const times = useEventTimes({ event, namesDay: false });
  return (
    <Tappable
      onPress={() => navigation.navigate('Event', { id: event.id })}
      style={[styles.block, { backgroundColor: colors.accentSoft }]}
    >
      <Text variant="strong">{event.title}</Text>
      <Text variant="caption" color="accent">
        {times}
      </Text>
    </Tappable>
  );
}

function OngoingBlock({ event }: { event: CalendarEvent }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Tappable
      onPress={() => navigation.navigate('Event', { id: event.id })}
      style={[styles.block, { backgroundColor: useColors().mutedSoft }]}
    >
      <Text variant="caption" color="muted" numberOfLines={1}>
        {strings.ongoing(event.title)}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  hour: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  label: { minWidth: 40 },
  block: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.md },
});
