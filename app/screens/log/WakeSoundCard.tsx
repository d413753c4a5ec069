import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, RowList } from 'app/components/Card';
import { FigureRow } from 'app/components/FigureRow';
import { IconBadge } from 'app/components/IconBadge';
import { Sheet } from 'app/components/sheet/Sheet';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import type { WakeSoundAverage } from 'app/domain/wakeStatistics';
import { useFormatters } from 'app/stores/hooks';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

/** Shows the first of averages. A press lists them all. */
export function WakeSoundCard({ averages }: { averages: WakeSoundAverage[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [shortest] = averages;
  const title = t('log.wakeSounds.title');
  if (!shortest) {
    return (
      <SoundCardFrame title={title}>
        <Text size={14}>{t('log.wakeSounds.empty')}</Text>
      </SoundCardFrame>
    );
  }

  const count = shortest.morningCount;
  const value = t('log.wakeSounds.best', {
    soundName: t(`sounds.${shortest.soundId}`),
    duration: formatDuration(shortest.meanMs),
  });
  return (
    <>
      <Touchable
        aria-label={t('log.trend.summary', { title, value, count })}
        accessibilityHint={t('log.showValues')}
        onPress={() => setIsSheetOpen(true)}
      >
        <SoundCardFrame title={title}>
          <Text variant="bodyStrong">{value}</Text>
          <Text variant="caption" color="textMuted">
            {t('log.averageOf', { count })}
          </Text>
        </SoundCardFrame>
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={title}
          description={t('log.wakeSounds.description')}
          onClose={() => setIsSheetOpen(false)}
        >
          <RowList>
            {averages.map(({ soundId, meanMs, morningCount }) => (
              <FigureRow
                key={soundId}
                label={t(`sounds.${soundId}`)}
                value={formatDuration(meanMs)}
                description={t('log.morningCount', { count: morningCount })}
              />
            ))}
          </RowList>
        </Sheet>
      )}
    </>
  );
}

function SoundCardFrame({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      <IconBadge icon="feather" size={40} color="success" />
      <View style={sharedStyles.fill}>
        <Text variant="caption" color="textMuted">
          {title}
        </Text>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...sharedStyles.row, paddingVertical: layout.gap },
});
