import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { WarblerBadge } from './art/WarblerBadge';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

const MAX_BADGE_SIZE = 168;

interface EmptyStateProps {
  title: string;
  description: string;
  /** Replaces the warbler. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** A centred message that says what to do next. Put it in a scrolling parent. */
export function EmptyState({
  title,
  description,
  icon,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {icon ? (
        <IconBadge icon={icon} size={84} />
      ) : (
        <WarblerBadge size={Math.min(MAX_BADGE_SIZE, Math.round(height / 5))} />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" size={24} align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {description}
        </Text>
      </View>
      {action && <Button variant="secondary" {...action} style={styles.button} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...sharedStyles.center, flexGrow: 1, gap: 20, padding: layout.margin },
  texts: { width: '100%', maxWidth: 340, gap: 6 },
  button: { paddingHorizontal: 26 },
});
