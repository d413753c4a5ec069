import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient } from 'app/components/art/Gradient';
import { Card } from 'app/components/Card';
import { Icon } from 'app/components/Icon';
import { Moon } from 'app/components/moon/Moon';
import { useMoonDescription } from 'app/components/moon/useMoonDescription';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import type { Bookmark } from 'app/domain/bookmark';
import type { Night } from 'app/domain/night';
import { getNightStartDate } from 'app/domain/nightHistory';
import { getQuarter, getSeason } from 'app/domain/season';
import { useBookmark, useLatestBookmarks } from 'app/stores/bookmarkQueries';
import { useLocale } from 'app/stores/hooks';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { quarterThemes } from 'app/theme/quarterThemes';
import { sharedStyles } from 'app/theme/sharedStyles';

interface NightBookmarkCardProps {
  night: Night;
  onPress: (bookmark: Bookmark) => void;
}

/** The bookmark of the date on which night started. Renders nothing for a nap or without one. */
export function NightBookmarkCard({ night, onPress }: NightBookmarkCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLocale((state) => state.language);
  const describeMoon = useMoonDescription();
  const bookmark = useBookmark(getNightStartDate(night)).data;
  const latestBookmarks = useLatestBookmarks().data;
  if (night.isNap || !bookmark || !latestBookmarks) return null;

  const { names, meaning } = getSeason(bookmark.seasonIndex);
  const { cardTint } = quarterThemes[getQuarter(bookmark.seasonIndex)];
  const caption = t(`bookmarks.nightCard.${bookmark.nightId === night.id ? 'new' : 'existing'}`, {
    collected: latestBookmarks.length,
  });

  return (
    <Touchable
      aria-label={[caption, names[language], meaning[language], describeMoon(bookmark)].join(', ')}
      onPress={() => onPress(bookmark)}
    >
      <Card style={styles.card}>
        <Gradient
          isHorizontal
          stops={[
            [0, cardTint],
            [0.7, colors.surface],
          ]}
        />
        <Moon size={44} moonPhase={bookmark.moonPhase} shadowColor={colors.surfaceSelected} />
        <View style={sharedStyles.fill}>
          <Text variant="caption" color="accent">
            {caption}
          </Text>
          <Text variant="seasonName">{names.ja}</Text>
          <Text variant="caption" color="textMuted">
            {meaning[language]}
          </Text>
        </View>
        <Icon name="chevron-right" size={18} color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...sharedStyles.row, gap: layout.margin, overflow: 'hidden' },
});
