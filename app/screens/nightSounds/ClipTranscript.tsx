import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from 'app/components/Button';
import { Icon } from 'app/components/Icon';
import { Text } from 'app/components/Text';
import type { Clip, TranscriptFailure } from 'app/domain/clip';
import { useServices } from 'app/stores/hooks';
import { useOpenSystemSettings } from 'app/stores/useOpenSystemSettings';
import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';

interface ClipTranscriptProps {
  clip: Clip;
  isPending: boolean;
}

/** A clip's text, or the reason that it has none. */
export function ClipTranscript({ clip, isPending }: ClipTranscriptProps): ReactElement | null {
  const { t } = useTranslation();
  if (isPending) {
    return (
      <View accessible aria-busy style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text color="textMuted" style={sharedStyles.fill}>
          {t('clips.text.pending')}
        </Text>
      </View>
    );
  }
  switch (clip.transcriptState) {
    case 'done':
      return (
        <Text selectable style={styles.text}>
          {clip.transcript}
        </Text>
      );
    case 'noSpeech':
      return (
        <Text color="textMuted" style={styles.text}>
          {t('clips.text.noSpeech')}
        </Text>
      );
    case 'failed':
      return <FailureMessage failure={clip.transcriptFailure ?? 'unknown'} />;
    default:
      return null;
  }
}

function FailureMessage({ failure }: { failure: TranscriptFailure }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const openSystemSettings = useOpenSystemSettings();
  return (
    <View style={styles.status}>
      <View style={styles.failureIcon}>
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <View style={sharedStyles.fill}>
        <Text size={14} color="textMuted">
          {failure === 'language'
            ? t(`clips.text.languageMissing.${system.platform}`)
            : t(`clips.text.failures.${failure}`)}
        </Text>
        {failure === 'permission' && (
          <Button
            variant="text"
            label={t('common.openSettings')}
            onPress={() => openSystemSettings('app')}
            style={styles.settingsButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingTop: 8 },
  status: { flexDirection: 'row', alignItems: 'flex-start', gap: 8, paddingTop: 8 },
  failureIcon: { paddingTop: 2 },
  settingsButton: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0 },
});
