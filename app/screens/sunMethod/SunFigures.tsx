import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from 'app/astronomy/sunPosition';
import { RowCard } from 'app/components/Card';
import { FigureRow } from 'app/components/FigureRow';
import { computeSolarDay } from 'app/domain/solarDay';
import { useFormatters } from 'app/stores/hooks';
import { useToday } from 'app/stores/useToday';

const ANGLE_FORMAT: Intl.NumberFormatOptions = {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
};

/** The intermediate values of today's calculation at coordinates. */
export function SunFigures({ coordinates }: { coordinates: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatTimeWithSeconds } = useFormatters();
  const today = useToday();
  const { solarNoonAt, noonAltitudeDeg, declinationDeg, daylightMs } = useMemo(
    () => computeSolarDay(today, coordinates),
    [today, coordinates],
  );

  const declination = t(declinationDeg < 0 ? 'sunPath.south' : 'sunPath.north', {
    degrees: formatNumber(Math.abs(declinationDeg), ANGLE_FORMAT),
  });
  const rows = [
    { label: t('sunMethod.figures.solarNoon'), value: formatTimeWithSeconds(solarNoonAt) },
    {
      label: t('sunMethod.figures.noonAltitude'),
      value: `${formatNumber(noonAltitudeDeg, ANGLE_FORMAT)}°`,
    },
    { label: t('sunMethod.figures.declination'), value: declination },
    { label: t('sunMethod.figures.daylight'), value: formatDuration(daylightMs) },
  ];

  return (
    <RowCard>
      {rows.map((row) => (
        <FigureRow key={row.label} {...row} labelColor="textMuted" />
      ))}
    </RowCard>
  );
}
