import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from 'app/components/Button';
import { NextAlarmRow } from 'app/components/NextAlarmRow';
import { colors } from 'app/theme/colors';

const BUTTON_GAP = 8;
const MIN_BUTTON_WIDTH = 125;

interface HomeActionsProps {
  onGoodNight: () => void;
  onNap: () => void;
}

export function HomeActions({ onGoodNight, onNap }: HomeActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const secondaryStyle = [styles.secondaryButton, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View>
      <Button icon="moon" label={t('home.goodNight')} onPress={onGoodNight} />
      <View style={styles.secondaryRow}>
        <Button
          variant="secondary"
          icon="coffee"
          label={t('home.nap')}
          onPress={onNap}
          style={secondaryStyle}
        />
        <Button
          variant="secondary"
          icon="feather"
          label={t('home.morningBirds')}
          onPress={() => navigation.navigate('Player')}
          style={secondaryStyle}
        />
      </View>
      <NextAlarmRow style={styles.nextAlarm} />
    </View>
  );
}

const styles = StyleSheet.create({
  secondaryRow: { flexDirection: 'row', flexWrap: 'wrap', gap: BUTTON_GAP, paddingTop: BUTTON_GAP },
  secondaryButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
  nextAlarm: {
    marginTop: 4,
    marginBottom: -12,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: 22,
    backgroundColor: colors.scrim,
  },
});
