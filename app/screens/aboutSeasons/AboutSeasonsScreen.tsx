import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArticleSection } from 'app/components/article/ArticleSection';
import { Card } from 'app/components/Card';
import { Screen } from 'app/components/Screen';
import { LargeTypeArea, LargeTypeButton, useLargeType } from 'app/components/season/LargeType';
import { YearRing } from 'app/components/season/YearRing';
import { Text } from 'app/components/Text';
import { getSeasonIndexOnDate, QUARTERS, SEASON_COUNT } from 'app/domain/season';
import { useToday } from 'app/stores/useToday';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

const SECTION_KEYS = ['calendar', 'history', 'sun', 'collecting'] as const;

export function AboutSeasonsScreen(): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useLargeType();
  const currentIndex = getSeasonIndexOnDate(useToday());

  return (
    <Screen title={t('aboutSeasons.title')} trailingButton={<LargeTypeButton />}>
      <Card style={styles.ringCard}>
        <YearRing
          size={176}
          currentIndex={currentIndex}
          centerText={String(SEASON_COUNT)}
          label={t('aboutSeasons.ringLabel', { index: currentIndex })}
        />
        <View aria-hidden style={styles.legend}>
          {QUARTERS.map((quarter) => (
            <Text key={quarter} variant="captionStrong" size={13 * textScale} color={quarter}>
              {t(`seasons.quarters.${quarter}`)}
            </Text>
          ))}
        </View>
      </Card>
      <LargeTypeArea style={sharedStyles.stack}>
        {SECTION_KEYS.map((key) => (
          <ArticleSection
            key={key}
            title={t(`aboutSeasons.sections.${key}.title`)}
            body={t(`aboutSeasons.sections.${key}.body`)}
            textScale={textScale}
          />
        ))}
      </LargeTypeArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  ringCard: { alignItems: 'center', gap: layout.margin, paddingTop: 24 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'stretch',
    columnGap: layout.margin,
  },
});
