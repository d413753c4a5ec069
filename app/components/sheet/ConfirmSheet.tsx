import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from 'app/components/Button';
import { sharedStyles } from 'app/theme/sharedStyles';

import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on either answer. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleConfirm(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      <View style={sharedStyles.stack}>
        <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
        <Button variant="secondary" label={t('common.cancel')} onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}
