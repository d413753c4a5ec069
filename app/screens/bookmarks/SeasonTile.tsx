import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient } from 'app/components/art/Gradient';
import { Icon } from 'app/components/Icon';
import { Moon } from 'app/components/moon/Moon';
import { useMoonDescription } from 'app/components/moon/useMoonDescription';
import { VerticalText } from 'app/components/season/VerticalText';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import type { Bookmark } from 'app/domain/bookmark';
import { getQuarter, type Season } from 'app/domain/season';
import { useLocale } from 'app/stores/hooks';
import { colors } from 'app/theme/colors';
import { quarterThemes } from 'app/theme/quarterThemes';

/** Half of the gap between tiles. It belongs to the touch target, which keeps that 44 pt wide. */
export const TILE_INSET = 3;
const MOON_SIZE = 14;

interface SeasonTileProps {
  season: Season;
  /** The season's latest bookmark, if it has been collected. */
  bookmark: Bookmark | undefined;
  isCurrent: boolean;
}

/** A collected season or the current one opens its detail. Any other shows only its number. */
export function SeasonTile({ season, bookmark, isCurrent }: SeasonTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLocale((state) => state.language);
  const describeMoon = useMoonDescription();
  const { index } = season;

  if (!bookmark && !isCurrent) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('bookmarks.tile.uncollected', { index })}
        style={styles.cell}
      >
        <View style={[styles.tile, styles.uncollectedTile]}>
          <Text variant="figure" size={13} color="textMuted" style={styles.number}>
            {index}
          </Text>
        </View>
      </View>
    );
  }

  const meaning = season.meaning[language];
  const label = bookmark
    ? t('bookmarks.tile.collected', { index, meaning, moon: describeMoon(bookmark) })
    : t('bookmarks.tile.current', { index, meaning });

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('BookmarkDetail', { seasonIndex: index })}
      style={styles.cell}
    >
      <View style={[styles.tile, !bookmark && styles.currentTile]}>
        {bookmark && <Gradient stops={quarterThemes[getQuarter(index)].tileStops} />}
        <View style={styles.moon}>
          {bookmark ? (
            <Moon size={MOON_SIZE} moonPhase={bookmark.moonPhase} />
          ) : (
            <Icon name="bookmark" size={MOON_SIZE} color="accent" />
          )}
        </View>
        <VerticalText text={season.names.ja} size={16} characterHeight={19} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, paddingHorizontal: TILE_INSET },
  tile: { height: 112, alignItems: 'center', borderRadius: 10, overflow: 'hidden' },
  uncollectedTile: { justifyContent: 'center', borderWidth: 1, borderColor: colors.separator },
  currentTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  number: { opacity: 0.75 },
  moon: { height: MOON_SIZE, marginTop: 9, marginBottom: 6 },
});
