import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAnnouncement } from 'app/components/hooks/useAnnouncement';
import { QueryContent } from 'app/components/QueryContent';
import { ConfirmSheet } from 'app/components/sheet/ConfirmSheet';
import { usePlaybackCleanup } from 'app/components/sound/usePlaybackCleanup';
import { computeDaysUntilExpiry, type Clip } from 'app/domain/clip';
import type { ListedClip } from 'app/domain/clipList';
import { MINUTE_MS } from 'app/domain/units';
import { loadNextPage } from 'app/stores/pagination';
import { useClipActions } from 'app/stores/useClipActions';
import { useNow } from 'app/stores/useNow';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { ClipCard } from './ClipCard';
import { NightTitle } from './NightTitle';

interface Confirmation {
  /** Removing the star of an expired clip deletes it too. */
  action: 'delete' | 'unstar';
  clip: Clip;
}

interface ClipListProps {
  query: UseInfiniteQueryResult<ListedClip[]>;
  /** Stays mounted in every state of query, so that a search field in it keeps the keyboard. */
  header: ReactNode;
  emptyState: ReactNode;
  bottomInset?: number;
}

/** Clips under the titles of their nights. */
export function ClipList({
  query,
  header,
  emptyState,
  bottomInset = 0,
}: ClipListProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const { toggleStar, deleteClip, transcribeClip, transcribingClipId } = useClipActions();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  usePlaybackCleanup();
  useAnnouncement(transcribingClipId === null ? undefined : t('clips.text.pending'));
  const entries = query.isError ? undefined : query.data;

  function requestConfirmation(action: Confirmation['action'], clip: Clip): void {
    Keyboard.dismiss();
    setConfirmation({ action, clip });
  }

  function handleToggleStar(clip: Clip): void {
    const hasExpired = computeDaysUntilExpiry(clip.startedAt, now) === 0;
    if (clip.starred && hasExpired) requestConfirmation('unstar', clip);
    else toggleStar(clip);
  }

  function renderItem({ item, index }: ListRenderItemInfo<ListedClip>): ReactElement {
    const isFirstOfNight = item.night.id !== entries?.[index - 1]?.night.id;
    return (
      <View style={styles.item}>
        {isFirstOfNight && <NightTitle night={item.night} now={now} />}
        <ClipCard
          entry={item}
          now={now}
          transcribingClipId={transcribingClipId}
          onToggleStar={handleToggleStar}
          onTranscribe={transcribeClip}
          onDelete={(clip) => requestConfirmation('delete', clip)}
        />
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={entries}
        renderItem={renderItem}
        keyExtractor={({ clip }) => clip.id}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <View style={styles.message}>
            <QueryContent query={query}>{() => emptyState}</QueryContent>
          </View>
        }
        // Anchoring to a row would scroll the search field away when the results change.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: layout.margin + bottomInset }}
      />
      {confirmation && (
        <ConfirmSheet
          title={t(`clips.${confirmation.action}.title`)}
          description={t(`clips.${confirmation.action}.description`)}
          confirmLabel={t(`clips.${confirmation.action}.confirm`)}
          onConfirm={() => deleteClip(confirmation.clip)}
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { ...sharedStyles.contentColumn, gap: layout.gap },
  item: { ...sharedStyles.contentColumn, paddingTop: 10, gap: 8 },
  message: { ...sharedStyles.contentColumn, flexGrow: 1, paddingTop: layout.gap },
});
