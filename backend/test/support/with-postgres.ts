import { startPostgres } from './postgres';

/** Global set-up for Vitest and Playwright: every test backend then gets its own database on one server. */
export default async function withPostgres() {
  if (process.env.TEST_POSTGRES_URL) return;
  const server = await startPostgres({ fsync: 'off' });
  process.env.TEST_POSTGRES_URL = server.url;
  return () => server.remove();
}
