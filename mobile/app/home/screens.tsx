import type { Role } from '@school-wallet/contract';

export const homeScreens = (_role: Role) => null;
