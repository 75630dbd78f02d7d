import type { Plugin, Rolldown } from 'vite';

const SOURCES = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [...SOURCES.map((ending) => `.web${ending}`), ...SOURCES];

/** React Native libraries are published with JSX in their `.js` files. */
const moduleTypes: Rolldown.ModuleTypes = { '.js': 'jsx' };

/** This file of Expo's holds only types, but imports them as values. */
const withoutExpoTypes: Plugin = {
  name: 'without-expo-types',
  enforce: 'pre',
  load: {
    filter: { id: /expo-modules-core\/src\/ts-declarations\/global\.ts$/ },
    handler: () => 'export {}',
  },
};

const asMetroDoes: Plugin = {
  name: 'as-metro-does',
  config(_config, { command }) {
    const define = {
      __DEV__: String(command === 'serve'),
      global: 'globalThis',
      'process.env.EXPO_OS': '"web"',
    };
    return {
      define,
      resolve: {
        extensions,
        alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      },
      build: { rolldownOptions: { moduleTypes } },
      // In development, libraries are bundled in a pass of their own.
      optimizeDeps: {
        rolldownOptions: {
          plugins: [withoutExpoTypes],
          moduleTypes,
          resolve: { extensions },
          transform: { define },
        },
      },
    };
  },
};

/** Lets Vite read React Native and Expo code. */
export const reactNative = [withoutExpoTypes, asMetroDoes];
