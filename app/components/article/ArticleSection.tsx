import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from 'app/components/Text';
import { textVariants } from 'app/theme/typography';

import { Paragraphs } from './Paragraphs';

const TITLE_SIZE = 21;

interface ArticleSectionProps {
  title: string;
  /** One paragraph per line. */
  body: string;
  textScale?: number;
}

export function ArticleSection({ title, body, textScale = 1 }: ArticleSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading" size={TITLE_SIZE * textScale}>
        {title}
      </Text>
      <Paragraphs text={body} size={textVariants.article.fontSize * textScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingHorizontal: 4, paddingVertical: 8 },
});
