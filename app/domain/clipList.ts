import type { Clip } from './clip';
import type { Night } from './night';

export interface ClipEntry {
  clip: Clip;
  night: Night;
}

export interface ClipFilter {
  nightId?: string;
  isStarredOnly?: boolean;
  /** Plain text that the transcript must contain. */
  query?: string;
}
