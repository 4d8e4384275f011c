import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Chip, type ChipLook } from './Chip';
import { Divider, Row } from './layout';
import { Text } from './Text';
import { space } from './tokens';

interface Props {
  title: string;
  chip?: ChipLook;
  text?: string;
  children: ReactNode;
}

/** How a record with no amount opens: its title, its state, its own words and then its facts. */
export function TitleCard({ title, chip, text, children }: Props): ReactNode {
  return (
    <Card>
      <Row wraps style={styles.head}>
        <Text role="heading" variant="heading" selectable>
          {title}
        </Text>
        {chip && <Chip {...chip} />}
      </Row>
      {text ? <Text selectable>{text}</Text> : null}
      <Divider />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { justifyContent: 'space-between', rowGap: space.xs },
});
