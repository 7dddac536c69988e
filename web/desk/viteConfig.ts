import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import type {InlineConfig, Rolldown} from 'vite';
import {iconFont} from './iconFont';

type Options = {
  /** The folder with the entry's index.html. */
  root: string;
  outDir?: string;
  mode?: 'production' | 'development';
};

// React Native libraries keep their browser versions in `.web.*` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

// Several of them also publish JSX in `.js` files.
const moduleTypes = {'.js': 'jsx'} as const;

const OWN_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
const ANIMATION_LIBRARY =
  /\/node_modules\/react-native-(gesture-handler|sortables)\/.*\.js$/;
const MAY_HOLD_WORKLET =
  /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)|use(Animated|Derived)/;

/**
 * Animations learn what they depend on from this Babel plugin. Babel is the
 * slow part of a build, so it sees only the files that can hold a worklet, and
 * not Reanimated itself, whose browser version works without it.
 */
function worklets(...files: RegExp[]): Rolldown.Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {id: files, code: MAY_HOLD_WORKLET},
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {plugins: ['jsx']},
          plugins: [
            [
              'react-native-worklets/plugin',
              {omitNativeOnlyData: true, disableSourceMaps: true},
            ],
          ],
        });
        return {code: result?.code ?? source, map: null};
      },
    },
  };
}

/** The Vite settings that every browser entry of the app needs. */
export function viteConfig({
  root,
  outDir,
  mode = 'production',
}: Options): InlineConfig {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  const alias = {'react-native': 'react-native-web'};
  return {
    configFile: false,
    root,
    mode,
    define,
    plugins: [react(), worklets(OWN_SOURCE, ANIMATION_LIBRARY), iconFont()],
    resolve: {alias, extensions},
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [worklets(ANIMATION_LIBRARY)],
        resolve: {extensions},
        transform: {define},
      },
    },
    build: {
      outDir,
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {moduleTypes},
    },
  };
}
