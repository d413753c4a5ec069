import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from 'app/components/Card';
import { FigureRow } from 'app/components/FigureRow';
import { useNightTexts } from 'app/components/ring/useNightTexts';
import { Row } from 'app/components/Row';
import { getWakeOutcome, type NightEntry } from 'app/domain/nightHistory';
import { useFormatters } from 'app/stores/hooks';

/** How the night ended: what rang and when, the time to get up and the sleep estimate. */
export function MorningRows({ entry }: { entry: NightEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const { sleep } = useNightTexts(entry);
  const { night } = entry;
  const outcome = getWakeOutcome(night);
  const formatEndTime = (at: Date): string => formatTime(at, night.endUtcOffsetMinutes);
  return (
    <RowCard>
      {outcome.kind !== 'upAfterRamp' && (
        <Row
          icon="info"
          label={t(`nightFigures.outcome.${outcome.kind}`)}
          description={t(`nightRing.outcome.${outcome.kind}`, {
            time: formatEndTime(night.wakeAt),
          })}
        />
      )}
      {night.ringStartAt && (
        <FigureRow
          icon="feather"
          label={t('nightFigures.birdsBegan')}
          value={formatEndTime(night.ringStartAt)}
          description={t(`sounds.${night.wakeSound}`)}
        />
      )}
      {night.warblerAt && (
        <FigureRow
          icon="music"
          label={t('nightFigures.warblerSang')}
          value={formatEndTime(night.warblerAt)}
        />
      )}
      {night.backupFired && (
        <FigureRow
          icon="shield"
          label={t('nightFigures.backupRang')}
          value={formatEndTime(night.backupAt)}
        />
      )}
      {outcome.kind === 'upAfterRamp' && (
        <FigureRow
          icon="sunrise"
          label={t('nightFigures.upAfter')}
          value={formatDuration(outcome.timeToUpMs)}
        />
      )}
      {night.upAt && <FigureRow icon="moon" label={sleep.label} value={sleep.value} />}
    </RowCard>
  );
}
