import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from 'app/components/Button';
import { RowList } from 'app/components/Card';
import { Icon } from 'app/components/Icon';
import { Sheet } from 'app/components/sheet/Sheet';
import { OptionRow } from 'app/components/sound/OptionRow';
import { SoundOption } from 'app/components/sound/SoundOption';
import { usePlaybackCleanup } from 'app/components/sound/usePlaybackCleanup';
import { WAKE_SOUND_IDS } from 'app/domain/sound';
import { useSettings, useUpdateSettings } from 'app/stores/hooks';
import { layout } from 'app/theme/layout';

export function WakeSoundSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const wakeSound = useSettings((settings) => settings.wakeSound);
  const updateSettings = useUpdateSettings();
  usePlaybackCleanup();
  const rotationIcon = (
    <View style={styles.iconSlot}>
      <Icon name="repeat" color="accent" />
    </View>
  );
  return (
    <Sheet title={t('wakeSound.title')} onClose={onClose}>
      <RowList>
        <OptionRow
          leading={rotationIcon}
          title={t('wakeSound.rotation')}
          description={t('wakeSound.rotationDescription')}
          isSelected={wakeSound === 'rotation'}
          onSelect={() => updateSettings({ wakeSound: 'rotation' })}
        />
        {WAKE_SOUND_IDS.map((soundId) => (
          <SoundOption
            key={soundId}
            soundId={soundId}
            isSelected={wakeSound === soundId}
            onSelect={() => updateSettings({ wakeSound: soundId })}
          />
        ))}
      </RowList>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  iconSlot: { width: layout.minTouchSize, alignItems: 'center' },
});
