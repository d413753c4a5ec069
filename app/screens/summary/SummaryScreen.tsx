import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Landscape } from 'app/components/art/Landscape';
import { Button } from 'app/components/Button';
import { Callout } from 'app/components/Callout';
import { RowCard } from 'app/components/Card';
import { useIsShortWindow } from 'app/components/hooks/useIsShortWindow';
import { NextAlarmRow } from 'app/components/NextAlarmRow';
import { Text } from 'app/components/Text';
import type { Night } from 'app/domain/night';
import { getMorningDate } from 'app/domain/nightHistory';
import { useFormatters, useNightStore } from 'app/stores/hooks';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';
import { skies } from 'app/theme/skies';

import { NightBookmarkCard } from './NightBookmarkCard';
import { NightClipsCard } from './NightClipsCard';
import { NightSummaryCard } from './NightSummaryCard';

const HEADER_RIDGES_HEIGHT = 120;
/** How far the ridges continue behind the first card. */
const RIDGE_OVERLAP = 76;

export function SummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const night = useNightStore((state) => state.morning?.night);
  const closeMorning = useNightStore((state) => state.closeMorning);
  if (!night) return null;

  const routeParams = { nightId: night.id };
  return (
    <View style={sharedStyles.screen}>
      <ScrollView bounces={false}>
        <SummaryHeader night={night} />
        <View style={styles.cards}>
          <NightSummaryCard
            nightId={night.id}
            onPress={() => navigation.navigate('NightRing', routeParams)}
          />
          {night.backupFired && (
            <RowCard>
              <Callout
                icon="shield"
                title={t('missedAlarm.backupFiredTitle')}
                description={t('summary.backupFiredDescription')}
                action={{
                  label: t('alarmCheck.title'),
                  onPress: () => navigation.navigate('AlarmCheck'),
                }}
              />
            </RowCard>
          )}
          <NightBookmarkCard
            night={night}
            onPress={({ seasonIndex, date }) =>
              navigation.navigate('BookmarkDetail', { seasonIndex, date })
            }
          />
          <NightClipsCard
            night={night}
            onOpenClips={() => navigation.navigate('NightClips', routeParams)}
          />
          <NextAlarmRow style={styles.nextAlarm} />
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, layout.gap) }]}>
        <Button label={t('common.done')} onPress={closeMorning} />
      </View>
    </View>
  );
}

function SummaryHeader({ night }: { night: Night }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const date = getMorningDate(night);
  return (
    <View style={{ paddingTop: insets.top + 8, paddingBottom: isShort ? 104 : 124 }}>
      <Landscape
        sky={skies.dawn}
        ridgesHeight={HEADER_RIDGES_HEIGHT}
        bottomOffset={-RIDGE_OVERLAP}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" size={30}>
          {t(night.isNap ? 'summary.napTitle' : 'ringing.goodMorning')}
        </Text>
        <Text>{formatDate(date, 'weekdayDayMonth')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { ...sharedStyles.contentColumn, paddingHorizontal: 24 },
  cards: { ...sharedStyles.contentColumn, gap: layout.gap, paddingBottom: 4 },
  nextAlarm: {
    paddingLeft: layout.margin,
    paddingRight: 8,
    paddingVertical: 4,
    borderRadius: layout.cardRadius,
    backgroundColor: colors.surface,
  },
  footer: { ...sharedStyles.contentColumn, paddingTop: layout.gap },
});
