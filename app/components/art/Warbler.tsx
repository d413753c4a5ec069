import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { artColors } from 'app/theme/artColors';

// Both drawings are SVG groups in one coordinate system, within x 0 to 244 and y 20 to 200.
// The branch continues to x = -400, so that it reaches the edge of a wide screen.

const PETAL_ANGLES_DEG = [0, 72, 144, 216, 288];
const BLOSSOM_TRANSFORMS = [
  'translate(208 128) rotate(46)',
  'translate(222 162) rotate(60) scale(0.84)',
  'translate(42 141) rotate(24) scale(0.95)',
  'translate(74 168) rotate(56) scale(0.76)',
];

export function Warbler(): ReactElement {
  return (
    <G fill="none" strokeLinecap="round">
      <Path
        d="M163 52C158 41 146 36 135 39C124 42 119 52 113 61C104 73 90 80 76 88C60 91 36 85 16 79C12 80 12 88 16 91C36 99 56 103 72 108C86 123 104 132 124 129C148 125 163 106 165 84C166 76 164 69 165 63L178 59L166 57L179 46Z"
        fill={artColors.silhouette}
      />
      <Path d="M113 127L117 153M130 125L131 150" stroke={artColors.silhouette} strokeWidth={2.4} />
      <Circle cx={149} cy={53} r={2.3} fill={artColors.petal} />
      <G stroke={artColors.petal} strokeWidth={1.3}>
        <Path d="M136 49C142 45 151 44.5 157 48" opacity={0.55} />
        <Path d="M137 80C134 100 112 110 84 103" opacity={0.3} />
      </G>
    </G>
  );
}

export function PlumBranch(): ReactElement {
  return (
    <G>
      <Path
        d="M-400 300C-260 236 -110 221 -10 186C30 172 62 168 92 156C120 147 150 149 178 140C196 134 212 122 232 116L233 119C214 126 199 139 180 146C152 156 122 155 95 164C64 177 32 183 -10 198C-110 235 -260 258 -400 330Z"
        fill={artColors.silhouette}
      />
      <Path
        d="M178 143C192 150 204 160 222 162M58 172C56 160 50 150 42 142"
        fill="none"
        stroke={artColors.silhouette}
        strokeWidth={3}
        strokeLinecap="round"
      />
      {BLOSSOM_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform} fill={artColors.petal}>
          {PETAL_ANGLES_DEG.map((angleDeg) => (
            <Circle key={angleDeg} cx={5.5} r={4.2} transform={`rotate(${angleDeg})`} />
          ))}
          <Circle r={2.8} fill={artColors.stamen} />
        </G>
      ))}
      <Circle cx={234} cy={117} r={3.4} fill={artColors.bud} />
      <Circle cx={196} cy={153} r={2.8} fill={artColors.bud} />
    </G>
  );
}
