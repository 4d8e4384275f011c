import { ticketStatuses, type Ticket } from '@mizan/domain/api/tickets';
import { canHandleTicket } from '@mizan/domain/permissions';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { Fact } from '../../ui/Fact';
import { SavedChoice } from '../../ui/forms/SavedChoice';
import { Loaded } from '../../ui/Loaded';
import { optionsOf } from '../../ui/options';
import { common } from '../../ui/strings';
import { TitleCard } from '../../ui/TitleCard';
import { useAction } from '../../ui/useAction';
import { useRecentMoment } from '../../ui/useRecentMoment';
import { useColleague } from '../colleagues/queries';
import { UserInput } from '../colleagues/UserField';
import { CommentThread } from '../comments/CommentThread';
import { useAssignTicket, useSetTicketStatus, useTicket } from './queries';
import { priorityNames, statusNames, strings } from './strings';
import { ticketChip } from './TicketRow';

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactNode {
  return (
    <Loaded from={useTicket(route.params.id)}>
      {(ticket) => <TicketDetail ticket={ticket} />}
    </Loaded>
  );
}

function TicketDetail({ ticket }: { ticket: Ticket }): ReactNode {
  const { user } = useProfile();
  const recentMoment = useRecentMoment();
  const author = useColleague(ticket.createdBy);
  const assignee = useColleague(ticket.assigneeId);

  return (
    <CommentThread parentType="ticket" parentId={ticket.id}>
      <TitleCard title={ticket.subject} chip={ticketChip(ticket)} text={ticket.body}>
        <Fact label={strings.openedBy} value={author?.displayName} />
        <Fact label={common.date} value={recentMoment(ticket.at)} />
        <Fact label={strings.priority} value={priorityNames[ticket.priority]} />
        {author && canHandleTicket(user, ticket, author) ? (
          <Handling ticket={ticket} />
        ) : (
          <>
            <Fact
              label={strings.assignee}
              value={ticket.assigneeId ? assignee?.displayName : strings.unassigned}
            />
            {user.id === ticket.createdBy && <AuthorActions ticket={ticket} />}
          </>
        )}
      </TitleCard>
    </CommentThread>
  );
}

function Handling({ ticket }: { ticket: Ticket }): ReactNode {
  const setStatus = useSetTicketStatus(ticket.id);
  const assign = useAssignTicket(ticket.id);
  const { run, failure } = useAction();
  return (
    <>
      <UserInput
        label={strings.assignee}
        placeholder={strings.unassigned}
        value={ticket.assigneeId}
        onChange={(userId) => run(() => assign(userId))}
        onClear={() => run(() => assign(null))}
      />
      {failure && <Banner tone="danger" text={failure} />}
      <SavedChoice
        label={common.status}
        options={optionsOf(ticketStatuses, statusNames)}
        value={ticket.status}
        save={setStatus}
      />
    </>
  );
}

function AuthorActions({ ticket: { id, status } }: { ticket: Ticket }): ReactNode {
  const setStatus = useSetTicketStatus(id);
  return (
    <>
      {status !== 'closed' && (
        <ActionButton look="secondary" label={strings.close} action={() => setStatus('closed')} />
      )}
      {(status === 'resolved' || status === 'closed') && (
        <ActionButton look="plain" label={strings.reopen} action={() => setStatus('open')} />
      )}
    </>
  );
}
