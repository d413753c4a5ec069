import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RowCard } from 'app/components/Card';
import { CaptureOutcomeCallout } from 'app/components/clip/CaptureOutcomeCallout';
import { EmptyState } from 'app/components/EmptyState';
import { Screen } from 'app/components/Screen';
import { getCaptureOutcome } from 'app/domain/clipList';
import type { ScreenProps } from 'app/navigation/routes';
import { useClipList } from 'app/stores/clipQueries';
import { layout } from 'app/theme/layout';

import { ClipList } from './ClipList';

export function NightClipsScreen({ route }: ScreenProps<'NightClips'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const clipsQuery = useClipList({ nightId: route.params.nightId });
  const entries = clipsQuery.data ?? [];
  const outcome = entries[0] && getCaptureOutcome(entries[0].night.captureState, entries.length);

  return (
    <Screen title={t('clips.title')} helpText={t('clips.help')} isScrollable={false}>
      <ClipList
        query={clipsQuery}
        bottomInset={insets.bottom}
        header={
          outcome && (
            <View style={styles.outcome}>
              <RowCard>
                <CaptureOutcomeCallout outcome={outcome} />
              </RowCard>
            </View>
          )
        }
        emptyState={
          <EmptyState
            title={t('clips.emptyNight.title')}
            description={t('clips.emptyNight.description')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingTop: layout.gap },
});
