import { canSendOthersQueue } from '@mizan/domain/permissions';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../data/profile';
import { ActionButton } from '../../ui/ActionButton';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { List } from '../../ui/lists/List';
import { space } from '../../ui/tokens';
import { useOthersQueues, useQueue, useQueueActions } from './queries';
import { QueuedRow } from './QueuedRow';
import { strings } from './strings';

export function OutboxScreen(): ReactNode {
  const { user } = useProfile();
  return (
    <List
      from={useQueue()}
      header={canSendOthersQueue(user) ? <OthersQueues /> : undefined}
      renderItem={({ entry }) => <QueuedRow entry={entry} />}
      empty={{ glyph: CloudCheck, title: strings.empty, hint: strings.emptyHint }}
    />
  );
}

function OthersQueues(): ReactNode {
  const format = useFormat();
  const queues = useOthersQueues();
  const { adopt } = useQueueActions();
  if (queues.length === 0) return null;

  return (
    <View style={styles.others}>
      <Card title={strings.othersQueues}>
        {queues.map(({ userId, userName, count }) => (
          <Fragment key={userId}>
            <Fact label={userName} value={format.count(count, strings.records)} />
            <ActionButton
              look="secondary"
              label={strings.sendOthers}
              action={() => adopt(userId)}
            />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  others: { padding: space.lg },
});
