import { limits } from '@mizan/domain/limits';
import SearchGlyph from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../Button';
import { Input } from '../forms/Input';
import { Icon } from '../Icon';
import { Column, Row } from '../layout';
import { common } from '../strings';
import { useColors } from '../theme';
import { radius, space } from '../tokens';

interface Search {
  label: string;
  value: string;
  onChange(value: string): void;
  onSubmit?: (value: string) => void;
  /** A button inside the field. */
  end?: ReactNode;
}

/** A search field above a row of filters. Either can be left out. */
export function ListControls({
  search,
  children,
}: {
  search?: Search;
  children?: ReactNode;
}): ReactNode {
  return (
    <Column gap="xs" style={styles.controls}>
      {search && <SearchField {...search} />}
      {children && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filters}
        >
          {children}
        </ScrollView>
      )}
    </Column>
  );
}

function SearchField({ label, value, onChange, onSubmit, end }: Search): ReactNode {
  const colors = useColors();
  return (
    <Row gap="sm" style={[styles.search, { backgroundColor: colors.mutedSoft }]}>
      <Icon glyph={SearchGlyph} />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={({ nativeEvent }) => onSubmit?.(nativeEvent.text)}
        maxLength={limits.nameLength}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
      />
      {value !== '' && (
        <IconButton label={common.clear} glyph={X} color="muted" onPress={() => onChange('')} />
      )}
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: space.sm },
  search: { marginHorizontal: space.lg, paddingStart: space.md, borderRadius: radius.md },
  filters: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
});
