import {markShapes, markTile} from '../src/config/mark';

const {size, radius, fill: ground} = markTile;
const {legs, body, scissors, pupilAndScrew} = markShapes;

const svg = (content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${content}</svg>\n`;

const path = ({d, fill}: {d: string; fill: string}) =>
  `<path fill="${fill}" d="${d}"/>`;

const tile = (cornerRadius: number) =>
  `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${ground}"/>`;

function shrunk(content: string, scale: number) {
  const margin = (size * (1 - scale)) / 2;
  return `<g transform="translate(${margin} ${margin}) scale(${scale})">${content}</g>`;
}

const bird = Object.values(markShapes).map(path).join('');

// In one colour, the scissors are cut out where they cross the body.
const stencil = `
  <mask id="offBody">
    ${path({...scissors, fill: 'white'})}${path({...body, fill: 'black'})}
  </mask>
  <mask id="stencil">
    ${[legs, body].map(({d}) => path({d, fill: 'white'})).join('')}
    ${[scissors, pupilAndScrew].map(({d}) => path({d, fill: 'black'})).join('')}
    <g mask="url(#offBody)">${path({...scissors, fill: 'white'})}</g>
  </mask>
  <rect width="${size}" height="${size}" mask="url(#stencil)"/>`;

// Launchers show the middle 72 of an adaptive icon's 108 dp.
const ADAPTIVE_SCALE = 72 / 108;

export const SPLASH_LOGO_DP = 112;
export const ANDROID_SPLASH_DP = 288;

export const artwork = {
  square: svg(tile(0) + bird),
  rounded: svg(tile(radius) + bird),
  round: svg(tile(size / 2) + bird),
  adaptive: svg(shrunk(bird, ADAPTIVE_SCALE)),
  monochrome: svg(shrunk(stencil, ADAPTIVE_SCALE)),
  androidSplash: svg(
    shrunk(tile(radius) + bird, SPLASH_LOGO_DP / ANDROID_SPLASH_DP),
  ),
};
