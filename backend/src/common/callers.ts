import type { Access, Category, Role } from '@school-wallet/contract';
import type { StaffRole } from '@school-wallet/contract/staff';

export interface UserCaller {
  kind: 'user';
  id: string;
  sessionId: string;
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
  username: string;
  role: StaffRole;
  /** Null for support, who span schools. */
  schoolId: string | null;
}

export interface Seller {
  id: string;
  school_id: string;
  name: string;
  category: Category;
  approved: boolean;
}

export interface TillCaller {
  kind: 'till';
  id: string;
  merchant: Seller;
}

export type Caller = UserCaller | StaffCaller | TillCaller;

export type CallerWith<A extends Access> = {
  public: undefined;
  user: UserCaller;
  guardian: UserCaller;
  student: UserCaller;
  till: TillCaller;
  staff: StaffCaller;
  support: StaffCaller;
}[A];
