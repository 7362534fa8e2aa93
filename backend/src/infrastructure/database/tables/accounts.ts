import type { Instant, Role, SchoolPolicy } from '@school-wallet/contract';
import type { StaffRole } from '@school-wallet/contract/staff';
import type { Generated, GeneratedAlways } from 'kysely';

export interface AccountTables {
  stamps: { name: string; value: string };
  schools: { id: Generated<string>; name: string; phone: string | null; created_at: Instant };
  school_policies: SchoolPolicy;
  users: {
    id: Generated<string>;
    account_id: string;
    role: Role;
    full_name: string;
    phone: string | null;
    /** A student's school, or the school that issued a guardian's account. */
    school_id: string;
    admission_number: string | null;
    password_hash: string;
    must_change_password: boolean;
    temporary_password_lapses_at: Instant | null;
    push_token: string | null;
    sms_alerts: Generated<boolean>;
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
  sessions: {
    id: string;
    user_id: string | null;
    staff_id: string | null;
    device_key_hash: string | null;
    /** The refresh token used most recently. Only it and its successors still work. */
    last_refresh_hash: string | null;
    last_seen_at: Instant;
    ends_at: Instant;
  };
  session_tokens: {
    access_hash: string;
    session_id: string;
    access_expires_at: Instant;
    refresh_hash: string | null;
    parent_refresh_hash: string | null;
  };
  login_guards: { subject: string; failures: number; locked_until: Instant | null; failed_at: Instant };
  audit_events: {
    seq: GeneratedAlways<number>;
    actor: string;
    action: string;
    school_id: string | null;
    subject_id: string | null;
    details: Record<string, unknown>;
    created_at: Instant;
  };
  idempotency_keys: {
    caller: string;
    key: string;
    /** Null for a key that was cancelled before any request arrived under it. */
    fingerprint: string | null;
    status: number;
    body: string | null;
    /** Null for a key that moved money. */
    prune_at: Instant | null;
  };
}
