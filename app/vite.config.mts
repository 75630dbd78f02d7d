// Bundles the app for browsers. Expo's Metro bundles it for phones.
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { earlyStart } from './web-build/early-start.mts';
import { leanBundle } from './web-build/lean-bundle.mts';
import { reactNative } from './web-build/react-native.mts';

export default defineConfig({
  plugins: [react(), reactNative, leanBundle, earlyStart],
  logLevel: 'warn',
  build: {
    // Guests bring older phones than Vite expects.
    target: ['chrome92', 'safari15', 'firefox90'],
    assetsInlineLimit: 0,
    // A browser test holds the guest's JavaScript to its budget.
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      // These warn of libraries' code that only servers and Metro run.
      checks: { moduleLevelDirective: false, eval: false },
      output: {
        // The server looks a language's texts up by this name, to have them fetched early.
        chunkFileNames: ({ facadeModuleId }) =>
          `assets/${facadeModuleId?.includes('/guest-texts/') ? 'texts-' : ''}[name]-[hash].js`,
      },
    },
  },
});
