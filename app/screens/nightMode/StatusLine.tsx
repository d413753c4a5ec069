import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from 'app/components/Icon';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import { sharedStyles } from 'app/theme/sharedStyles';

interface StatusLineProps {
  icon: IconName;
  text: string;
  isWarning?: boolean;
  onPress?: () => void;
}

export function StatusLine({
  icon,
  text,
  isWarning = false,
  onPress,
}: StatusLineProps): ReactElement {
  const color = isWarning ? 'danger' : 'nightText';
  const line = (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <Text size={14} color={color} style={sharedStyles.shrink}>
        {text}
      </Text>
    </View>
  );
  if (!onPress) return line;
  return (
    <Touchable aria-label={text} onPress={onPress} hitSlop={8}>
      {line}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { ...sharedStyles.row, gap: 10, paddingVertical: 5 },
});
