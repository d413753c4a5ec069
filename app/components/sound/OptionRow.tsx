import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from 'app/components/Icon';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import { sharedStyles } from 'app/theme/sharedStyles';

interface OptionRowProps {
  leading: ReactNode;
  title: string;
  description: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function OptionRow({
  leading,
  title,
  description,
  isSelected,
  onSelect,
}: OptionRowProps): ReactElement {
  return (
    <View style={sharedStyles.row}>
      {leading}
      <Touchable
        role="radio"
        aria-label={title}
        accessibilityHint={description}
        aria-checked={isSelected}
        onPress={onSelect}
        style={styles.option}
      >
        <View style={sharedStyles.fill}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </View>
        <View style={styles.checkSlot}>
          {isSelected && <Icon name="check" size={22} color="accent" />}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { ...sharedStyles.row, flex: 1, minHeight: 66, paddingVertical: 8 },
  checkSlot: { width: 22 },
});
