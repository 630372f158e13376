import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Runs the Babel plugin that Metro runs, which gesture and animation callbacks require. */
function createWorkletsPlugin(filePattern: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: filePattern, exclude: /\.vite\// },
        code: /worklet|react-native-reanimated|react-native-gesture-handler/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          compact: false,
          configFile: false,
          plugins: ['react-native-worklets/plugin'],
          parserOpts: { plugins: ['jsx'] },
        });
        return { code: result?.code ?? code, map: null, moduleType: 'jsx' };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    define,
    plugins: [createWorkletsPlugin(/\.(js|tsx)$/)],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [createWorkletsPlugin(/\.js$/)],
      },
    },
    build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 4000 },
  };
});
