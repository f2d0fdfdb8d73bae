import path from 'node:path';
import type {InlineConfig} from 'vite';

// React Native libraries ship their browser code in `.web` files, and JSX in `.js`.
const PLAIN_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [
  ...PLAIN_EXTENSIONS.map(extension => `.web${extension}`),
  ...PLAIN_EXTENSIONS,
];
const moduleTypes = {'.js': 'jsx'} as const;

const root = path.join(__dirname, 'browser');
const input = ['index.html', 'watch.html'].map(page => path.join(root, page));

/** The app in the browser, with the API behind `/api` on the same origin. */
export function viteConfig(apiUrl: string, port: number): InlineConfig {
  return {
    configFile: false,
    root,
    logLevel: 'warn',
    define: {global: 'globalThis', __DEV__: 'true'},
    resolve: {extensions, alias: {'react-native': 'react-native-web'}},
    optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
    build: {rolldownOptions: {moduleTypes, input}},
    preview: {port},
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: {
        '/api/': {
          target: apiUrl,
          ws: true,
          rewrite: url => url.slice('/api'.length),
        },
      },
    },
  };
}
