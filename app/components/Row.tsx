import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';
import type { TextVariant } from 'app/theme/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  value?: string;
  description?: string;
  icon?: IconName;
  /** Shown before the label, as an alternative to icon. */
  leading?: ReactNode;
  /** A control at the end of a row that has no onPress. */
  trailing?: ReactNode;
  labelColor?: ColorName;
  valueColor?: ColorName;
  valueVariant?: TextVariant;
  /** Makes the row a button that ends in actionIcon. */
  onPress?: () => void;
  actionIcon?: IconName;
}

export function Row({
  label,
  value,
  description,
  icon,
  leading,
  trailing,
  labelColor,
  valueColor = 'textMuted',
  valueVariant,
  onPress,
  actionIcon = 'chevron-right',
}: RowProps): ReactElement {
  const accessibilityLabel = [label, value, description].filter(Boolean).join(', ');
  const content = (
    <>
      {icon ? <Icon name={icon} size={19} color={labelColor ?? 'textMuted'} /> : leading}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text color={labelColor}>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant={valueVariant} color={valueColor} style={sharedStyles.shrink}>
            {value}
          </Text>
        )}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
        {content}
        <Icon name={actionIcon} size={18} color="textMuted" />
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={accessibilityLabel}
        style={[sharedStyles.row, sharedStyles.fill]}
      >
        {content}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...sharedStyles.row, minHeight: 52, paddingVertical: 10 },
  texts: { ...sharedStyles.splitRow, flex: 1, alignItems: 'center' },
  labels: { flexShrink: 1, gap: 2 },
});
