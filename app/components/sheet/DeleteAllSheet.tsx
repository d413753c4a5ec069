import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

export function DeleteAllSheet(props: {
  onConfirm: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('settings.deleteAll.title')}
      description={t('settings.deleteAll.description')}
      confirmLabel={t('settings.deleteAll.confirm')}
      {...props}
    />
  );
}
