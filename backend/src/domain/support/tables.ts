import type { Ticket, TicketMessage } from '@school-wallet/contract';
import type { Listed } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    tickets: Listed<Ticket & { school_id: string }>;
    ticket_messages: Listed<TicketMessage>;
  }
}
