import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

interface MoonProps {
  size: number;
  /** In [0, 1): 0 is new and 0.5 is full. */
  moonPhase: number;
  /** Draws the moon as it appears from the southern hemisphere. */
  isMirrored: boolean;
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
  isMirrored,
  litColor = '#FDF0C8',
  shadowColor = 'rgba(255, 255, 255, 0.16)',
}: MoonProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <Circle r={RADIUS} fill={shadowColor} />
      <Path d={createLitPath(moonPhase, isMirrored)} fill={litColor} />
    </Svg>
  );
}
