export const layout = {
  /** Screen margins and card padding. */
  margin: 16,
  gap: 12,
  cardRadius: 20,
  controlRadius: 14,
  minTouchSize: 44,
  /** Reading content is centred at this width. */
  maxContentWidth: 640,
  /** The maximum width of a column of buttons. */
  maxActionWidth: 420,
  /** Above this window width, a screen may use two columns. */
  wideBreakpoint: 700,
} as const;
