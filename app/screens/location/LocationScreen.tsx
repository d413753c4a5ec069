import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Coordinates } from 'app/astronomy/sunPosition';
import { Button } from 'app/components/Button';
import { Callout } from 'app/components/Callout';
import { RowCard } from 'app/components/Card';
import { useAnnouncement } from 'app/components/hooks/useAnnouncement';
import { Icon } from 'app/components/Icon';
import { Screen } from 'app/components/Screen';
import { SectionTitle } from 'app/components/SectionTitle';
import { ConfirmSheet } from 'app/components/sheet/ConfirmSheet';
import { SunPathCard } from 'app/components/sunPath/SunPathCard';
import { Text } from 'app/components/Text';
import { useLocale, useUpdateSettings } from 'app/stores/hooks';
import { useCoordinates } from 'app/stores/useCoordinates';
import { sharedStyles } from 'app/theme/sharedStyles';

import { CoordinateForm } from './CoordinateForm';
import { LocationFailureCard } from './LocationFailureCard';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useCoordinateForm } from './useCoordinateForm';
import { useDeviceLocation } from './useDeviceLocation';

export function LocationScreen(): ReactElement {
  const { t } = useTranslation();
  const storedCoordinates = useCoordinates();
  const timeZone = useLocale((state) => state.timeZone);
  const updateSettings = useUpdateSettings();
  const form = useCoordinateForm(storedCoordinates);
  const { status, requestFix, cancelRequest } = useDeviceLocation();
  const [hasSaved, setHasSaved] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function storeLocation(coordinates: Coordinates | null): void {
    // A pending fix must not overwrite the user's later choice.
    cancelRequest();
    updateSettings(
      coordinates
        ? { lat: coordinates.latitude, lon: coordinates.longitude, tz: timeZone }
        : { lat: null, lon: null, tz: null },
    );
    form.resetForm();
    setHasSaved(coordinates !== null);
    Keyboard.dismiss();
  }

  async function handleUseDeviceLocation(): Promise<void> {
    const coordinates = await requestFix();
    if (coordinates) storeLocation(coordinates);
  }

  function handleEdit(): void {
    // A fix that arrived later would replace the text being typed.
    if (status === 'pending') cancelRequest();
  }

  return (
    <Screen title={t('location.title')} helpText={t('location.help')}>
      <Text color="textMuted" style={styles.introduction}>
        {t('location.introduction')}
      </Text>
      <Button
        icon="navigation"
        label={t(status === 'pending' ? 'location.locating' : 'location.useDevice')}
        isDisabled={status === 'pending'}
        onPress={() => void handleUseDeviceLocation()}
      />
      {status !== 'idle' && status !== 'pending' && <LocationFailureCard failure={status} />}

      <SectionTitle title={t('location.formTitle')} />
      <CoordinateForm form={form} onEdit={handleEdit} onSubmit={storeLocation} />
      {hasSaved && status === 'idle' && !form.isDirty && <SavedNotice />}

      {storedCoordinates ? (
        <>
          <SunPathCard coordinates={storedCoordinates} />
          <Button
            variant="outline"
            icon="trash-2"
            label={t('location.remove.action')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </>
      ) : (
        <RowCard>
          <Callout
            icon="sunrise"
            title={t('location.empty.title')}
            description={t('location.empty.description')}
          />
        </RowCard>
      )}

      {isConfirmingRemoval && (
        <ConfirmSheet
          title={t('location.remove.title')}
          description={t('location.remove.description')}
          confirmLabel={t('location.remove.confirm')}
          onConfirm={() => storeLocation(null)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      <UnsavedChangesGuard isDirty={form.isDirty} />
    </Screen>
  );
}

function SavedNotice(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('location.saved'));
  return (
    <View style={styles.savedNotice}>
      <Icon name="check" size={16} color="success" />
      <Text variant="captionStrong" color="success" style={sharedStyles.shrink}>
        {t('location.saved')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: 4 },
  savedNotice: { ...sharedStyles.row, justifyContent: 'center', gap: 6 },
});
