import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MoonState } from 'app/astronomy/moon';
import { Gradient } from 'app/components/art/Gradient';
import { Ridges } from 'app/components/art/Ridges';
import { Stars } from 'app/components/art/Stars';
import { Moon } from 'app/components/moon/Moon';
import { useMoonDescription } from 'app/components/moon/useMoonDescription';
import { VerticalText } from 'app/components/season/VerticalText';
import { getQuarter, type Season } from 'app/domain/season';
import { useLocale } from 'app/stores/hooks';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { quarterThemes } from 'app/theme/quarterThemes';
import { sharedStyles } from 'app/theme/sharedStyles';

// The size at which scale is 1.
const BASE_WIDTH = 200;
const BASE_HEIGHT = 420;

interface BookmarkArtProps {
  season: Season;
  /** undefined for a season that has not been collected. */
  moon: MoonState | undefined;
  height: number;
}

/** The bookmark itself: the season's name and reading, and the moon, above the mountains. */
export function BookmarkArt({ season, moon, height }: BookmarkArtProps): ReactElement {
  const { t } = useTranslation();
  const name = useLocale(({ language }) => season.names[language]);
  const describeMoon = useMoonDescription();
  const { gradientStops, ridgeColors } = quarterThemes[getQuarter(season.index)];
  const scale = height / BASE_HEIGHT;
  const width = Math.round(BASE_WIDTH * scale);
  const label = moon
    ? t('bookmarkDetail.artLabelWithMoon', { name, moon: describeMoon(moon) })
    : t('bookmarkDetail.artLabel', { name });

  return (
    <View accessible role="img" aria-label={label} style={[styles.art, { width, height }]}>
      <Gradient stops={gradientStops} />
      <Stars width={width} />
      <Ridges ridgeColors={[...ridgeColors, colors.surface]} width={width} height={84 * scale} />
      {moon && (
        <View style={styles.moon}>
          <Moon size={48 * scale} moonPhase={moon.moonPhase} shadowColor={colors.surfaceSelected} />
        </View>
      )}
      <View style={styles.texts}>
        <VerticalText text={season.names.ja} size={48 * scale} characterHeight={58 * scale} />
        <View style={{ paddingTop: 6 * scale }}>
          <VerticalText text={season.reading} size={14 * scale} characterHeight={19 * scale} />
        </View>
      </View>
      <View style={styles.border} />
    </View>
  );
}

const styles = StyleSheet.create({
  art: { borderRadius: layout.cardRadius, overflow: 'hidden' },
  moon: { position: 'absolute', top: '7.5%', left: '12%' },
  texts: { position: 'absolute', top: '9%', right: '11%', flexDirection: 'row', gap: 9 },
  border: {
    ...sharedStyles.overlay,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: layout.cardRadius,
  },
});
