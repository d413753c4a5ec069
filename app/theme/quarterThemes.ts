import type { Quarter } from 'app/domain/season';

import type { GradientStop, SkyTheme } from './skies';

interface QuarterTheme extends Omit<SkyTheme, 'hasStars'> {
  /** Top to bottom of a tile in the bookmark grid. */
  tileStops: readonly GradientStop[];
  /** The colour at the leading edge of a bookmark card. */
  cardTint: string;
}

/** The bookmark artwork of each quarter of the year. */
// prettier-ignore
export const quarterThemes: Record<Quarter, QuarterTheme> = {
  spring: {
    gradientStops: [[0, '#1E1548'], [0.45, '#4F2468'], [0.74, '#B0527E'], [0.9, '#F2AFAA']],
    ridgeColors: ['#96497E', '#5F2E69', '#331B4E'],
    tileStops: [[0, '#7A3868'], [1, '#3C2253']],
    cardTint: '#47244F',
  },
  summer: {
    gradientStops: [[0, '#111A42'], [0.45, '#17445F'], [0.74, '#35807A'], [0.9, '#C6E0A6']],
    ridgeColors: ['#43866F', '#265A59', '#16343F'],
    tileStops: [[0, '#26615C'], [1, '#1A3147']],
    cardTint: '#1D4048',
  },
  autumn: {
    gradientStops: [[0, '#21123C'], [0.45, '#58264F'], [0.74, '#B4543F'], [0.9, '#F9BE78']],
    ridgeColors: ['#A34E43', '#682E43', '#38193A'],
    tileStops: [[0, '#83432F'], [1, '#42213F']],
    cardTint: '#4D2939',
  },
  winter: {
    gradientStops: [[0, '#11143C'], [0.45, '#26336F'], [0.74, '#566FAE'], [0.9, '#D0DCF3']],
    ridgeColors: ['#7387BC', '#475792', '#262E5E'],
    tileStops: [[0, '#35437F'], [1, '#232454']],
    cardTint: '#283264',
  },
};
