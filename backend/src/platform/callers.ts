import type { Access, Endpoint, Merchant, Role } from '@school-wallet/contract';
import type { StaffRole } from '@school-wallet/contract/staff';

export interface UserCaller {
  kind: 'user';
  id: string;
  sessionId: string;
  deviceId: string | null;
  accountId: string;
  role: Role;
  fullName: string;
  schoolId: string;
  walletId: string;
  mustChangePassword: boolean;
}

export interface StaffCaller {
  kind: 'staff';
  id: string;
  sessionId: string;
  deviceId: string | null;
  username: string;
  role: StaffRole;
  /** Null for support, who span schools. */
  schoolId: string | null;
}

export interface SchoolMerchant extends Merchant {
  school_id: string;
  approved: boolean;
}

export interface TillCaller {
  kind: 'till';
  id: string;
  keyHash: string;
  merchant: SchoolMerchant;
}

/** The holder of a push token. `id` is its device's. */
export interface PushCaller {
  kind: 'push';
  id: string;
  userId: string;
}

export type Caller = UserCaller | StaffCaller | TillCaller | PushCaller;

export type CallerWith<A extends Access> = {
  public: undefined;
  user: UserCaller;
  guardian: UserCaller;
  student: UserCaller;
  till: TillCaller;
  staff: StaffCaller;
  support: StaffCaller;
  push: PushCaller;
}[A];

/** A change that a staff member made through the API. */
export interface StaffChange {
  staff: StaffCaller;
  endpoint: Endpoint;
  params: Record<string, string | undefined>;
  body: unknown;
}

export interface TokenHolder<C extends Caller> {
  hash: string;
  caller: C;
}
