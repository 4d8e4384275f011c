import type { Day } from '@mizan/domain/days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/Button';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

interface Step {
  label: string;
  onPress(): void;
}

/** The past lies to the right. */
export function Pager({ day, back, forward }: { day: Day; back: Step; forward: Step }): ReactNode {
  const format = useFormat();
  return (
    <Row style={styles.pager}>
      <IconButton {...back} glyph={ChevronRight} />
      <Text role="heading" variant="heading">
        {format.day(day, 'month')}
      </Text>
      <IconButton {...forward} glyph={ChevronLeft} />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { justifyContent: 'space-between', paddingHorizontal: space.sm },
});
