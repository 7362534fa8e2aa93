import type { Instant, Role } from '@school-wallet/contract';
import type { StaffRole } from '@school-wallet/contract/staff';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    users: {
      id: Generated<string>;
      account_id: string;
      role: Role;
      full_name: string;
      phone: string | null;
      /** A student's school, or the school that issued a guardian's account. */
      school_id: string;
      admission_number: string | null;
      class: string | null;
      password_hash: string;
      must_change_password: boolean;
      temporary_password_lapses_at: Instant | null;
      /** When the password was last reset with a code. */
      password_reset_at: Instant | null;
      sms_alerts: Generated<boolean>;
      sms_over_half: Generated<boolean>;
      first_login_at: Instant | null;
      closed_at: Instant | null;
      created_at: Instant;
    };
    guardian_links: {
      guardian_id: string;
      student_id: string;
      relationship: string;
      status: 'invited' | 'active' | 'removed';
      active: GeneratedAlways<boolean>;
    };
    staff: {
      id: Generated<string>;
      username: string;
      role: StaffRole;
      school_id: string | null;
      password_hash: string;
      disabled_at: Instant | null;
      created_at: Instant;
    };
  }
}
