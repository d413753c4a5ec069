import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from 'app/components/Card';
import { Row } from 'app/components/Row';
import { Screen } from 'app/components/Screen';
import { SectionTitle } from 'app/components/SectionTitle';
import { DeleteAllSheet } from 'app/components/sheet/DeleteAllSheet';
import { usePlaybackCleanup } from 'app/components/sound/usePlaybackCleanup';
import { useFormatters, useRuntime, useServices } from 'app/stores/hooks';
import { useCoordinates } from 'app/stores/useCoordinates';
import { useOpenSystemSettings } from 'app/stores/useOpenSystemSettings';
import { useTaskRunner } from 'app/stores/useTaskRunner';

import { BackupSection, NightSection, WakingSection } from './AlarmSections';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  usePlaybackCleanup();
  return (
    <Screen title={t('tabs.settings')} helpText={t('settings.help')}>
      <WakingSection />
      <BackupSection />
      <NightSection />
      <SunSection />
      <AboutSection />
      <DeleteAllSection />
    </Screen>
  );
}

function SunSection(): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const navigation = useNavigation();
  const coordinates = useCoordinates();
  const location = coordinates ? formatCoordinates(coordinates) : t('settings.locationNotSet');
  return (
    <>
      <SectionTitle title={t('settings.sections.sun')} />
      <RowCard>
        <Row
          icon="map-pin"
          label={t('settings.location')}
          value={location}
          onPress={() => navigation.navigate('Location')}
        />
        <Row
          icon="sunrise"
          label={t('settings.sunMethod')}
          onPress={() => navigation.navigate('SunMethod')}
        />
      </RowCard>
    </>
  );
}

function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const openSystemSettings = useOpenSystemSettings();
  return (
    <>
      <SectionTitle title={t('settings.sections.about')} />
      <RowCard>
        <Row
          icon="globe"
          label={t('settings.language')}
          value={t('settings.languageName')}
          actionIcon="external-link"
          onPress={() => openSystemSettings('app')}
        />
        <Row
          icon="battery-charging"
          label={t('usageAdvice.title')}
          onPress={() => navigation.navigate('UsageAdvice')}
        />
        <Row
          icon="book-open"
          label={t('wakingNotes.title')}
          onPress={() => navigation.navigate('WakingNotes')}
        />
        <Row
          icon="lock"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="heart"
          label={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        <Row icon="info" label={t('settings.version')} value={system.appVersion} />
      </RowCard>
    </>
  );
}

function DeleteAllSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteAllData } = useRuntime();
  const runTask = useTaskRunner();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function resetApp(): Promise<void> {
    await deleteAllData();
    // A new Tabs route discards what the screens hold, such as a search text.
    navigation.getParent()?.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <>
      <RowCard>
        <Row
          icon="trash-2"
          label={t('settings.deleteAll.label')}
          labelColor="danger"
          onPress={() => setIsSheetOpen(true)}
        />
      </RowCard>
      {isSheetOpen && (
        <DeleteAllSheet
          onConfirm={() => runTask(resetApp())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
