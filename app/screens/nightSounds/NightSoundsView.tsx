import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from 'app/components/Callout';
import { RowCard } from 'app/components/Card';
import { MicrophonePermissionCallout } from 'app/components/clip/MicrophonePermissionCallout';
import { EmptyState } from 'app/components/EmptyState';
import type { ClipFilter } from 'app/domain/clipList';
import { useClipList } from 'app/stores/clipQueries';
import { useCaptureControl } from 'app/stores/useCaptureControl';

import { ClipList } from './ClipList';
import { ClipSearchBar } from './ClipSearchBar';

/** Every night's clips, with search and a starred filter. */
export function NightSoundsView(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ClipFilter>({});
  const clipsQuery = useClipList(filter);
  const capture = useCaptureControl();
  const isFiltered = Boolean(filter.query || filter.isStarredOnly);
  // Placeholder data belongs to the previous filter, so it does not show that there are no clips.
  const isSearchable =
    isFiltered || clipsQuery.isPlaceholderData || Boolean(clipsQuery.data?.length);
  const isEnableOffered = !capture.isEnabled && !capture.isPermissionMissing;
  const enableAction = { label: t('capture.off.action'), onPress: capture.enableCapture };

  function renderEmptyState(): ReactElement | null {
    if (isFiltered) {
      const key = filter.query ? 'noMatch' : 'noStarred';
      return (
        <EmptyState
          icon={filter.query ? 'search' : 'star'}
          title={t(`clips.${key}.title`)}
          description={t(`clips.${key}.description`)}
          action={{ label: t('clips.showAll'), onPress: () => setFilter({}) }}
        />
      );
    }
    if (clipsQuery.isPlaceholderData) return null;
    if (isEnableOffered) {
      return (
        <EmptyState
          icon="mic"
          title={t('capture.off.heading')}
          description={t('capture.description')}
          action={enableAction}
        />
      );
    }
    return <EmptyState title={t('clips.empty.title')} description={t('clips.empty.description')} />;
  }

  const header = (
    <>
      {isSearchable && <ClipSearchBar filter={filter} onChange={setFilter} />}
      {capture.isPermissionMissing && !isFiltered && (
        <RowCard>
          <MicrophonePermissionCallout capture={capture} />
        </RowCard>
      )}
      {isEnableOffered && isSearchable && !isFiltered && (
        <RowCard>
          <Callout
            icon="mic-off"
            title={t('capture.off.title')}
            description={t('capture.off.description')}
            action={enableAction}
          />
        </RowCard>
      )}
    </>
  );
  return <ClipList query={clipsQuery} header={header} emptyState={renderEmptyState()} />;
}
