/** @jsxImportSource preact */
import {zipWith} from 'es-toolkit';
import {
  STREET_HEIGHT,
  street,
  TILE_WIDTH,
  tools,
} from '../../../src/assets/scenery';
import {markShapes, markTile} from '../../../src/config/mark';
import {scenery} from '../../../src/config/tokens';

const SVG = 'http://www.w3.org/2000/svg';

export const PREVIEW_SIZE = {width: 1200, height: 630};

const TOOL_PLACES = ['50 50', '150 120', '400 120', '500 50'];

const shopFronts = street.map(({paint, path}) => (
  <path key={paint} class={paint} fill={scenery.street[paint]} d={path} />
));

export function Mark(frame: {x?: number; y?: number; width: number}) {
  const {size, radius, fill} = markTile;
  return (
    <svg
      {...frame}
      height={frame.width}
      xmlns={SVG}
      viewBox={`0 0 ${size} ${size}`}
      aria-hidden="true">
      <rect width={size} height={size} rx={radius} fill={fill} />
      {Object.entries(markShapes).map(([name, shape]) => (
        <path key={name} {...shape} />
      ))}
    </svg>
  );
}

export function Street() {
  return (
    <svg class="street" aria-hidden="true">
      <pattern
        id="street"
        width={TILE_WIDTH}
        height={STREET_HEIGHT}
        patternUnits="userSpaceOnUse">
        {shopFronts}
      </pattern>
      <rect y="2" width="100%" height="100%" fill="url(#street)" />
    </svg>
  );
}

/** The picture of a link preview. It has no words, as a server has no fonts. */
export function Preview() {
  return (
    <svg xmlns={SVG} {...PREVIEW_SIZE} viewBox="0 0 600 315">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color={scenery.sky[0]} />
        <stop offset="0.9" stop-color={scenery.sky[1]} />
      </linearGradient>
      <rect width="600" height="315" fill="url(#sky)" />
      {zipWith(
        tools.slice(0, TOOL_PLACES.length),
        TOOL_PLACES,
        ({path, turn}, place) => (
          <path
            key={place}
            d={path}
            fill="none"
            stroke={scenery.onDeepSky}
            stroke-width="2"
            stroke-linejoin="round"
            transform={`translate(${place}) rotate(${turn} 24 24)`}
          />
        ),
      )}
      <g transform="translate(0 190)">{shopFronts}</g>
      <Mark x={235} y={55} width={130} />
    </svg>
  );
}
