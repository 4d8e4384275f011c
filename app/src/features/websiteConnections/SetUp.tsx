import type { WebsiteConnection } from '@mizan/domain/api/websiteConnections';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../data/phone';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { leftToRight } from '../../ui/format';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { setUpHints, strings } from './strings';

/** The addresses and the secret, each to be copied into the website. */
export function SetUp({ connection }: { connection: WebsiteConnection }): ReactNode {
  const { id, kind, secret } = connection;
  const { serverUrl } = useDevice();
  const addressOf = (topic: string): string => `${serverUrl}/webhooks/${topic}?connection=${id}`;

  return (
    <Card title={strings.setUp}>
      <Text color="muted">{setUpHints[kind]}</Text>
      <Copyable label={strings.ordersAddress} value={addressOf('orders')} />
      {kind === 'custom' && (
        <>
          <Copyable label={strings.messagesAddress} value={addressOf('messages')} />
          <Copyable label={strings.repliesAddress} value={addressOf('replies')} />
        </>
      )}
      <Copyable label={strings.secret} value={secret} />
    </Card>
  );
}

function Copyable({ label, value }: { label: string; value: string }): ReactNode {
  const device = useDevice();
  const [copiedValue, setCopiedValue] = useState<string>();
  const isCopied = copiedValue === value;

  async function copy(): Promise<void> {
    await device.copyText(value);
    device.signalSuccess();
    setCopiedValue(value);
  }

  return (
    <>
      <Divider />
      <Row gap="sm">
        <Column fills>
          <Text variant="label">{label}</Text>
          <Text variant="caption" color="muted">
            {leftToRight(value)}
          </Text>
        </Column>
        <IconButton
          label={isCopied ? strings.copied(label) : strings.copy(label)}
          glyph={isCopied ? Check : Copy}
          onPress={copy}
        />
      </Row>
    </>
  );
}
