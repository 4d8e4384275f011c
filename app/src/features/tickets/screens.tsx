import { Stack } from '../../navigation/routes';
import { strings } from './strings';
import { TicketEditorScreen } from './TicketEditorScreen';
import { TicketListScreen } from './TicketListScreen';
import { TicketScreen } from './TicketScreen';

export const ticketScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Tickets"
      component={TicketListScreen}
      options={{ title: strings.tickets }}
    />
    <Stack.Screen
      name="Ticket"
      component={TicketScreen}
      getId={({ params }) => params.id}
      options={{ title: strings.ticket }}
    />
    <Stack.Screen
      name="TicketEditor"
      component={TicketEditorScreen}
      options={{ title: strings.newTicket }}
    />
  </Stack.Group>
);
