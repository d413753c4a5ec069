import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageIntro } from 'app/components/article/PageIntro';
import { Callout } from 'app/components/Callout';
import { RowCard } from 'app/components/Card';
import { ConditionCallout } from 'app/components/ConditionCallout';
import { Screen } from 'app/components/Screen';
import { SectionTitle } from 'app/components/SectionTitle';
import { Text } from 'app/components/Text';
import { getAlarmReadiness } from 'app/domain/deviceConditions';
import { useAlarmStore } from 'app/stores/hooks';
import { useAlarmReadiness } from 'app/stores/useAlarmReadiness';

import { PlatformLimits } from './PlatformLimits';
import { TestAlarmButton } from './TestAlarmButton';

export function AlarmCheckScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('alarmCheck.title')}>
      <ReadinessReport />
      <SectionTitle title={t('alarmCheck.limitsTitle')} />
      <PlatformLimits />
    </Screen>
  );
}

function ReadinessReport(): ReactNode {
  const { t } = useTranslation();
  const readiness = useAlarmReadiness();
  const reconcileAlarms = useAlarmStore((state) => state.reconcileAlarms);
  if (!readiness) return null;

  const { conditions, isReady, isSchedulingRefused } = readiness;
  return (
    <>
      {isReady ? (
        <PageIntro
          icon="check"
          iconColor="success"
          title={t('alarmCheck.readyTitle')}
          description={t('alarmCheck.readyDescription')}
        />
      ) : (
        <PageIntro
          icon="alert-triangle"
          iconColor="danger"
          title={t('alarmCheck.attentionTitle')}
          description={t('alarmCheck.attentionDescription')}
        />
      )}
      <RowCard>
        {isSchedulingRefused && (
          <Callout
            icon="calendar"
            iconColor="danger"
            title={t('alarmCheck.schedulingFailed.title')}
            description={t('alarmCheck.schedulingFailed.description')}
            action={{ label: t('common.retry'), onPress: reconcileAlarms }}
          />
        )}
        {getAlarmReadiness(conditions).map((name) => (
          <ConditionCallout key={name} name={name} conditions={conditions} />
        ))}
      </RowCard>
      <TestAlarmButton isPermitted={conditions.notificationPermission === 'granted'} />
      <Text variant="caption" color="textMuted" align="center">
        {t('alarmCheck.testHint')}
      </Text>
    </>
  );
}
