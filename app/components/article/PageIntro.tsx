import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from 'app/components/Icon';
import { IconBadge } from 'app/components/IconBadge';
import { Text } from 'app/components/Text';
import type { ColorName } from 'app/theme/colors';
import { layout } from 'app/theme/layout';

interface PageIntroProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  description?: string;
}

/** The icon and heading at the top of a page of Settings. */
export function PageIntro({ icon, iconColor, title, description }: PageIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <IconBadge icon={icon} color={iconColor} size={68} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" size={24} align="center">
          {title}
        </Text>
        {description !== undefined && (
          <Text color="textMuted" align="center">
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: layout.gap, paddingVertical: layout.gap },
  texts: { alignSelf: 'stretch', gap: 2 },
});
