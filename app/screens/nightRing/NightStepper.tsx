import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from 'app/components/Button';
import { IconButton } from 'app/components/IconButton';
import type { NightDetail } from 'app/domain/nightHistory';
import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';

/** Below this window width at a font scale of 1, the buttons have no space for their labels. */
const MIN_LABELLED_WIDTH = 300;

interface NightStepperProps {
  detail: NightDetail;
  onSelect: (nightId: string) => void;
}

export function NightStepper({ detail, onSelect }: NightStepperProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { previousNightId, nextNightId } = detail;
  const previousProps = {
    label: t('nightRing.previousNight'),
    isDisabled: previousNightId === null,
    onPress: () => previousNightId && onSelect(previousNightId),
  };
  const nextProps = {
    label: t('nightRing.nextNight'),
    isDisabled: nextNightId === null,
    onPress: () => nextNightId && onSelect(nextNightId),
  };

  if (width < MIN_LABELLED_WIDTH * fontScale) {
    return (
      <View style={sharedStyles.row}>
        <IconButton {...previousProps} icon="chevron-left" color="text" style={styles.iconButton} />
        <IconButton {...nextProps} icon="chevron-right" color="text" style={styles.iconButton} />
      </View>
    );
  }
  return (
    <View style={sharedStyles.row}>
      <Button {...previousProps} variant="secondary" icon="chevron-left" style={styles.button} />
      <Button
        {...nextProps}
        variant="secondary"
        trailingIcon="chevron-right"
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', gap: 4, paddingHorizontal: 6 },
  iconButton: { flex: 1, height: 48, borderRadius: 24, backgroundColor: colors.surfaceRaised },
});
