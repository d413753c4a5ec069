import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from 'app/components/Icon';
import { Text } from 'app/components/Text';
import type { NextSunEvents } from 'app/domain/sunSchedule';
import { useFormatters, useLocale, useSettings } from 'app/stores/hooks';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { Chip } from './Chip';
import { SkyCaption } from './SkyCaption';

interface SunTimesProps {
  /** null without a location. */
  sunEvents: NextSunEvents | null;
  now: Date;
}

export function SunTimes({ sunEvents, now }: SunTimesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deviceTimeZone = useLocale((state) => state.timeZone);
  const locationTimeZone = useSettings((settings) => settings.tz);
  const hasZoneChanged = locationTimeZone !== null && locationTimeZone !== deviceTimeZone;
  return (
    <View>
      {sunEvents && <SunEvents sunEvents={sunEvents} now={now} />}
      {(!sunEvents || hasZoneChanged) && (
        <View style={sharedStyles.center}>
          <Chip
            icon={sunEvents ? 'map-pin' : 'sunrise'}
            iconColor="accent"
            label={t(sunEvents ? 'home.updateLocation' : 'home.setLocation')}
            onPress={() => navigation.navigate('Location')}
          />
        </View>
      )}
    </View>
  );
}

function SunEvents({ sunEvents, now }: { sunEvents: NextSunEvents; now: Date }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeWithSeconds, formatTimeUntil } = useFormatters();
  const { nextSunsetAt, nextSunriseAt, polarState } = sunEvents;
  if (polarState) {
    return (
      <SunEvent
        icon={polarState === 'day' ? 'sun' : 'moon'}
        title={t('sunPath.noSunrise')}
        caption={t(`sunPath.polar.${polarState}`)}
      />
    );
  }
  return (
    <View style={styles.events}>
      <SunEvent
        icon="sunset"
        title={nextSunsetAt ? formatTimeWithSeconds(nextSunsetAt) : '–'}
        caption={
          nextSunsetAt
            ? t('home.sunsetIn', { duration: formatTimeUntil(nextSunsetAt, now) })
            : t('sunPath.noSunset')
        }
      />
      <SunEvent
        isTrailing
        icon="sunrise"
        title={nextSunriseAt ? formatTimeWithSeconds(nextSunriseAt) : '–'}
        caption={
          nextSunriseAt
            ? t('home.sunriseIn', { duration: formatTimeUntil(nextSunriseAt, now) })
            : t('sunPath.noSunrise')
        }
      />
    </View>
  );
}

interface SunEventProps {
  icon: IconName;
  title: string;
  caption: string;
  isTrailing?: boolean;
}

function SunEvent({ icon, title, caption, isTrailing = false }: SunEventProps): ReactElement {
  return (
    <View accessible style={[styles.event, isTrailing && styles.trailingEvent]}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={17} color="accent" />
        <Text variant="figure" maxFontSizeMultiplier={1.5} style={sharedStyles.shrink}>
          {title}
        </Text>
      </View>
      <SkyCaption align={isTrailing ? 'right' : 'left'}>{caption}</SkyCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  events: { flexDirection: 'row', justifyContent: 'space-between', gap: layout.gap },
  event: { flexShrink: 1, gap: 2 },
  trailingEvent: { alignItems: 'flex-end' },
  titleRow: { ...sharedStyles.row, gap: 6 },
});
