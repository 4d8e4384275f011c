import type { TeamOverview } from '@mizan/domain/api/team';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { badgeText } from '../../ui/badgeText';
import { useFormat } from '../../ui/format';
import { IconBadge, type Glyph } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { strings } from './strings';

export function Shortcuts({ overview }: { overview: TeamOverview | undefined }): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <View style={[styles.shortcuts, { backgroundColor: useColors().surface }]}>
      <Shortcut
        glyph={ListChecks}
        label={strings.tasks}
        count={overview?.myOpenTaskCount}
        onPress={() => navigate('Tasks', { status: 'unfinished' })}
      />
      <Shortcut
        glyph={LifeBuoy}
        label={strings.tickets}
        count={overview?.openTicketCount}
        onPress={() => navigate('Tickets', { status: 'unresolved' })}
      />
      <Shortcut
        glyph={TreePalm}
        label={strings.leave}
        count={overview?.leaveToDecideCount}
        onPress={() => navigate('LeaveRequests')}
      />
      <Shortcut
        glyph={CalendarDays}
        label={strings.calendar}
        onPress={() => navigate('Calendar', {})}
      />
    </View>
  );
}

interface Props {
  glyph: Glyph;
  label: string;
  /** How many wait for the user there. */
  count?: number;
  onPress(): void;
}

function Shortcut({ glyph, label, count = 0, onPress }: Props): ReactNode {
  const colors = useColors();
  // Two to a row in large text, else four.
  const flexBasis = useHasLargeText() ? '40%' : '20%';
  const badge = badgeText(count, useFormat());
  return (
    <Tappable
      aria-label={label}
      aria-valuetext={count > 0 ? badge : undefined}
      onPress={onPress}
      style={[styles.shortcut, { flexBasis }]}
    >
      <View>
        <IconBadge glyph={glyph} size={48} />
        {count > 0 && (
          <View style={[styles.count, { backgroundColor: colors.accent }]}>
            <Text variant="tag" color="onAccent" isCentered maxFontSizeMultiplier={1.3}>
              {badge}
            </Text>
          </View>
        )}
      </View>
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
  },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.md,
  },
  count: {
    position: 'absolute',
    top: -space.xs,
    end: -space.xs,
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
  },
});
