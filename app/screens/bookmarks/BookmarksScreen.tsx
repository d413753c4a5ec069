import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from 'app/components/Callout';
import { RowCard } from 'app/components/Card';
import { QueryContent } from 'app/components/QueryContent';
import { Screen } from 'app/components/Screen';
import { SegmentedControl } from 'app/components/SegmentedControl';
import { getQuarter, getSeasonIndexOnDate, QUARTERS, type Quarter } from 'app/domain/season';
import { useLatestBookmarks } from 'app/stores/bookmarkQueries';
import { useToday } from 'app/stores/useToday';

import { CollectionCard } from './CollectionCard';
import { SeasonGrid } from './SeasonGrid';

export function BookmarksScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useLatestBookmarks();
  const today = useToday();
  const currentIndex = getSeasonIndexOnDate(today);
  const [selectedQuarter, setSelectedQuarter] = useState<Quarter>();
  const quarter = selectedQuarter ?? getQuarter(currentIndex);

  return (
    <Screen title={t('tabs.bookmarks')} helpText={t('bookmarks.help')}>
      <QueryContent query={query}>
        {(latestBookmarks) => (
          <>
            <CollectionCard today={today} latestBookmarks={latestBookmarks} />
            {latestBookmarks.length === 0 && (
              <RowCard>
                <Callout
                  icon="moon"
                  title={t('bookmarks.empty.title')}
                  description={t('bookmarks.empty.description')}
                />
              </RowCard>
            )}
            <SegmentedControl
              label={t('bookmarks.quarterPicker')}
              options={QUARTERS.map((value) => ({ value, label: t(`seasons.quarters.${value}`) }))}
              selectedValue={quarter}
              onChange={setSelectedQuarter}
            />
            <SeasonGrid
              quarter={quarter}
              currentIndex={currentIndex}
              latestBookmarks={latestBookmarks}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
