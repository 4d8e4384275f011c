import type { Ticket, TicketStatus } from '@mizan/domain/api/tickets';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import type { ChipLook } from '../../ui/Chip';
import { ListRow } from '../../ui/lists/ListRow';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/tokens';
import { useRecentMoment } from '../../ui/useRecentMoment';
import { useColleagueName } from '../colleagues/queries';
import { priorityNames, statusNames } from './strings';

const tones: Record<TicketStatus, Tone> = {
  open: 'warning',
  inProgress: 'info',
  resolved: 'accent',
  closed: 'muted',
};

export function ticketChip({ status }: Ticket): ChipLook {
  return { label: statusNames[status], tone: tones[status] };
}

export function TicketRow({ ticket }: { ticket: Ticket }): ReactNode {
  const navigation = useAppNavigation();
  const nameOf = useColleagueName();
  const recentMoment = useRecentMoment();
  return (
    <ListRow
      title={ticket.subject}
      details={[nameOf(ticket.createdBy), recentMoment(ticket.at)]}
      chip={ticketChip(ticket)}
      end={
        ticket.priority === 'high' && (
          <Text variant="tag" color="danger">
            {priorityNames.high}
          </Text>
        )
      }
      onPress={() => navigation.navigate('Ticket', { id: ticket.id })}
    />
  );
}
