import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from 'app/components/Icon';
import { SegmentedControl } from 'app/components/SegmentedControl';
import { Sheet } from 'app/components/sheet/Sheet';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import { STATISTICS_RANGES, type StatisticsRange } from 'app/domain/trend';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

interface RangeButtonProps {
  range: StatisticsRange;
  onChange: (range: StatisticsRange) => void;
}

export function RangeButton({ range, onChange }: RangeButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rangeName = t(`log.range.${range}`);

  function handleChange(newRange: StatisticsRange): void {
    setIsSheetOpen(false);
    onChange(newRange);
  }

  return (
    <>
      <Touchable
        aria-label={t('log.range.button', { range: rangeName })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Text size={14} color="textMuted">
          {rangeName}
        </Text>
        <Icon name="chevron-down" size={15} color="textMuted" />
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={t('log.range.title')}
          description={t('log.range.description')}
          onClose={() => setIsSheetOpen(false)}
        >
          <SegmentedControl
            label={t('log.range.title')}
            trackColor="background"
            options={STATISTICS_RANGES.map((value) => ({ value, label: t(`log.range.${value}`) }))}
            selectedValue={range}
            onChange={handleChange}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    ...sharedStyles.row,
    gap: 2,
    minWidth: layout.minTouchSize,
    minHeight: layout.minTouchSize,
  },
});
