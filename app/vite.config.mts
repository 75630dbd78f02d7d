// Builds the app for browsers. Metro builds it for phones, but its web bundle is a third larger.
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin, type Rolldown } from 'vite';

const SOURCES = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [...SOURCES.map((ending) => `.web${ending}`), ...SOURCES];

const emptied = (id: RegExp): Plugin => ({
  name: 'emptied',
  enforce: 'pre',
  load: { filter: { id }, handler: () => 'export default {}' },
});

/** A `require` takes all of a library. Given an index of its own, the rest stays out of the guest's bundle. */
const separateRequires: Plugin = {
  name: 'separate-requires',
  enforce: 'pre',
  apply: 'build',
  resolveId: {
    filter: { id: /^react-native-web$/ },
    async handler(name, importer, { kind }) {
      if (kind !== 'require-call') return null;
      return `${(await this.resolve(name, importer))?.id}?required`;
    },
  },
};

const plugins = [
  // Holds only types, but imports them as values.
  emptied(/expo-modules-core\/src\/ts-declarations\/global\.ts$/),
  // i18n-js needs it only for its own number formats; ours go through Intl.
  emptied(/\/bignumber\.js\//),
];

/** React Native libraries are published with JSX in their `.js` files. */
const moduleTypes: Rolldown.ModuleTypes = { '.js': 'jsx' };

export default defineConfig(({ command }) => {
  const define = {
    __DEV__: String(command === 'serve'),
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
  };
  return {
    plugins: [react(), separateRequires, ...plugins],
    define,
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        // The same icons, drawn without react-native-svg.
        { find: /^lucide-react-native(?=\/)/, replacement: 'lucide-react' },
      ],
      // Paper and React Navigation ask for two versions, and use only what both have.
      dedupe: ['color'],
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins,
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      // Guests bring older phones than Vite expects.
      target: ['chrome92', 'safari15', 'firefox90'],
      assetsInlineLimit: 0,
      sourcemap: !!process.env.MAPS,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false },
        output: {
          // The server looks a language's texts up by this name, to have them fetched early.
          chunkFileNames: ({ facadeModuleId }) =>
            `assets/${facadeModuleId?.includes('/guest-texts/') ? 'texts-' : ''}[name]-[hash].js`,
        },
      },
    },
  };
});
