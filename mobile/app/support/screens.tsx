import { Stack } from '@/navigation/routes';
import { NewTicketScreen } from './NewTicketScreen';
import { TicketScreen } from './TicketScreen';

export const supportScreens = () => (
  <Stack.Group>
    <Stack.Screen name="NewTicket" component={NewTicketScreen} options={{ title: 'New ticket' }} />
    <Stack.Screen name="Ticket" component={TicketScreen} options={{ title: 'Ticket' }} />
  </Stack.Group>
);
