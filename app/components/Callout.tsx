import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BADGE_SIZE = 40;

export interface CalloutProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
}

/** A condition or a tip: an icon, a title, an explanation and an optional remedy. */
export function Callout({
  icon,
  iconColor,
  title,
  description,
  action,
}: CalloutProps): ReactElement {
  return (
    <View style={styles.callout}>
      <IconBadge icon={icon} color={iconColor} size={BADGE_SIZE} />
      <View style={sharedStyles.fill}>
        <View accessible style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {description !== undefined && (
            <Text size={14} color="textMuted">
              {description}
            </Text>
          )}
        </View>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="bodyStrong" size={14} color="accent" style={sharedStyles.shrink}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={16} color="accent" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: layout.gap, paddingVertical: 14 },
  texts: { minHeight: BADGE_SIZE, justifyContent: 'center', gap: 2 },
  action: {
    ...sharedStyles.row,
    gap: 2,
    minHeight: layout.minTouchSize,
    paddingVertical: 10,
    marginBottom: -10,
  },
});
