import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InboxSection, TabRoutes } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { ChoiceInput } from '../../ui/forms/ChoiceField';
import { space } from '../../ui/tokens';
import { ThreadList } from '../messages/ThreadList';
import { OrderList } from '../orders/OrderList';
import { useInboxCounts } from './queries';
import { strings } from './strings';

export function InboxTab({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Inbox'>): ReactNode {
  const format = useFormat();
  const { newOrders, unhandledThreads } = useInboxCounts();
  const section = route.params?.section ?? 'orders';
  const counted = (label: string, count: number): string =>
    count > 0 ? `${label} (${format.digits(count)})` : label;

  return (
    <>
      <View style={styles.sections}>
        <ChoiceInput<InboxSection>
          options={[
            { value: 'orders', label: counted(strings.orders, newOrders) },
            { value: 'messages', label: counted(strings.messages, unhandledThreads) },
          ]}
          value={section}
          onChange={(chosen) => navigation.setParams({ section: chosen })}
        />
      </View>
      {section === 'orders' ? <OrderList /> : <ThreadList />}
    </>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
