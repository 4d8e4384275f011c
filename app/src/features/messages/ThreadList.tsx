import type { MessageThread, ThreadQuery } from '@mizan/domain/api/messages';
import { dayOf } from '@mizan/domain/days';
import { useAtomValue } from 'jotai';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactNode } from 'react';
import { branchFilterAtom } from '../../data/atoms';
import { useProfile, useToday } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { Filter } from '../../ui/lists/Filter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { useDebouncedSearch } from '../../ui/lists/useDebouncedSearch';
import { optionsOf } from '../../ui/options';
import { common } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useConnectStep } from '../websiteConnections/useConnectStep';
import { useThreads } from './queries';
import { strings } from './strings';

const stateOptions = optionsOf(['false', 'true'], {
  false: strings.unhandled,
  true: strings.handled,
});

export function ThreadList(): ReactNode {
  const branchId = useAtomValue(branchFilterAtom);
  const [typed, setTyped] = useState('');
  const [handled, setHandled] = useState<ThreadQuery['handled']>();
  const search = useDebouncedSearch(typed);
  const nextStep = useConnectStep();

  return (
    <List
      from={useThreads({ handled, branchId, search })}
      controls={
        <ListControls search={{ label: strings.search, value: typed, onChange: setTyped }}>
          <Filter
            title={common.status}
            allLabel={strings.anyState}
            options={stateOptions}
            value={handled}
            onChange={setHandled}
          />
          <BranchFilter />
        </ListControls>
      }
      isFiltered={Boolean(search ?? handled ?? branchId)}
      empty={{ glyph: MessagesSquare, title: strings.empty, hint: strings.emptyHint, nextStep }}
      renderItem={(thread) => <ThreadRow thread={thread} />}
    />
  );
}

function ThreadRow({ thread }: { thread: MessageThread }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { timeZone } = useProfile().company;
  const isToday = useToday() === dayOf(new Date(thread.lastAt), timeZone);
  return (
    <ListRow
      title={thread.customer?.name ?? thread.customerName}
      details={[thread.preview]}
      chip={thread.handled ? undefined : { label: strings.unhandled, tone: 'warning' }}
      end={
        <Text variant="caption" color="muted">
          {format.moment(thread.lastAt, isToday ? 'time' : 'date')}
        </Text>
      }
      onPress={() => navigation.navigate('MessageThread', { id: thread.id })}
    />
  );
}
