import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../layout';
import type { Option } from '../options';
import { OptionSheet } from '../OptionSheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useColors } from '../theme';
import { radius, space } from '../tokens';

interface Props<Value> {
  title: string;
  /** What the filter says while it is off. */
  allLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function Filter<Value>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  return (
    <>
      <FilterButton
        label={chosen?.label ?? allLabel}
        isOn={chosen !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: undefined, label: allLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FilterButton({
  label,
  isOn,
  onPress,
}: {
  label: string;
  isOn: boolean;
  onPress(): void;
}): ReactNode {
  const colors = useColors();
  const ink = isOn ? 'onAccent' : 'text';
  return (
    <Tappable onPress={onPress}>
      <Row
        gap="xs"
        style={[
          styles.pill,
          { backgroundColor: isOn ? colors.accent : colors.surface, borderColor: colors.divider },
        ]}
      >
        <Text variant="label" color={ink} numberOfLines={1}>
          {label}
        </Text>
        <Icon glyph={ChevronDown} color={ink} size={16} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    borderWidth: 1,
  },
});
