import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import subsetFont from 'subset-font';
import type {Plugin} from 'vite';

const FONT =
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
const SOURCE_DIR = path.resolve(__dirname, '../../src');

/** An icon's name is always written out whole, between quotes. */
async function usedGlyphs() {
  const files = await readdir(SOURCE_DIR, {recursive: true});
  const sources = await Promise.all(
    files
      .filter(file => /\.tsx?$/.test(file))
      .map(file => readFile(path.join(SOURCE_DIR, file), 'utf8')),
  );
  const quoted = new Set(sources.join().match(/(?<=['"])[\w-]+(?=['"])/g));
  return Object.entries(glyphs)
    .filter(([name]) => quoted.has(name))
    .map(([, codePoint]) => String.fromCodePoint(codePoint))
    .join('');
}

/** Cuts the icon font, 1.3 MB whole, down to the icons that the app names. */
export const iconFont = (): Plugin => ({
  name: 'icon-font',
  apply: 'build',
  enforce: 'pre',
  transform: {
    filter: {id: /\.css$/, code: FONT},
    async handler(css) {
      const whole = await readFile(require.resolve(FONT));
      const font = await subsetFont(whole, await usedGlyphs(), {
        targetFormat: 'woff2',
      });
      const inlined = `data:font/woff2;base64,${font.toString('base64')}`;
      return {code: css.replace(FONT, inlined), map: null};
    },
  },
});
