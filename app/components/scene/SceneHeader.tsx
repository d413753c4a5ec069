import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockText } from 'app/components/ClockText';
import { useIsShortWindow } from 'app/components/hooks/useIsShortWindow';
import { Text } from 'app/components/Text';
import { getMinutesOfDay } from 'app/domain/timeOfDay';
import { MINUTE_MS } from 'app/domain/units';
import { useNow } from 'app/stores/useNow';
import { sharedStyles } from 'app/theme/sharedStyles';

/** A greeting, the current time and a caption, for the screens of a ringing alarm. */
export function SceneHeader({ title, caption }: { title: string; caption: string }): ReactElement {
  const now = useNow(MINUTE_MS);
  const isShort = useIsShortWindow();
  return (
    <View style={[styles.header, { paddingTop: isShort ? 8 : 36 }]}>
      <Text role="heading" variant="heading" size={isShort ? 22 : 28} align="center">
        {title}
      </Text>
      <ClockText minutesOfDay={getMinutesOfDay(now)} size={isShort ? 56 : 92} />
      <Text align="center">{caption}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...sharedStyles.actionColumn, alignItems: 'center', gap: 0, paddingHorizontal: 20 },
});
