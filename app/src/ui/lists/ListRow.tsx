import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amount, Quantity } from '../Amount';
import { Chip, type ChipLook } from '../Chip';
import { Icon, IconBadge, type Glyph } from '../Icon';
import { Column, Row } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useColors } from '../theme';
import { space, type Tone } from '../tokens';
import { SplitRow } from './SplitRow';

interface Props {
  title: string;
  /** Shown under the title, with the missing ones left out. */
  details?: (string | null | undefined | false)[];
  glyph?: Glyph;
  tone?: Tone;
  amount?: number;
  /** Stands where the amount would, in a row about stock. */
  quantity?: { value: number; unit: string };
  chip?: ChipLook;
  end?: ReactNode;
  /** Shows a tick, in a list to choose from. */
  isChosen?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  details = [],
  glyph,
  tone,
  amount,
  quantity,
  chip,
  end,
  isChosen,
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  // A comma, since a middle dot beside Arabic-Indic digits reads as a zero.
  const subtitle = details.filter(Boolean).join('، ');
  const hasEnd = amount !== undefined || Boolean(quantity ?? chip ?? end);

  const words = (
    <>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      {subtitle !== '' && (
        <Text variant="caption" color="muted" numberOfLines={3}>
          {subtitle}
        </Text>
      )}
    </>
  );
  const figures = (
    <>
      {amount !== undefined && <Amount value={amount} />}
      {quantity && <Quantity {...quantity} />}
      {chip && <Chip {...chip} />}
      {end}
    </>
  );
  const content = (
    <Row style={[styles.row, { backgroundColor: colors.surface }]}>
      {glyph && <IconBadge glyph={glyph} tone={tone} />}
      <Column fills>{hasEnd ? <SplitRow end={figures}>{words}</SplitRow> : words}</Column>
      {isChosen && <Icon glyph={Check} color="accent" />}
      {onPress && !hasEnd && <Icon glyph={ChevronLeft} />}
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{content}</Tappable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.md },
});
