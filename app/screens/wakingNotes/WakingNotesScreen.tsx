import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PageIntro } from 'app/components/article/PageIntro';
import { Paragraphs } from 'app/components/article/Paragraphs';
import { Callout } from 'app/components/Callout';
import { RowCard } from 'app/components/Card';
import { Screen } from 'app/components/Screen';
import { SectionTitle } from 'app/components/SectionTitle';
import { Text } from 'app/components/Text';

import { REFERENCES } from './references';

export function WakingNotesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('wakingNotes.title')}>
      <PageIntro icon="sunrise" title={t('wakingNotes.heading')} />
      <Paragraphs text={t('wakingNotes.introduction')} />
      <RowCard>
        <Callout
          icon="info"
          title={t('wakingNotes.disclaimerTitle')}
          description={t('wakingNotes.disclaimer')}
        />
      </RowCard>
      <SectionTitle title={t('wakingNotes.referencesTitle')} />
      <RowCard>
        {REFERENCES.map(({ name, citation, doi }) => (
          <View key={name} style={styles.reference}>
            <Text>{t(`wakingNotes.findings.${name}`)}</Text>
            <Text selectable variant="caption" color="textMuted">
              {`${citation} doi:${doi}`}
            </Text>
          </View>
        ))}
      </RowCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  reference: { gap: 6, paddingVertical: 14 },
});
