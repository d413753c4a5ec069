import type { ScenarioName } from 'dev/seeds/scenarios';

import type { PreviewPage } from '../previewPage';

/** One screenshot: a scenario, and the steps that lead from its first screen to the state. */
export interface ScreenState {
  /** The file name, in kebab case. */
  name: string;
  scenario: ScenarioName;
  /** Overrides the scenario's local time. */
  now?: string;
  /** True for a failure state, in which the app logs the error. */
  hasErrorLog?: boolean;
  reachState?: (preview: PreviewPage) => Promise<unknown>;
}
