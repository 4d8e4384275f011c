import type { Waiting } from '@mizan/domain/api/dashboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Section } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { Icon, type Glyph } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { strings, waitingCounts } from './strings';

interface Errand {
  kind: keyof Waiting;
  glyph: Glyph;
  open(): void;
}

export function WaitingStrip({ waiting }: { waiting: Waiting }): ReactNode {
  const { navigate } = useAppNavigation();
  const colors = useColors();
  const format = useFormat();
  const errands: Errand[] = [
    { kind: 'heldSales', glyph: ReceiptText, open: () => navigate('Invoices', { status: 'held' }) },
    {
      kind: 'newOrders',
      glyph: ShoppingBag,
      open: () => navigate('Tabs', { screen: 'Inbox', params: { section: 'orders' } }),
    },
    {
      kind: 'unhandledThreads',
      glyph: MessageCircle,
      open: () => navigate('Tabs', { screen: 'Inbox', params: { section: 'messages' } }),
    },
    { kind: 'leaveToDecide', glyph: TreePalm, open: () => navigate('LeaveQueue') },
    {
      kind: 'myTasks',
      glyph: ListChecks,
      open: () => navigate('Tasks', { isMine: true, status: 'unfinished' }),
    },
  ];
  const due = errands.filter(({ kind }) => waiting[kind] > 0);
  if (due.length === 0) return null;

  return (
    <Section title={strings.waiting}>
      <Row gap="sm" wraps>
        {due.map(({ kind, glyph, open }) => (
          <Tappable
            key={kind}
            onPress={open}
            style={[styles.errand, { backgroundColor: colors.surface }]}
          >
            <Icon glyph={glyph} color="accent" size={18} />
            <Text variant="label">{format.count(waiting[kind], waitingCounts[kind])}</Text>
          </Tappable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  errand: {
    flexGrow: 1,
    minWidth: '48.5%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingStart: space.md,
    paddingEnd: space.xs,
    borderRadius: radius.md,
  },
});
