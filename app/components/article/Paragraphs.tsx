import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from 'app/components/Text';
import { sharedStyles } from 'app/theme/sharedStyles';

/** Reading text. Each line of text becomes one paragraph. */
export function Paragraphs({ text, size }: { text: string; size?: number }): ReactElement {
  return (
    <View style={sharedStyles.stack}>
      {text.split('\n').map((paragraph) => (
        <Text key={paragraph} variant="article" color="textOnSky" size={size}>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}
