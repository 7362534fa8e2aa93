import { staffReportApi } from '@school-wallet/contract/staff';
import { useEffect } from 'react';
import { Link, useLocation } from 'wouter';
import { queryClient, useRead } from '../api/queries';
import { PAGES } from './pages';

/** The counts follow what staff do, and are not polled, which would keep an unattended session alive. */
export function refreshMenu(): void {
  void queryClient.invalidateQueries({ queryKey: [staffReportApi.waiting.path] }, { cancelRefetch: false });
}

export function Menu() {
  const [location] = useLocation();
  const waiting = useRead(staffReportApi.waiting, { query: {} }).data;
  useEffect(refreshMenu, [location]);
  const counts: Record<string, { count?: number; what?: string }> = {
    '/tickets': { count: waiting?.open_tickets, what: 'open' },
    '/topups': { count: waiting?.unresolved_topups, what: 'unresolved' },
  };
  return (
    <nav aria-label="Sections">
      {PAGES.filter(({ menu }) => menu).map(({ path, menu }) => {
        const { count = 0, what } = counts[path] ?? {};
        return (
          <Link
            key={path}
            href={path}
            aria-current={location.startsWith(path) ? 'page' : undefined}
            title={count > 0 ? `${count} ${what}` : undefined}
          >
            {menu}
            {count > 0 && (
              <span className="badge warning" aria-hidden>
                {count.toLocaleString('en')}
              </span>
            )}
          </Link>
        );
      })}
    </nav>
  );
}
