import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from 'app/astronomy/sunPosition';
import { Card } from 'app/components/Card';
import { Icon } from 'app/components/Icon';
import { Text } from 'app/components/Text';
import { getLocalDate } from 'app/domain/localDate';
import { getSunTimes } from 'app/domain/sunSchedule';
import { MINUTE_MS } from 'app/domain/units';
import { useFormatters } from 'app/stores/hooks';
import { useNow } from 'app/stores/useNow';
import { sharedStyles } from 'app/theme/sharedStyles';

import { SunPathChart } from './SunPathChart';

/** Today's sun path, sunrise and sunset at coordinates. */
export function SunPathCard({ coordinates }: { coordinates: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatCoordinates } = useFormatters();
  const now = useNow(MINUTE_MS);
  const today = getLocalDate(now);
  const { sunriseAt, sunsetAt, polarState } = getSunTimes(today, coordinates);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.splitRow}>
        <Text variant="bodyStrong" style={sharedStyles.shrink}>
          {t('sunPath.today', { date: formatDate(today, 'dayMonth') })}
        </Text>
        <Text variant="caption" color="textMuted" style={sharedStyles.shrink}>
          {formatCoordinates(coordinates)}
        </Text>
      </View>
      <SunPathChart now={now} coordinates={coordinates} />
      {polarState ? (
        <View accessible>
          <Text variant="bodyStrong">{t('sunPath.noSunrise')}</Text>
          <Text size={14} color="textMuted">
            {t(`sunPath.polar.${polarState}`)}
          </Text>
        </View>
      ) : (
        <View style={styles.splitRow}>
          <SunEvent type="sunrise" at={sunriseAt} />
          <SunEvent type="sunset" at={sunsetAt} />
        </View>
      )}
    </Card>
  );
}

function SunEvent({ type, at }: { type: 'sunrise' | 'sunset'; at: Date | null }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeWithSeconds } = useFormatters();
  return (
    <View accessible style={sharedStyles.shrink}>
      <View style={styles.eventLabel}>
        <Icon name={type} size={15} color="accent" />
        <Text variant="caption" color="textMuted">
          {t(`sunPath.${type}`)}
        </Text>
      </View>
      {at ? (
        <Text variant="figureLarge" size={22}>
          {formatTimeWithSeconds(at)}
        </Text>
      ) : (
        <Text>{t(type === 'sunrise' ? 'sunPath.noSunrise' : 'sunPath.noSunset')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  splitRow: { ...sharedStyles.splitRow, alignItems: 'baseline' },
  eventLabel: { ...sharedStyles.row, gap: 6 },
});
