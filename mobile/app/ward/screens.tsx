import type { Role } from '@school-wallet/contract';

export const wardScreens = (_role: Role) => null;
