/** The dial's dimensions in SVG units. Its centre is the origin. */
export const DIAL = {
  size: 332,
  viewBox: '-166 -166 332 332',
  ringRadius: 146,
  ringWidth: 13,
  hourLabelRadius: 125,
  knobRadius: 110,
} as const;

/** In points: the marker's touch target does not scale with the dial. */
export const MARKER_TOUCH_SIZE = 52;
