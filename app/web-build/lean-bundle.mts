import type { Plugin } from 'vite';

/** Keeps what guests never run out of their first load. */
export const leanBundle: Plugin = {
  name: 'lean-bundle',
  enforce: 'pre',
  config: () => ({
    resolve: {
      // The same icons, drawn without react-native-svg.
      alias: [
        { find: /^lucide-react-native(?=\/)/, replacement: 'lucide-react' },
      ],
      // Paper and React Navigation ask for two versions, and use only what both have.
      dedupe: ['color'],
    },
  }),
  resolveId: {
    filter: { id: /^react-native-web$/ },
    // A staff library's `require` takes all of it. With an index of its own, that stays in the staff's bundle.
    async handler(name, importer, { kind }) {
      if (kind !== 'require-call') return null;
      return `${(await this.resolve(name, importer))?.id}?required`;
    },
  },
  load: {
    // i18n-js needs it only for its own number formats; ours go through Intl.
    filter: { id: /\/bignumber\.js\// },
    handler: () => 'export default {}',
  },
};
