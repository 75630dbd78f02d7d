import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[]) => ({
  extends: true as const,
  test: { name, include },
});

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      project('rules', ['packages/**/*.test.ts']),
      project('server', ['server/**/*.test.ts']),
      // Plain modules only: components (*.test.tsx) run under jest-expo.
      project('app', ['app/**/*.test.ts']),
    ],
  },
});
