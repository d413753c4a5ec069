import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageIntro } from 'app/components/article/PageIntro';
import { Callout } from 'app/components/Callout';
import { RowCard } from 'app/components/Card';
import { Screen } from 'app/components/Screen';

const TOPICS = [
  { name: 'offline', icon: 'wifi-off' },
  { name: 'clips', icon: 'mic' },
  { name: 'location', icon: 'map-pin' },
  { name: 'backups', icon: 'cloud-off' },
  { name: 'deletion', icon: 'trash-2' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <PageIntro icon="lock" title={t('privacy.heading')} />
      <RowCard>
        {TOPICS.map(({ name, icon }) => (
          <Callout
            key={name}
            icon={icon}
            title={t(`privacy.items.${name}.title`)}
            description={t(`privacy.items.${name}.description`)}
          />
        ))}
      </RowCard>
    </Screen>
  );
}
