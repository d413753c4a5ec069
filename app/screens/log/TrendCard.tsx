import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from 'app/components/Card';
import { useIsShortWindow } from 'app/components/hooks/useIsShortWindow';
import { Icon, type IconName } from 'app/components/Icon';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import { sharedStyles } from 'app/theme/sharedStyles';

import { TrendBars } from './TrendBars';
import type { TrendChart } from './trendChart';
import { TrendSheet } from './TrendSheet';

/** A trend's mean above a small chart. A press opens the large chart. */
export function TrendCard(chart: TrendChart): ReactElement {
  const { trend, title, positiveColor, formatValue } = chart;
  const { t } = useTranslation();
  const isShort = useIsShortWindow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const value = formatValue(trend.average.meanMs);
  const summary = t('log.trend.summary', { title, value, count: trend.average.morningCount });
  return (
    <>
      <Touchable
        aria-label={summary}
        accessibilityHint={t('log.showValues')}
        onPress={() => setIsSheetOpen(true)}
        style={sharedStyles.grow}
      >
        <Card style={sharedStyles.grow}>
          <Text variant="caption" color="textMuted">
            {title}
          </Text>
          <Text variant="figureLarge" size={isShort ? 18 : 22}>
            {value}
          </Text>
          <View style={styles.plot}>
            <TrendBars buckets={trend.buckets} positiveColor={positiveColor} />
          </View>
        </Card>
      </Touchable>
      {isSheetOpen && (
        <TrendSheet chart={chart} summary={summary} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

interface EmptyTrendCardProps {
  title: string;
  icon: IconName;
  /** What the chart lacks. With onPress, it is the label of the remedy. */
  message: string;
  onPress?: () => void;
}

export function EmptyTrendCard({
  title,
  icon,
  message,
  onPress,
}: EmptyTrendCardProps): ReactElement {
  const color = onPress ? 'accent' : 'textMuted';
  const card = (
    <Card accessible={!onPress} style={styles.emptyCard}>
      <Text variant="caption" color="textMuted">
        {title}
      </Text>
      <Icon name={icon} size={24} color={color} />
      <Text variant={onPress ? 'bodyStrong' : 'body'} size={14} color={color}>
        {message}
      </Text>
    </Card>
  );
  if (!onPress) return card;
  return (
    <Touchable aria-label={message} onPress={() => onPress()} style={sharedStyles.grow}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plot: { height: 50, marginTop: 'auto', paddingTop: 6 },
  emptyCard: { flexGrow: 1, justifyContent: 'space-between', gap: 6 },
});
