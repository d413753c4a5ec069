import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from 'app/components/Callout';
import { RowCard } from 'app/components/Card';
import { ConditionCallout } from 'app/components/ConditionCallout';
import { Screen } from 'app/components/Screen';
import { SectionTitle } from 'app/components/SectionTitle';
import { classifyBattery, classifyMediaVolume } from 'app/domain/deviceConditions';
import { useDeviceConditions } from 'app/stores/useDeviceConditions';

const TIPS = [
  { name: 'charge', icon: 'zap' },
  { name: 'volume', icon: 'sliders' },
  { name: 'earphones', icon: 'headphones' },
  { name: 'lock', icon: 'smartphone' },
] as const;

export function UsageAdviceScreen(): ReactElement {
  const { t } = useTranslation();
  const conditions = useDeviceConditions();
  return (
    <Screen title={t('usageAdvice.title')}>
      <SectionTitle title={t('usageAdvice.tipsTitle')} />
      <RowCard>
        {TIPS.map(({ name, icon }) => (
          <Callout
            key={name}
            icon={icon}
            title={t(`usageAdvice.tips.${name}.title`)}
            description={t(`usageAdvice.tips.${name}.description`)}
          />
        ))}
      </RowCard>
      <SectionTitle title={t('usageAdvice.nowTitle')} />
      {conditions && (
        <RowCard>
          {conditions.battery && (
            <ConditionCallout name={classifyBattery(conditions.battery)} conditions={conditions} />
          )}
          <ConditionCallout
            name={classifyMediaVolume(conditions.mediaVolume)}
            conditions={conditions}
          />
        </RowCard>
      )}
    </Screen>
  );
}
