import { monthOf, type Day } from '@mizan/domain/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/profile';
import { useFormat } from '../../ui/format';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useEventCounts } from './queries';
import { strings } from './strings';

interface Props {
  weeks: Day[][];
  chosenDay: Day;
  onChoose(day: Day): void;
}

// Seven columns cannot widen with the text.
const MOST_TEXT_SCALE = 1.3;

/** Rows run right to left like the rest of the app, so Sunday stands at the right. */
export function DayGrid({ weeks, chosenDay, onChoose }: Props): ReactNode {
  const format = useFormat();
  const eventCounts = useEventCounts(chosenDay);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="tag"
            color="muted"
            isCentered
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            style={styles.weekday}
          >
            {format.day(day, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) => (
            <DayCell
              key={day}
              day={day}
              chosenDay={chosenDay}
              eventCount={eventCounts[day]}
              onChoose={onChoose}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface CellProps extends Omit<Props, 'weeks'> {
  day: Day;
  eventCount: number | undefined;
}

function DayCell({ day, chosenDay, eventCount, onChoose }: CellProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const isToday = useToday() === day;
  const isChosen = day === chosenDay;
  const ink = monthOf(day) === monthOf(chosenDay) ? 'text' : 'muted';
  const markColor = isChosen ? colors.onAccent : colors.accent;
  const name = format.day(day, 'weekdayShortDate');

  return (
    <Tappable
      aria-label={eventCount ? `${name}، ${format.count(eventCount, strings.events)}` : name}
      aria-valuetext={isToday ? strings.today : undefined}
      aria-selected={isChosen}
      onPress={() => onChoose(day)}
      style={[
        styles.cell,
        isToday && { backgroundColor: colors.accentSoft },
        isChosen && { backgroundColor: colors.accent },
      ]}
    >
      <Text
        variant={ink === 'text' ? 'strong' : 'caption'}
        color={isChosen ? 'onAccent' : ink}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
      >
        {format.day(day, 'dayOfMonth')}
      </Text>
      <View style={[styles.mark, eventCount !== undefined && { backgroundColor: markColor }]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.xs, paddingBottom: space.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: space.xs },
  cell: { flex: 1, alignItems: 'center', borderRadius: radius.md },
  // A dash, since a dot beside Arabic-Indic digits reads as a zero.
  mark: { width: space.md, height: 3, borderRadius: radius.full },
});
