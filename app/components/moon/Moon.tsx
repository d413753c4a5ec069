import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useSettings } from 'app/stores/hooks';
import { artColors } from 'app/theme/artColors';

interface MoonProps {
  size: number;
  /** In [0, 1): 0 is new and 0.5 is full. */
  moonPhase: number;
  litColor?: string;
  shadowColor?: string;
}

const RADIUS = 50;

/** Returns the outline of the lit part: down along the bright limb, then up along the terminator. */
function createLitPath(moonPhase: number, isMirrored: boolean): string {
  const isWaxing = moonPhase < 0.5;
  const isLitOnRight = isWaxing !== isMirrored;
  const phaseCosine = Math.cos(2 * Math.PI * moonPhase);
  const isCrescent = phaseCosine > 0;
  const terminatorRadius = (RADIUS * Math.abs(phaseCosine)).toFixed(2);
  const limbSweepFlag = isLitOnRight ? 1 : 0;
  const terminatorSweepFlag = isLitOnRight === isCrescent ? 0 : 1;
  return [
    `M 0 ${-RADIUS}`,
    `A ${RADIUS} ${RADIUS} 0 0 ${limbSweepFlag} 0 ${RADIUS}`,
    `A ${terminatorRadius} ${RADIUS} 0 0 ${terminatorSweepFlag} 0 ${-RADIUS}`,
    'Z',
  ].join(' ');
}

/** A drawing only: the parent supplies the accessibility label. */
export function Moon({
  size,
  moonPhase,
  litColor = artColors.moonLit,
  shadowColor = artColors.moonShadow,
}: MoonProps): ReactElement {
  // At a southern latitude, the waxing moon is lit on the left.
  const isMirrored = useSettings(({ lat }) => lat !== null && lat < 0);
  return (
    <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <Circle r={RADIUS} fill={shadowColor} />
      <Path d={createLitPath(moonPhase, isMirrored)} fill={litColor} />
    </Svg>
  );
}
