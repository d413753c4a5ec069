import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from 'app/components/Button';
import { Sheet } from 'app/components/sheet/Sheet';
import { useNightStore } from 'app/stores/hooks';
import { sharedStyles } from 'app/theme/sharedStyles';

export function StopSheet({
  isNap,
  onClose,
}: {
  isNap: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const completeNight = useNightStore((state) => state.completeNight);
  const cancelNight = useNightStore((state) => state.cancelNight);
  const cancelLabel = t(
    isNap ? 'nightMode.stopSheet.cancelNap' : 'nightMode.stopSheet.cancelNight',
  );
  return (
    <Sheet
      title={t('nightMode.stopSheet.title')}
      description={t('nightMode.stopSheet.description')}
      onClose={onClose}
    >
      <View style={sharedStyles.stack}>
        <Button label={t('ringing.up')} onPress={completeNight} />
        <Button variant="secondary" label={cancelLabel} onPress={cancelNight} />
        <Button variant="outline" label={t('nightMode.stopSheet.keepSleeping')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
