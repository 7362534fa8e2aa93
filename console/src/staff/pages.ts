import type { ComponentType } from 'react';
import { AccountPage } from '../accounts/AccountPage';
import { AccountsPage } from '../accounts/AccountsPage';
import { AccountHelpPage, SignInHelpPage } from '../accounts/SignInHelpPage';
import { AuditPage } from '../reports/AuditPage';
import { ReconciliationPage } from '../reports/ReconciliationPage';
import { StatementPage } from '../reports/StatementPage';
import { RosterPage } from '../roster/RosterPage';
import { BandsPage } from '../school/BandsPage';
import { MerchantsPage } from '../school/MerchantsPage';
import { PolicyPage } from '../school/PolicyPage';
import { TicketPage, TicketsPage } from '../tickets/TicketPages';
import { TopUpPage, TopUpsPage } from '../topups/TopUpPages';
import { PasswordPage } from './PasswordPage';

interface StaffPage {
  path: string;
  /** Its name in the menu, if it is listed there. */
  menu?: string;
  component: ComponentType;
}

export const PAGES: [StaffPage, ...StaffPage[]] = [
  { path: '/accounts', menu: 'Accounts', component: AccountsPage },
  { path: '/accounts/:id', component: AccountPage },
  { path: '/roster', menu: 'Roster', component: RosterPage },
  { path: '/sign-in-help', menu: 'Sign-in help', component: SignInHelpPage },
  { path: '/sign-in-help/:id', component: AccountHelpPage },
  { path: '/tickets', menu: 'Tickets', component: TicketsPage },
  { path: '/tickets/:id', component: TicketPage },
  { path: '/topups', menu: 'Top-ups', component: TopUpsPage },
  { path: '/topups/:id', component: TopUpPage },
  { path: '/merchants', menu: 'Merchants', component: MerchantsPage },
  { path: '/bands', menu: 'Bands', component: BandsPage },
  { path: '/policy', menu: 'Policy', component: PolicyPage },
  { path: '/statements', menu: 'Statements', component: StatementPage },
  { path: '/reconciliation', menu: 'Reconciliation', component: ReconciliationPage },
  { path: '/audit', menu: 'Audit trail', component: AuditPage },
  { path: '/password', menu: 'Your password', component: PasswordPage },
];
