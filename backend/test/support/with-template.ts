import { rmSync } from 'node:fs';
import { spawnBackend, testEnvironment } from './process';

/** Global set-up for Vitest: one backend makes and migrates a database, which `migratedEnvironment` then copies. */
export default async function withTemplate() {
  const env = await testEnvironment();
  await (await spawnBackend(env)).stop();
  process.env.TEST_TEMPLATE_DATA_DIR = env.DATA_DIR;
  process.env.TEST_TEMPLATE_DATABASE_URL = env.DATABASE_URL;
  return () => rmSync(env.DATA_DIR, { recursive: true });
}
