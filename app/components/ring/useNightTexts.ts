import { useTranslation } from 'react-i18next';

import { filterTimesInBed, type NightEntry } from 'app/domain/nightHistory';
import { estimateSleepDuration, type SleepEstimate } from 'app/domain/sleepEstimate';
import { useFormatters } from 'app/stores/hooks';

interface NightTexts {
  sun: string;
  bed: string;
  motion: string;
  /** The sentences that replace the ring for a screen reader. */
  ringDescription: string;
  sleep: { kind: SleepEstimate['kind']; label: string; value: string };
}

/** Returns what a Night Ring shows as text, in the UTC offsets stored on the night. */
export function useNightTexts({ night, motionTimesMs }: NightEntry): NightTexts {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const formatStartTime = (at: Date): string => formatTime(at, night.startUtcOffsetMinutes);
  const formatEndTime = (at: Date): string => formatTime(at, night.endUtcOffsetMinutes);

  function formatTimeRange(startAt: Date, endAt: Date): string {
    return t('nightRing.range', { start: formatStartTime(startAt), end: formatEndTime(endAt) });
  }

  function describeSun(): string {
    const { polarState, sunsetAt, sunriseAt } = night;
    if (polarState) return t(`nightRing.sun.${polarState}`);
    if (!sunriseAt) return t(sunsetAt ? 'nightRing.sun.noSunrise' : 'nightRing.sun.noPlace');
    if (!sunsetAt) return t('nightRing.until', { time: formatEndTime(sunriseAt) });
    return formatTimeRange(sunsetAt, sunriseAt);
  }

  function describeBed(): string {
    if (!night.upAt) return t('nightRing.from', { time: formatStartTime(night.goodNightAt) });
    return formatTimeRange(night.goodNightAt, night.upAt);
  }

  function describeMotion(): string {
    const count = filterTimesInBed(night, motionTimesMs).length;
    if (count === 0 && night.motionSampledSec === 0) return t('nightRing.motionNotSensed');
    return t('nightRing.motionCount', { count });
  }

  const legend = { sun: describeSun(), bed: describeBed(), motion: describeMotion() };
  const estimate = estimateSleepDuration(night, motionTimesMs);
  return {
    ...legend,
    ringDescription: t('nightRing.summary', legend),
    sleep: {
      kind: estimate.kind,
      label: t(`nightFigures.sleepLabel.${estimate.kind}`),
      value:
        estimate.kind === 'unknown'
          ? t('nightFigures.notEnough')
          : formatDuration(estimate.durationMs),
    },
  };
}
