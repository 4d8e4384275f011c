import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, space, type Tone } from './tokens';

export interface ChipLook {
  label: string;
  tone: Tone;
}

export function Chip({ label, tone }: ChipLook): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: useColors()[`${tone}Soft`] }]}>
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.sm },
});
