import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { RowList } from 'app/components/Card';
import { MicrophonePermissionCallout } from 'app/components/clip/MicrophonePermissionCallout';
import { Row } from 'app/components/Row';
import { Text } from 'app/components/Text';
import { useClipStorageBytes } from 'app/stores/clipQueries';
import { useFormatters } from 'app/stores/hooks';
import { useCaptureControl } from 'app/stores/useCaptureControl';
import { colors } from 'app/theme/colors';

const MEGABYTE_BYTES = 1_000_000;
const GIGABYTE_BYTES = 1000 * MEGABYTE_BYTES;

export function CaptureRows(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const capture = useCaptureControl();
  const { data: usedBytes } = useClipStorageBytes();

  function formatSize(byteCount: number): string {
    const unitBytes = byteCount < GIGABYTE_BYTES ? MEGABYTE_BYTES : GIGABYTE_BYTES;
    // Rounding up keeps a single short clip from reading as 0 MB.
    const size = formatNumber(Math.ceil((10 * byteCount) / unitBytes) / 10);
    return t(unitBytes === MEGABYTE_BYTES ? 'capture.megabytes' : 'capture.gigabytes', { size });
  }

  return (
    <RowList>
      <View>
        <Row
          icon="mic"
          label={t('capture.switch')}
          trailing={
            <Switch
              accessible
              // Unlike other components, Switch does not map aria- props.
              accessibilityLabel={t('capture.switch')}
              accessibilityState={{ checked: capture.isEnabled }}
              value={capture.isEnabled}
              onValueChange={(isOn) => (isOn ? capture.enableCapture() : capture.disableCapture())}
              trackColor={{ false: colors.surfaceSelected, true: colors.secondary }}
              thumbColor={colors.text}
              ios_backgroundColor={colors.surfaceSelected}
            />
          }
        />
        <Text variant="caption" color="textMuted" style={styles.description}>
          {t('capture.description')}
        </Text>
      </View>
      {capture.isPermissionMissing && <MicrophonePermissionCallout capture={capture} />}
      {usedBytes !== undefined && (
        <Row icon="hard-drive" label={t('capture.storage')} value={formatSize(usedBytes)} />
      )}
    </RowList>
  );
}

const styles = StyleSheet.create({
  // Aligned with the label, and below the switch so that large text has the whole width.
  description: { marginTop: -8, paddingLeft: 31, paddingBottom: 12 },
});
