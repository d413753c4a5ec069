import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from 'app/components/Button';
import { Sheet } from 'app/components/sheet/Sheet';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import { NAP_MINUTES, type NapMinutes } from 'app/domain/night';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { ScheduleTimes } from './ScheduleTimes';

const DEFAULT_NAP_MINUTES = 15;

interface NapSheetProps {
  onStart: (napMinutes: NapMinutes) => void;
  onClose: () => void;
}

export function NapSheet({ onStart, onClose }: NapSheetProps): ReactElement {
  const { t } = useTranslation();
  const [napMinutes, setNapMinutes] = useState<NapMinutes>(DEFAULT_NAP_MINUTES);

  function handleStart(): void {
    onClose();
    onStart(napMinutes);
  }

  return (
    <Sheet
      title={t('nap.title')}
      description={t('nap.description')}
      onClose={onClose}
      footer={<Button label={t('nap.start')} onPress={handleStart} />}
    >
      <View role="radiogroup" aria-label={t('nap.length')} style={styles.options}>
        {NAP_MINUTES.map((minutes) => {
          const isSelected = minutes === napMinutes;
          return (
            <Touchable
              key={minutes}
              role="radio"
              aria-label={t('format.minutes', { minutes })}
              aria-checked={isSelected}
              onPress={() => setNapMinutes(minutes)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Text variant="figureLarge" size={30} color={isSelected ? 'accent' : 'text'}>
                {minutes}
              </Text>
              <Text variant="caption" color="textMuted">
                {t('nap.minuteUnit')}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <ScheduleTimes napMinutes={napMinutes} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 10 },
  option: {
    ...sharedStyles.center,
    flex: 1,
    minHeight: 88,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    borderRadius: layout.cardRadius,
    backgroundColor: colors.surfaceRaised,
  },
  selectedOption: { borderColor: colors.accent },
});
