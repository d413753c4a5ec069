import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClockText } from 'app/components/ClockText';
import { Icon } from 'app/components/Icon';
import { Text } from 'app/components/Text';
import { useDisplayedWakeTime } from 'app/screens/home/wakeTimeDraft';
import { useFormatters, useLocale } from 'app/stores/hooks';
import { sharedStyles } from 'app/theme/sharedStyles';

/** The knob has a fixed size, so its text shrinks to fit instead of wrapping. */
const FITTED_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.4,
};

interface KnobDisplayProps {
  scale: number;
  isLocked: boolean;
  hasUnlockHint: boolean;
}

export function KnobDisplay({ scale, isLocked, hasUnlockHint }: KnobDisplayProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeUntil } = useFormatters();
  const is24HourClock = useLocale((state) => state.is24HourClock);
  const { minutesOfDay, wakeAt, now } = useDisplayedWakeTime();
  const labelSize = Math.max(11, Math.round(13.5 * scale));
  return (
    <View testID="knobDisplay" style={[styles.display, { maxWidth: 196 * scale }]}>
      <Text size={labelSize} color={hasUnlockHint ? 'accent' : 'textOnSky'} {...FITTED_TEXT_PROPS}>
        {t(hasUnlockHint ? 'knob.holdToUnlock' : 'knob.birdsBegin')}
      </Text>
      <ClockText minutesOfDay={minutesOfDay} size={Math.round((is24HourClock ? 62 : 54) * scale)} />
      <View style={styles.countdown}>
        {isLocked && (
          <View testID="knobLockIcon">
            <Icon name="lock" size={labelSize} color="accent" />
          </View>
        )}
        <Text size={labelSize} color="textOnSky" style={sharedStyles.shrink} {...FITTED_TEXT_PROPS}>
          {t('knob.timeUntil', { duration: formatTimeUntil(wakeAt, now) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center', pointerEvents: 'none' },
  countdown: { ...sharedStyles.row, gap: 5, maxWidth: '100%' },
});
