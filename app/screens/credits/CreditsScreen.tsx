import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SOUND_CATALOG } from 'app/assets/sounds/soundCatalog';
import { RowCard } from 'app/components/Card';
import { Row } from 'app/components/Row';
import { Screen } from 'app/components/Screen';
import { SectionTitle } from 'app/components/SectionTitle';
import { SoundPreviewButton } from 'app/components/sound/SoundPreviewButton';
import { usePlaybackCleanup } from 'app/components/sound/usePlaybackCleanup';
import { useSoundCredit } from 'app/components/sound/useSoundCredit';
import { Text } from 'app/components/Text';
import { SOUND_IDS, type SoundId } from 'app/domain/sound';
import { sharedStyles } from 'app/theme/sharedStyles';

const FONT_CREDITS = [
  { name: 'Outfit', credit: 'The Outfit Project Authors, SIL Open Font License 1.1' },
  { name: 'Noto Serif JP', credit: 'Google, SIL Open Font License 1.1' },
  { name: 'Feather', credit: 'Cole Bemis, MIT License' },
];

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  usePlaybackCleanup();
  return (
    <Screen title={t('credits.title')}>
      <SectionTitle title={t('credits.soundsTitle')} />
      <Text size={14} color="textOnSky" style={styles.note}>
        {t('credits.soundsNote')}
      </Text>
      <RowCard>
        {SOUND_IDS.map((soundId) => (
          <SoundCreditRow key={soundId} soundId={soundId} />
        ))}
      </RowCard>
      <SectionTitle title={t('credits.typeTitle')} />
      <RowCard>
        {FONT_CREDITS.map(({ name, credit }) => (
          <Row key={name} label={name} description={credit} />
        ))}
      </RowCard>
      <Text variant="caption" color="textMuted" style={styles.note}>
        {t('credits.translationsNote')}
      </Text>
    </Screen>
  );
}

function SoundCreditRow({ soundId }: { soundId: SoundId }): ReactElement {
  const { t } = useTranslation();
  const credit = useSoundCredit(soundId);
  const sources = SOUND_CATALOG[soundId].credits.map(({ source }) => source);
  return (
    <View style={styles.soundRow}>
      <SoundPreviewButton soundId={soundId} />
      <View style={sharedStyles.fill}>
        <Text variant="bodyStrong">{t(`sounds.${soundId}`)}</Text>
        <Text selectable variant="caption" color="textMuted">
          {[credit, ...sources].join('\n')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4 },
  soundRow: { ...sharedStyles.row, alignItems: 'flex-start', paddingVertical: 14 },
});
