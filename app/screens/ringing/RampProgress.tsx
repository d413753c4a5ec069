import { interpolateMagma } from 'd3-scale-chromatic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient } from 'app/components/art/Gradient';
import { Text } from 'app/components/Text';
import type { Night } from 'app/domain/night';
import { computeWarblerDueAt } from 'app/domain/nightTimeline';
import { useFormatters } from 'app/stores/hooks';
import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';
import type { GradientStop } from 'app/theme/skies';

const BAR_STOPS = [0, 0.5, 1].map((offset): GradientStop => [
  offset,
  interpolateMagma(0.36 + 0.56 * offset),
]);

export function RampProgress({
  night,
  progress,
}: {
  night: Night;
  progress: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <View accessible style={styles.container}>
      <View style={sharedStyles.splitRow}>
        <Text variant="caption" color="textOnSky">
          {t(`ringing.rise.${night.style}`)}
        </Text>
        <Text variant="caption" color="textOnSky">
          {t('schedule.warblerAt', { time: formatTime(computeWarblerDueAt(night)) })}
        </Text>
      </View>
      <View style={styles.bar}>
        <View style={[styles.bar, { width: `${progress * 100}%` }]}>
          <Gradient stops={BAR_STOPS} isHorizontal />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingHorizontal: 6, paddingBottom: 8 },
  bar: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.surfaceRaised },
});
