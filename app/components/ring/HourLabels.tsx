import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { SvgLabel } from 'app/components/SvgLabel';
import { computePolarPoint } from 'app/domain/polar';
import { useLocale } from 'app/stores/hooks';

const LABELLED_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];

interface HourLabelsProps {
  radius: number;
  color: string;
  fontSize?: number;
}

/** The hour figures of a 24-hour ring, as an SVG group around the origin. */
export function HourLabels({ radius, color, fontSize = 12 }: HourLabelsProps): ReactElement {
  const is24HourClock = useLocale((state) => state.is24HourClock);
  return (
    <G>
      {LABELLED_HOURS.map((hour) => {
        const { x, y } = computePolarPoint(hour / 24, radius);
        return (
          <SvgLabel
            key={hour}
            x={x}
            y={y + fontSize * 0.35}
            fill={color}
            fontSize={fontSize}
            textAnchor="middle"
          >
            {String(is24HourClock ? hour : hour % 12 || 12)}
          </SvgLabel>
        );
      })}
    </G>
  );
}
