import { ticketFilters, ticketPriorities, type TicketPriority } from '@mizan/domain/api/tickets';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { Filter } from '../../ui/lists/Filter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { useDebouncedSearch } from '../../ui/lists/useDebouncedSearch';
import { optionsOf, type Option } from '../../ui/options';
import { common } from '../../ui/strings';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useTickets } from './queries';
import { priorityNames, statusNames, strings } from './strings';
import { TicketRow } from './TicketRow';

type MyPart = 'assignee' | 'author';

const myParts: Option<MyPart>[] = [
  { value: 'assignee', label: strings.assignedToMe },
  { value: 'author', label: strings.openedByMe },
];

export function TicketListScreen({ navigation, route }: ScreenProps<'Tickets'>): ReactNode {
  const { user } = useProfile();
  const [status, setStatus] = useState(route.params.status);
  const [priority, setPriority] = useState<TicketPriority>();
  const [myPart, setMyPart] = useState<MyPart>();
  const [typed, setTyped] = useState('');
  const search = useDebouncedSearch(typed);
  const tickets = useTickets({
    status,
    priority,
    search,
    assigneeId: myPart === 'assignee' ? user.id : undefined,
    createdBy: myPart === 'author' ? user.id : undefined,
  });

  const add = {
    label: strings.newTicket,
    glyph: Plus,
    onPress: () => navigation.navigate('TicketEditor'),
  };
  useHeaderButton(add);

  return (
    <List
      from={tickets}
      controls={
        <ListControls search={{ label: strings.search, value: typed, onChange: setTyped }}>
          <Filter
            title={common.status}
            allLabel={strings.anyStatus}
            options={optionsOf(ticketFilters, statusNames)}
            value={status}
            onChange={setStatus}
          />
          <Filter
            title={strings.tickets}
            allLabel={strings.all}
            options={myParts}
            value={myPart}
            onChange={setMyPart}
          />
          <Filter
            title={strings.priority}
            allLabel={strings.anyPriority}
            options={optionsOf(ticketPriorities, priorityNames)}
            value={priority}
            onChange={setPriority}
          />
        </ListControls>
      }
      isFiltered={Boolean(search ?? priority ?? myPart)}
      empty={{ glyph: LifeBuoy, title: strings.empty, hint: strings.emptyHint, nextStep: add }}
      renderItem={(ticket) => <TicketRow ticket={ticket} />}
    />
  );
}
