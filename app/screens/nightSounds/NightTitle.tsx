import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from 'app/components/SectionTitle';
import { getLocalDate, getYear } from 'app/domain/localDate';
import type { Night } from 'app/domain/night';
import { getMorningDate, getNightStartDate } from 'app/domain/nightHistory';
import { useFormatters } from 'app/stores/hooks';

export function NightTitle({ night, now }: { night: Night; now: Date }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = getLocalDate(now);
  const endDate = getMorningDate(night);
  if (endDate === today) return <SectionTitle title={t('clips.lastNight')} />;

  const startDate = getNightStartDate(night);
  const start = formatDate(startDate, 'weekdayDayMonthShort');
  const end = formatDate(endDate, 'weekdayDayMonthShort');
  const dates = startDate < endDate ? t('clips.nightRange', { start, end }) : end;
  const year = getYear(endDate);
  return (
    <SectionTitle
      title={today.startsWith(year) ? dates : t('clips.nightWithYear', { night: dates, year })}
    />
  );
}
