import type { Database } from 'app/db/database';
import type { Settings } from 'app/domain/settings';
import type { Translate } from 'app/i18n/translator';
import type { Services } from 'app/services/services';

import type { RetryingWriter } from './retryingWriter';

/** The dependencies that the engine's controllers share. */
export interface EngineContext {
  services: Services;
  database: Database;
  writer: RetryingWriter;
  t: Translate;
  getSettings: () => Settings;
}
