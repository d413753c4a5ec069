import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from 'app/components/Text';
import type { Bookmark } from 'app/domain/bookmark';
import { getSolarTermTranslation, listSolarTerms, type Quarter } from 'app/domain/season';
import { useLocale } from 'app/stores/hooks';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { SeasonTile, TILE_INSET } from './SeasonTile';

const TERM_INSET = 5;
/** Above this system font scale, the name of a solar term needs a wider column. */
const MAX_COMPACT_FONT_SCALE = 1.35;

interface SeasonGridProps {
  quarter: Quarter;
  currentIndex: number;
  latestBookmarks: Bookmark[];
}

/** The 18 seasons of a quarter, grouped by solar term. */
export const SeasonGrid = memo(function SeasonGrid({
  quarter,
  currentIndex,
  latestBookmarks,
}: SeasonGridProps): ReactElement {
  const language = useLocale((state) => state.language);
  const { width, fontScale } = useWindowDimensions();
  const maxColumnCount = width > layout.wideBreakpoint ? 3 : 2;
  const columnCount = fontScale > MAX_COMPACT_FONT_SCALE ? maxColumnCount - 1 : maxColumnCount;

  return (
    <View style={styles.grid}>
      {listSolarTerms(quarter).map(({ name, seasons }) => (
        <View
          key={name.ja}
          style={[styles.term, { flexBasis: `${Math.floor(99 / columnCount)}%` }]}
        >
          <View accessible role="heading" aria-label={name[language]} style={styles.termName}>
            <Text variant="seasonName" size={14} color={quarter} style={styles.originalName}>
              {name.ja}
            </Text>
            <Text variant="caption" color="textMuted" style={sharedStyles.fill}>
              {getSolarTermTranslation(name, language)}
            </Text>
          </View>
          <View style={styles.tiles}>
            {seasons.map((season) => (
              <SeasonTile
                key={season.index}
                season={season}
                bookmark={latestBookmarks.find(({ seasonIndex }) => seasonIndex === season.index)}
                isCurrent={season.index === currentIndex}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 14,
    marginTop: 4,
    marginHorizontal: -(TERM_INSET + TILE_INSET),
  },
  term: { flexGrow: 1, justifyContent: 'flex-end', gap: 6, paddingHorizontal: TERM_INSET },
  termName: { ...sharedStyles.row, gap: 6, paddingLeft: TILE_INSET },
  originalName: { letterSpacing: 0 },
  tiles: { flexDirection: 'row' },
});
