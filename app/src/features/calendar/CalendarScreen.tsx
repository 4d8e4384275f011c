import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ChoiceInput } from '../../ui/forms/ChoiceField';
import { Column, Row } from '../../ui/layout';
import { optionsOf } from '../../ui/options';
import { space } from '../../ui/tokens';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { DayView } from './DayView';
import { MonthView } from './MonthView';
import { strings } from './strings';

const views = optionsOf(['month', 'day'], { month: strings.month, day: strings.day });

export function CalendarScreen({ navigation, route }: ScreenProps<'Calendar'>): ReactNode {
  const today = useToday();
  const [day, setDay] = useState(route.params.day ?? today);
  const [view, setView] = useState<'month' | 'day'>('month');

  useHeaderButton({
    label: strings.newEvent,
    glyph: Plus,
    onPress: () => navigation.navigate('EventEditor', { day }),
  });

  return (
    <Column fills>
      <Row style={styles.views}>
        <Column fills>
          <ChoiceInput options={views} value={view} onChange={setView} />
        </Column>
        <Button look="plain" label={strings.today} onPress={() => setDay(today)} />
      </Row>
      {view === 'month' ? (
        <MonthView day={day} onChoose={setDay} />
      ) : (
        <DayView day={day} onChoose={setDay} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  views: { paddingStart: space.lg, paddingVertical: space.xs },
});
