import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { syncFaultAtom } from '../../data/atoms';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { useFormat } from '../../ui/format';
import { useQueue } from './queries';
import { strings } from './strings';

export function QueueBanner(): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const fault = useAtomValue(syncFaultAtom);
  const queue = useQueue().data ?? [];
  const refused = queue.filter(({ entry }) => entry.state === 'refused').length;
  const waiting = queue.length - refused;
  const open = (): void => navigation.navigate('Outbox');

  return (
    <>
      {fault && <Banner tone="danger" text={strings.faults[fault]} />}
      {refused > 0 && (
        <Banner
          tone="danger"
          text={strings.refusedCount(format.count(refused, strings.records))}
          onPress={open}
        />
      )}
      {waiting > 0 && (
        <Banner
          tone="warning"
          glyph={Clock}
          text={strings.waitingCount(format.count(waiting, strings.records))}
          onPress={open}
        />
      )}
    </>
  );
}
