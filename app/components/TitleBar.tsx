import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { Text } from './Text';

interface TitleBarProps {
  title: string;
  leadingButton?: ReactNode;
  trailingButton?: ReactNode;
}

export function TitleBar({ title, leadingButton, trailingButton }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.buttonSlot}>{leadingButton}</View>
      <Text role="heading" variant="title" align="center" style={sharedStyles.fill}>
        {title}
      </Text>
      <View style={styles.buttonSlot}>{trailingButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 48, paddingHorizontal: 6 },
  buttonSlot: { width: layout.minTouchSize },
});
