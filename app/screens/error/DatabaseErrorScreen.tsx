import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'app/components/Button';
import { DeleteAllSheet } from 'app/components/sheet/DeleteAllSheet';
import { SheetHost } from 'app/components/sheet/SheetHost';

import { ErrorLayout } from './ErrorLayout';

export function DatabaseErrorScreen({
  onRetry,
  onErase,
}: {
  onRetry: () => void;
  onErase: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <SheetHost>
      <ErrorLayout
        title={t('errorScreen.databaseTitle')}
        description={t('errorScreen.databaseDescription')}
        onRetry={onRetry}
        secondaryButton={
          <Button
            variant="text"
            label={t('settings.deleteAll.label')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && <DeleteAllSheet onConfirm={onErase} onClose={() => setIsSheetOpen(false)} />}
    </SheetHost>
  );
}
