import { defineConfig } from 'vitest/config';

const slow = { testTimeout: 120_000, hookTimeout: 180_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/src/**/*.test.ts'], ...slow } },
      { test: { name: 'server', include: ['server/test/**/*.test.ts'], ...slow } },
      // Needs a PostgreSQL server in TEST_DATABASE_URL: races between connections and processes.
      { test: { name: 'postgres', include: ['server/test/**/*.pg.ts'], ...slow } },
      // Mounts small disks and starts PostgreSQL servers of its own: needs Debian, and root or sudo.
      { test: { name: 'system', include: ['server/test/**/*.system.ts'], ...slow } },
      { test: { name: 'browser', include: ['e2e/**/*.e2e.ts'], ...slow } },
    ],
  },
});
