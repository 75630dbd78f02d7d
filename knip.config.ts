import type { KnipConfig } from 'knip';

export default {
  ignoreExportsUsedInFile: true,
  workspaces: {
    '.': {
      entry: [
        'scripts/tasks/*.ts',
        'bench/*.ts',
        'bench/support/*-server.ts',
        'e2e/support/server-entry.ts',
        'e2e/faults/*.{test,config}.ts',
      ],
      ignoreDependencies: [
        // The packed server bundle loads it.
        'better-sqlite3',
        // Tasks start these as programs.
        'dependency-cruiser',
        'prettier',
        // Scripts and end-to-end tests use the workspaces, and what those have installed.
        '@tableside/.*',
        '@tanstack/react-query',
      ],
    },
    app: {
      entry: [
        'public/*.js',
        'warm-up.web.ts',
        'src/platform/first-screen-script.ts',
        'src/**/*.{web,native,ios,android}.{ts,tsx}',
        'src/**/*.test.ts',
      ],
      ignoreDependencies: [
        // These come with Jest.
        'babel-jest',
        '@jest/globals',
        // Needed only to follow the system's dark mode.
        'expo-system-ui',
        // index.html and an alias in vite.config.mts name these.
        '@fontsource-variable/outfit',
        'lucide-react',
      ],
    },
    server: {
      entry: ['src/cli/tableside.ts', 'src/**/*.worker.ts', 'src/**/*.test.ts'],
      // The build reads its pictures as files.
      ignoreDependencies: ['@lobehub/fluent-emoji-3d'],
    },
    'packages/*': { entry: ['src/**/*.test.ts'], includeEntryExports: true },
  },
} satisfies KnipConfig;
