import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 8, paddingHorizontal: 4 },
});
