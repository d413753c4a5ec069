import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from 'app/components/EmptyState';
import { useAnnouncement } from 'app/components/hooks/useAnnouncement';
import { useIsShortWindow } from 'app/components/hooks/useIsShortWindow';
import { QueryContent } from 'app/components/QueryContent';
import { Screen } from 'app/components/Screen';
import { Text } from 'app/components/Text';
import { getYear } from 'app/domain/localDate';
import type { Night } from 'app/domain/night';
import { getMorningDate, getNightStartDate, type NightDetail } from 'app/domain/nightHistory';
import { clampValue } from 'app/domain/range';
import type { ScreenProps } from 'app/navigation/routes';
import { useFormatters } from 'app/stores/hooks';
import { useNightDetail } from 'app/stores/nightHistoryQueries';
import { useToday } from 'app/stores/useToday';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { LabelledRing } from './LabelledRing';
import { MorningRows } from './MorningRows';
import { NightActions } from './NightActions';
import { NightStepper } from './NightStepper';
import { RingLegend } from './RingLegend';

const MIN_RING_SIZE = 210;
const MAX_RING_SIZE = 380;
const RING_COLUMN_WIDTH = 300;

export function NightRingScreen({ route, navigation }: ScreenProps<'NightRing'>): ReactElement {
  const { t } = useTranslation();
  const query = useNightDetail(route.params.nightId);
  const stepper = query.data && (
    <NightStepper detail={query.data} onSelect={(nightId) => navigation.setParams({ nightId })} />
  );
  return (
    <Screen title={t('nightRing.title')} helpText={t('nightRing.help')} footer={stepper}>
      <QueryContent query={query}>
        {(detail) =>
          detail ? (
            <NightContent detail={detail} />
          ) : (
            <EmptyState
              icon="moon"
              title={t('nightRing.missing.title')}
              description={t('nightRing.missing.description')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function NightContent({ detail }: { detail: NightDetail }): ReactElement {
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = useIsShortWindow() && width > layout.wideBreakpoint;
  const availableSize = Math.min(width - 2 * layout.margin, height / 2);
  return (
    <View style={hasTwoColumns ? styles.columns : sharedStyles.stack}>
      <View style={[styles.ringSection, hasTwoColumns && styles.ringColumn]}>
        <NightHeading night={detail.night} />
        <LabelledRing
          detail={detail}
          size={clampValue(availableSize, MIN_RING_SIZE, MAX_RING_SIZE)}
        />
      </View>
      <View style={[sharedStyles.stack, hasTwoColumns && sharedStyles.fill]}>
        <RingLegend detail={detail} />
        <MorningRows entry={detail} />
        <NightActions detail={detail} />
      </View>
    </View>
  );
}

const MAX_HEADING_SIZE = 22;
/** The window width, in font sizes, at which a long date range fits on one line. */
const HEADING_WIDTH_EM = 17.5;

function NightHeading({ night }: { night: Night }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const startDate = getNightStartDate(night);
  const endDate = getMorningDate(night);
  const year = getYear(endDate);
  const isCurrentYear = useToday().startsWith(year);

  function formatHeading(): string {
    const end = formatDate(endDate, 'weekdayDayMonthShort');
    if (night.isNap) return t('nightRing.napHeading', { date: end });
    if (startDate >= endDate) return formatDate(endDate, 'weekdayDayMonth');
    return t('nightRing.range', { start: formatDate(startDate, 'weekdayDayMonthShort'), end });
  }

  const heading = formatHeading();
  const { width } = useWindowDimensions();
  useAnnouncement(heading);
  return (
    <View>
      <Text
        role="heading"
        variant="heading"
        size={Math.min(MAX_HEADING_SIZE, Math.floor(width / HEADING_WIDTH_EM))}
        align="center"
      >
        {heading}
      </Text>
      {!isCurrentYear && (
        <Text variant="figure" size={14} color="textMuted" align="center">
          {year}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: layout.gap },
  ringSection: { alignItems: 'center', gap: 2 },
  ringColumn: { width: RING_COLUMN_WIDTH },
});
