import type { Day, Instant, NotificationKind, NotificationSubject } from '@school-wallet/contract';
import type { SmsStatus } from '@school-wallet/contract/staff';
import type { Generated } from 'kysely';
import type { Listed } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    notifications: Listed<{
      user_id: string;
      kind: NotificationKind;
      title: string;
      body: string;
      subject: NotificationSubject;
      /** How many events were folded into it. */
      times: Generated<number>;
      read: Generated<boolean>;
      created_at: Instant;
    }>;
    sms_messages: Listed<{
      user_id: string | null;
      phone: string | null;
      kind: string;
      urgent: boolean;
      /** Held only while the message waits. */
      sealed_text: string | null;
      status: SmsStatus['status'];
      detail: string | null;
      attempts: Generated<number>;
      /** The attempts in which the gateway may have taken it. */
      hand_overs: Generated<number>;
      /** An alert counts toward its reader's daily cap. */
      is_alert: Generated<boolean>;
      ward_id: string | null;
      /** The day toward whose cap this alert was counted. */
      counted_on: Day | null;
      next_attempt_at: Instant;
      expires_at: Instant;
      created_at: Instant;
    }>;
  }
}
