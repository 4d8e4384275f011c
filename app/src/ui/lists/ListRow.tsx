import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '../Amount';
import { Chip, type ChipLook } from '../Chip';
import { Icon, IconBadge, type Glyph } from '../Icon';
import { Column, Row } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useColors } from '../theme';
import { space, type Tone } from '../tokens';

interface Props {
  title: string;
  /** Shown under the title, with the missing ones left out. */
  details?: (string | null | undefined | false)[];
  glyph?: Glyph;
  tone?: Tone;
  amount?: number;
  chip?: ChipLook;
  end?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  details = [],
  glyph,
  tone,
  amount,
  chip,
  end,
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  // A comma, since a middle dot beside Arabic-Indic digits reads as a zero.
  const subtitle = details.filter(Boolean).join('، ');
  const hasEnd = amount !== undefined || Boolean(chip) || Boolean(end);

  const content = (
    <Row style={[styles.row, { backgroundColor: colors.surface }]}>
      {glyph && <IconBadge glyph={glyph} tone={tone} />}
      <Column fills>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== '' && (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Column style={styles.end}>
        {amount !== undefined && <Amount value={amount} />}
        {chip && <Chip {...chip} />}
        {end}
        {onPress && !hasEnd && <Icon glyph={ChevronLeft} />}
      </Column>
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{content}</Tappable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.md },
  end: { alignItems: 'flex-end', maxWidth: '60%' },
});
