import {range} from 'es-toolkit';
import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {street, STREET_HEIGHT, TILE_WIDTH, tools} from '../../assets/scenery';
import {scenery, sizes} from '../../config/tokens';
import {useLayout} from '../../hooks/useLayout';
import {useTheme} from '../../hooks/useTheme';

type Props = {
  /** The evening sky behind sign-in, the same in both schemes. */
  deep?: boolean;
};

export const Backdrop = memo(function Backdrop({deep = false}: Props) {
  const {scheme, colors} = useTheme();
  const tiles = range(0, Math.ceil(useLayout().width), TILE_WIDTH);
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        {backgroundColor: colors.page},
      ]}>
      {(deep || scheme === 'light') && (
        <>
          <Sky deep={deep} tiles={tiles} />
          <Street deep={deep} tiles={tiles} />
        </>
      )}
    </View>
  );
});

type LayerProps = {deep: boolean; tiles: number[]};

function Sky({deep, tiles}: LayerProps) {
  const gradient = useId();
  const stops = deep ? scenery.deepSky : scenery.sky;
  return (
    <Svg width="100%" height="100%">
      <Defs>
        {/* The darkest blue lies above the top edge, so text reads anywhere. */}
        <LinearGradient id={gradient} x1="0" y1="-0.2" x2="0" y2="1">
          {stops.map((color, index) => (
            <Stop
              key={color}
              offset={index / (stops.length - 1)}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradient})`} />
      <G
        fill="none"
        stroke={scenery.onDeepSky}
        strokeOpacity={deep ? 0.13 : 0.45}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round">
        {tiles.flatMap(left =>
          tools.map(({path, x, y, turn}) => (
            <Path
              key={left + x}
              d={path}
              transform={`translate(${left + x} ${y}) rotate(${turn} 24 24)`}
            />
          )),
        )}
      </G>
    </Svg>
  );
}

function Street({deep, tiles}: LayerProps) {
  // The meadow under the shops is there to lie behind the tab bar.
  const height = STREET_HEIGHT - (useLayout().isDesk ? sizes.tabBar : 0);
  const paints = deep ? scenery.deepStreet : scenery.street;
  return (
    <Svg width="100%" height={height} style={styles.street}>
      {tiles.map(left => (
        <G key={left} transform={`translate(${left} 0)`}>
          {street.map(({path, paint}) => (
            <Path key={paint} d={path} fill={paints[paint]} />
          ))}
        </G>
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  backdrop: {overflow: 'hidden', pointerEvents: 'none'},
  street: {position: 'absolute', bottom: 0},
});
