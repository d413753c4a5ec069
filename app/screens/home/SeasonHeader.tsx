import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HelpButton } from 'app/components/HelpButton';
import { CurrentMoon } from 'app/components/moon/CurrentMoon';
import { Text } from 'app/components/Text';
import type { LocalDate } from 'app/domain/localDate';
import { getSeason, getSeasonIndexOnDate } from 'app/domain/season';
import { useFormatters, useLocale } from 'app/stores/hooks';
import { sharedStyles } from 'app/theme/sharedStyles';

import { SkyCaption } from './SkyCaption';

export function SeasonHeader({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const language = useLocale((state) => state.language);
  const season = getSeason(getSeasonIndexOnDate(date));
  return (
    <View>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          aria-label={season.names[language]}
          variant="seasonName"
          style={sharedStyles.fill}
        >
          {season.names.ja}
        </Text>
        <HelpButton title={t('tabs.clock')} text={t('home.help')} />
        <CurrentMoon size={30} />
      </View>
      <SkyCaption style={styles.subtitle}>
        {t('home.dateAndSeason', {
          date: formatDate(date, 'weekdayDayMonthShort'),
          meaning: season.meaning[language],
        })}
      </SkyCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { ...sharedStyles.row, gap: 4 },
  subtitle: { marginTop: -7, pointerEvents: 'none' },
});
