import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from 'app/components/Screen';
import { SegmentedControl } from 'app/components/SegmentedControl';
import type { StatisticsRange } from 'app/domain/trend';
import { NightSoundsView } from 'app/screens/nightSounds/NightSoundsView';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { MorningsView } from './MorningsView';

const SECTIONS = ['mornings', 'nightSounds'] as const;

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('mornings');
  const [range, setRange] = useState<StatisticsRange>('month');
  return (
    <Screen
      title={t('tabs.log')}
      helpText={t(section === 'mornings' ? 'log.help' : 'clips.help')}
      isScrollable={false}
    >
      <View style={styles.sections}>
        <SegmentedControl
          label={t('log.sections.label')}
          options={SECTIONS.map((value) => ({ value, label: t(`log.sections.${value}`) }))}
          selectedValue={section}
          onChange={setSection}
        />
      </View>
      {section === 'mornings' ? (
        <MorningsView range={range} onRangeChange={setRange} />
      ) : (
        <NightSoundsView />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { ...sharedStyles.contentColumn, paddingVertical: layout.gap },
});
