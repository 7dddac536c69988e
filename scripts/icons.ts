import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {markTile} from '../src/config/mark';
import {palettes} from '../src/config/tokens';
import {ANDROID_SPLASH_DP, SPLASH_LOGO_DP, artwork} from './iconArtwork';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Szalonka/Images.xcassets';
const WEB = 'web/desk/public';

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', artwork.rounded, 48],
  ['mipmap', 'ic_launcher_round', artwork.round, 48],
  ['mipmap', 'ic_launcher_foreground', artwork.adaptive, 108],
  ['mipmap', 'ic_launcher_monochrome', artwork.monochrome, 108],
  ['drawable', 'splash_logo', artwork.androidSplash, ANDROID_SPLASH_DP],
] as const;

const draw = (svg: string, pixels: number) =>
  sharp(Buffer.from(svg)).resize(pixels).png({compressionLevel: 9});

async function write(path: string, content: string | Sharp) {
  await mkdir(dirname(path), {recursive: true});
  await writeFile(path, content);
}

function writeAndroidColors(folder: string, colors: Record<string, string>) {
  const rows = Object.entries(colors).map(
    ([name, color]) => `    <color name="${name}">${color}</color>\n`,
  );
  return write(
    `${ANDROID}/${folder}/colors.xml`,
    `<!-- Written by \`npm run icons\`. -->\n<resources>\n${rows.join('')}</resources>\n`,
  );
}

async function writeAndroid() {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    for (const [kind, name, svg, dp] of ANDROID_IMAGES) {
      const path = `${ANDROID}/${kind}-${density}/${name}.png`;
      await write(path, draw(svg, dp * scale));
    }
  }
  await writeAndroidColors('values', {
    ic_launcher_background: markTile.fill,
    page: palettes.light.colors.page,
    accent: palettes.light.tones.accent.fill,
  });
  await writeAndroidColors('values-night', {
    page: palettes.dark.colors.page,
    accent: palettes.dark.tones.accent.fill,
  });
}

function writeIosSet(folder: string, entries: object) {
  const contents = {...entries, info: {author: 'xcode', version: 1}};
  const json = JSON.stringify(contents, null, 2);
  return write(`${IOS}/${folder}/Contents.json`, `${json}\n`);
}

function iosColor(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  const components = {red, green, blue, alpha: '1.000'};
  return {idiom: 'universal', color: {'color-space': 'srgb', components}};
}

async function writeIosIcon() {
  const filename = 'icon.png';
  // The App Store refuses an icon that has an alpha channel.
  const icon = draw(artwork.square, 1024).removeAlpha();
  await write(`${IOS}/AppIcon.appiconset/${filename}`, icon);
  await writeIosSet('AppIcon.appiconset', {
    images: [
      {filename, idiom: 'universal', platform: 'ios', size: '1024x1024'},
    ],
  });
}

async function writeIosSplash() {
  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `logo@${scale}x.png`;
    const logo = draw(artwork.rounded, SPLASH_LOGO_DP * scale);
    await write(`${IOS}/SplashLogo.imageset/${filename}`, logo);
    images.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  await writeIosSet('SplashLogo.imageset', {images});

  const appearances = [{appearance: 'luminosity', value: 'dark'}];
  await writeIosSet('Page.colorset', {
    colors: [
      iosColor(palettes.light.colors.page),
      {...iosColor(palettes.dark.colors.page), appearances},
    ],
  });
}

async function writeWeb() {
  await write(`${WEB}/favicon.svg`, artwork.rounded);
  await write(`${WEB}/apple-touch-icon.png`, draw(artwork.square, 180));
}

void Promise.all([
  writeAndroid(),
  writeIosIcon(),
  writeIosSplash(),
  writeWeb(),
]);
