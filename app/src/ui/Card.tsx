import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Divider } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, space } from './tokens';

interface Props {
  title?: string;
  children: ReactNode;
}

export function Section({ title, children }: Props): ReactNode {
  return (
    <Column gap="sm">
      {title && (
        <Text role="heading" variant="label" color="muted" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </Column>
  );
}

/** A padded surface, for fields and facts. */
export function Card({ title, children }: Props): ReactNode {
  const colors = useColors();
  return (
    <Section title={title}>
      <View style={[styles.surface, styles.padded, { backgroundColor: colors.surface }]}>
        {children}
      </View>
    </Section>
  );
}

/** A surface of rows with lines between them. With no rows it shows nothing. */
export function RowGroup({ title, children }: Props): ReactNode {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Section title={title}>
      <View style={[styles.surface, { backgroundColor: colors.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.xs },
  surface: { borderRadius: radius.lg, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
});
