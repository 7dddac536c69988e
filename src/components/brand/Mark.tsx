import {memo} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {markShapes, markTile} from '../../config/mark';

type MarkProps = {size: number};

/** Decorative: the product's name belongs beside it as text. */
export const Mark = memo(function Mark({size}: MarkProps) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${markTile.size} ${markTile.size}`}>
      <Rect
        width={markTile.size}
        height={markTile.size}
        rx={markTile.radius}
        fill={markTile.fill}
      />
      {Object.entries(markShapes).map(([name, shape]) => (
        <Path key={name} {...shape} />
      ))}
    </Svg>
  );
});
