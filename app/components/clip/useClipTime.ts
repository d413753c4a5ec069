import { getClipUtcOffsetMinutes, type ClipEntry } from 'app/domain/clipList';
import { useFormatters } from 'app/stores/hooks';

/** Returns the formatted start time, which also names the clip in accessibility labels. */
export function useClipTime(entry: ClipEntry): string {
  return useFormatters().formatTime(entry.clip.startedAt, getClipUtcOffsetMinutes(entry));
}
