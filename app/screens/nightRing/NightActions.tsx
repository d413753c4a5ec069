import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from 'app/components/Card';
import { Row } from 'app/components/Row';
import { ConfirmSheet } from 'app/components/sheet/ConfirmSheet';
import { UpTimeSheet } from 'app/components/sheet/UpTimeSheet';
import type { NightDetail } from 'app/domain/nightHistory';
import { useNightStore } from 'app/stores/hooks';
import { useDeleteNight, useUpdateUpAt } from 'app/stores/nightHistoryQueries';

export function NightActions({ detail }: { detail: NightDetail }): ReactElement {
  const { night, starredClipCount } = detail;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'upTime' | 'delete' | null>(null);
  const isSummaryNight = useNightStore((state) => state.morning?.night.id === night.id);
  const closeMorning = useNightStore((state) => state.closeMorning);
  const upAtUpdate = useUpdateUpAt(night.id);
  const deletion = useDeleteNight(night.id, handleDeleted);
  const kind = night.isNap ? 'nap' : 'night';

  function handleDeleted(): void {
    // Going back would show the Morning summary of the deleted night.
    if (isSummaryNight) closeMorning();
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <RowCard>
        <Row
          icon="edit-2"
          label={t(night.upAt ? 'nightRing.correctUpTime' : 'nightRing.addUpTime')}
          onPress={() => setOpenSheet('upTime')}
        />
        <Row
          icon="trash-2"
          label={t(`nightRing.delete.${kind}.action`)}
          labelColor="danger"
          onPress={() => setOpenSheet('delete')}
        />
      </RowCard>
      {openSheet === 'upTime' && (
        <UpTimeSheet
          night={night}
          onSubmit={upAtUpdate.mutate}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t(`nightRing.delete.${kind}.title`)}
          description={
            starredClipCount > 0
              ? t('nightRing.delete.starred', { count: starredClipCount })
              : t(`nightRing.delete.${kind}.description`)
          }
          confirmLabel={t('common.delete')}
          onConfirm={deletion.mutate}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
