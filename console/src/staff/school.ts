import type { School } from '@school-wallet/contract';
import { createContext, use } from 'react';

export const ActingIn = createContext<{ school: School; isSupport: boolean } | undefined>(undefined);

/** The school that the pages are about: a staff member's own, or the one that support has chosen. */
export function useSchool() {
  const acting = use(ActingIn);
  if (!acting) throw new Error('This page belongs inside the staff console.');
  return { ...acting, params: { id: acting.school.id } };
}
