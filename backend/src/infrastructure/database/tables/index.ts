import type { AccountTables } from './accounts';
import type { LimitTables } from './limits';
import type { MessageTables } from './messages';
import type { MoneyTables } from './money';
import type { RecoveryTables } from './recovery';
import type { RosterTables } from './roster';

/** The schema as Kysely sees it. Times are read and written as `Instant` strings. */
export interface Tables
  extends AccountTables, MoneyTables, LimitTables, MessageTables, RecoveryTables, RosterTables {}
