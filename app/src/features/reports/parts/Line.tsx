import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '../../../ui/Amount';
import { ShareBar, type Share } from '../../../ui/charts/ShareBar';
import { Column } from '../../../ui/layout';
import { SplitRow } from '../../../ui/lists/SplitRow';
import { Tappable } from '../../../ui/Tappable';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { space } from '../../../ui/tokens';

interface Props {
  label: string;
  detail?: string;
  amount: number;
  /** Draws the amount as a part of that whole. */
  share?: Omit<Share, 'part'>;
  isTotal?: boolean;
  onPress?: () => void;
}

/** One line of a report. */
export function Line({ label, detail, amount, share, isTotal, onPress }: Props): ReactNode {
  const colors = useColors();
  const totalColor = amount < 0 ? colors.dangerSoft : colors.accentSoft;
  const backgroundColor = isTotal ? totalColor : colors.surface;

  const content = (
    <Column gap="sm" style={[styles.line, { backgroundColor }]}>
      <SplitRow end={<Amount value={amount} variant={isTotal || share ? 'heading' : 'strong'} />}>
        <Text variant={isTotal ? 'strong' : 'body'}>{label}</Text>
        {detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </SplitRow>
      {share && <ShareBar part={amount} {...share} />}
    </Column>
  );
  return onPress ? <Tappable onPress={onPress}>{content}</Tappable> : content;
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
