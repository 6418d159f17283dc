import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const SOURCE = ['.tsx', '.ts', '.mjs', '.js'];

/** Libraries keep their browser halves in `.web` files. */
const extensions = [...SOURCE.map(end => `.web${end}`), ...SOURCE, '.json'];

const root = import.meta.dirname;

export default defineConfig(({mode}) => ({
  root,
  appType: 'mpa',
  plugins: [react()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  build: {
    rolldownOptions: {input: [`${root}/index.html`, `${root}/app.html`]},
    // The app is one bundle on a phone too.
    chunkSizeWarningLimit: Infinity,
  },
}));
