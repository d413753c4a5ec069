import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from 'app/components/Button';
import { Callout } from 'app/components/Callout';
import { RowList } from 'app/components/Card';
import { Sheet } from 'app/components/sheet/Sheet';
import type { BedtimeFlow } from 'app/stores/useBedtimeFlow';
import { sharedStyles } from 'app/theme/sharedStyles';

import { WarningsSheet } from './WarningsSheet';

export function BedtimeSheets({ flow }: { flow: BedtimeFlow }): ReactNode {
  const { t } = useTranslation();
  const { prompt, answerNotifications, answerCapture, startNight, cancelFlow } = flow;
  if (!prompt) return null;
  switch (prompt.kind) {
    case 'notifications':
      return (
        <Sheet
          key={prompt.kind}
          title={t('bedtime.notifications.title')}
          description={t('bedtime.notifications.description')}
          onClose={cancelFlow}
        >
          <Button
            icon="shield"
            label={t('bedtime.notifications.continue')}
            onPress={answerNotifications}
          />
        </Sheet>
      );
    case 'capture':
      return (
        <Sheet
          key={prompt.kind}
          title={t('bedtime.capture.title')}
          description={t('bedtime.capture.description')}
          onClose={cancelFlow}
        >
          <RowList>
            <Callout
              icon="lock"
              title={t('bedtime.capture.privateTitle')}
              description={t('bedtime.capture.privateDescription')}
            />
            <Callout
              icon="users"
              title={t('bedtime.capture.othersTitle')}
              description={t('bedtime.capture.othersDescription')}
            />
          </RowList>
          <View style={sharedStyles.stack}>
            <Button
              icon="mic"
              label={t('bedtime.capture.accept')}
              onPress={() => answerCapture(true)}
            />
            <Button
              variant="secondary"
              label={t('bedtime.capture.decline')}
              onPress={() => answerCapture(false)}
            />
          </View>
        </Sheet>
      );
    case 'warnings':
      return <WarningsSheet prompt={prompt} onStart={startNight} onClose={cancelFlow} />;
  }
}
