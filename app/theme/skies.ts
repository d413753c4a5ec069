import { scaleLinear } from 'd3-scale';

export type GradientStop = readonly [offset: number, color: string];

export interface SkyTheme {
  /** Top to horizon. */
  gradientStops: readonly GradientStop[];
  /** Far to near. The nearest ridge has the background colour. */
  ridgeColors: readonly [string, string, string];
  hasStars: boolean;
}

const DAY_RIDGE_COLORS = ['#C4697F', '#84437C', '#43245C'] as const;

// prettier-ignore
export const skies = {
  evening: {
    gradientStops: [[0, '#120E2E'], [0.38, '#2C1660'], [0.64, '#6E2378'], [0.84, '#CF4F6D'], [1, '#FD9E6C']],
    ridgeColors: ['#86386F', '#522663', '#2C1848'],
    hasStars: true,
  },
  day: {
    gradientStops: [[0, '#2B2A6E'], [0.36, '#5A3A8C'], [0.62, '#B4568A'], [0.84, '#F9976F'], [1, '#FDDCA0']],
    ridgeColors: DAY_RIDGE_COLORS,
    hasStars: false,
  },
  preDawn: {
    gradientStops: [[0, '#04030B'], [0.6, '#0C0820'], [1, '#33173F']],
    ridgeColors: ['#211334', '#1A102D', '#150F29'],
    hasStars: true,
  },
  dawn: {
    gradientStops: [[0, '#33236E'], [0.34, '#7B3585'], [0.62, '#DB6172'], [0.84, '#FDA673'], [1, '#FDE0A6']],
    ridgeColors: DAY_RIDGE_COLORS,
    hasStars: false,
  },
  morning: {
    gradientStops: [[0, '#22407F'], [0.45, '#3C67A8'], [0.8, '#8FA9CF'], [1, '#F6DDBF']],
    ridgeColors: ['#7186B8', '#485A94', '#28305F'],
    hasStars: false,
  },
} as const satisfies Record<string, SkyTheme>;

/** Light text has enough contrast on every sky from the top down to this gradient offset. */
export const DARK_SKY_OFFSET = 0.36;

/** Returns sky with its dark part stretched to at least minOffset of its height. */
export function extendDarkSky(sky: SkyTheme, minOffset: number): SkyTheme {
  const scaleOffset = scaleLinear(
    [0, DARK_SKY_OFFSET, 1],
    [0, Math.max(DARK_SKY_OFFSET, minOffset), 1],
  );
  return {
    ...sky,
    gradientStops: sky.gradientStops.map(([offset, color]) => [scaleOffset(offset), color]),
  };
}
