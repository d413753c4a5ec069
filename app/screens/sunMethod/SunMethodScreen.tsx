import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ArticleSection } from 'app/components/article/ArticleSection';
import { Callout } from 'app/components/Callout';
import { RowCard } from 'app/components/Card';
import { Screen } from 'app/components/Screen';
import { SectionTitle } from 'app/components/SectionTitle';
import { SunPathCard } from 'app/components/sunPath/SunPathCard';
import { Text } from 'app/components/Text';
import type { ScreenProps } from 'app/navigation/routes';
import { useCoordinates } from 'app/stores/useCoordinates';

import { HorizonDiagram } from './HorizonDiagram';
import { SunFigures } from './SunFigures';

export function SunMethodScreen({ navigation }: ScreenProps<'SunMethod'>): ReactElement {
  const { t } = useTranslation();
  const coordinates = useCoordinates();

  function renderSection(key: 'position' | 'horizon' | 'accuracy'): ReactElement {
    return (
      <ArticleSection
        title={t(`sunMethod.sections.${key}.title`)}
        body={t(`sunMethod.sections.${key}.body`)}
      />
    );
  }

  return (
    <Screen title={t('sunMethod.title')}>
      {coordinates ? (
        <SunPathCard coordinates={coordinates} />
      ) : (
        <RowCard>
          <Callout
            icon="map-pin"
            title={t('sunMethod.noLocation.title')}
            description={t('sunMethod.noLocation.description')}
            action={{
              label: t('sunMethod.noLocation.action'),
              onPress: () => navigation.navigate('Location'),
            }}
          />
        </RowCard>
      )}
      {renderSection('position')}
      {coordinates && (
        <>
          <SectionTitle title={t('sunMethod.figures.title')} />
          <SunFigures coordinates={coordinates} />
        </>
      )}
      {renderSection('horizon')}
      <HorizonDiagram />
      {renderSection('accuracy')}
      <Text variant="caption" color="textMuted" style={styles.sources}>
        {t('sunMethod.sources')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sources: { paddingHorizontal: 4 },
});
