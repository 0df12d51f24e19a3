import { defineConfig, transformWithOxc } from 'vite';

const { API_PORT = 8000, PREVIEW_PORT = 5173 } = process.env;

// Libraries ship their browser code in .web.js files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const JSX_LIBRARY_PATTERN =
  /node_modules\/react-native-(modal|animatable|qrcode-svg)\//;

/** React Native code has JSX in .js files, which Vite does not expect. */
const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform(code, id) {
    const hasJsx =
      !id.includes('/node_modules/') || JSX_LIBRARY_PATTERN.test(id);
    return id.endsWith('.js') && hasJsx
      ? transformWithOxc(code, id, {
          lang: 'jsx',
          jsx: { runtime: 'automatic' },
        })
      : null;
  },
};

const serverOptions = {
  host: '127.0.0.1',
  port: Number(PREVIEW_PORT),
  strictPort: true,
  proxy: {
    '/api/': {
      target: `http://127.0.0.1:${API_PORT}`,
      ws: true,
      rewrite: path => path.replace(/^\/api/, ''),
      // Closing the connection makes a stopped API look unreachable, as it would from a phone.
      configure: proxy =>
        proxy.on('error', (_error, request) => request.socket.destroy()),
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [jsxPlugin],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    'process.env.NODE_ENV': JSON.stringify(mode),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
  server: serverOptions,
  preview: serverOptions,
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      checks: { moduleLevelDirective: false, pluginTimings: false },
    },
  },
}));
