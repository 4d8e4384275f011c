import type { ReactNode } from 'react';
import { Card } from './Card';
import { Chip, type ChipLook } from './Chip';
import { Column, Divider, Row } from './layout';
import { Text } from './Text';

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
      <Row>
        <Column fills>
          <Text role="heading" variant="heading" selectable>
            {title}
          </Text>
        </Column>
        {chip && <Chip {...chip} />}
      </Row>
      {text ? <Text selectable>{text}</Text> : null}
      <Divider />
      {children}
    </Card>
  );
}
