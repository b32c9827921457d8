import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'packages/{shared,server}/**/__tests__/**/*.test.ts',
      '{dev,bench}/**/__tests__/**/*.test.ts',
    ],
    // Each worker holds PostgreSQL pools; a stock server allows 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
