import { defineConfig } from 'vitest/config';

// The app's services in Node against the real server, which Jest's React Native preset cannot load.
export default defineConfig({
  test: {
    name: 'offline',
    root: import.meta.dirname,
    include: ['test/simulation/*.sim.ts'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
