import type { Trend } from 'app/domain/trend';
import type { ColorName } from 'app/theme/colors';

/** A trend with the wording and the colour that its card and its sheet share. */
export interface TrendChart {
  trend: Trend;
  title: string;
  description: string;
  positiveColor: ColorName;
  /** The axis label of the value 0. Defaults to the digit. */
  baselineLabel?: string;
  formatValue: (valueMs: number) => string;
}
