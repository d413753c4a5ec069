import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from 'app/components/Card';
import { FigureRow } from 'app/components/FigureRow';
import { useNightTexts } from 'app/components/ring/useNightTexts';
import type { NightDetail } from 'app/domain/nightHistory';
import { colors, type ColorName } from 'app/theme/colors';
import { createCircleStyle } from 'app/theme/sharedStyles';

export function RingLegend({ detail }: { detail: NightDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sun, bed, motion, sleep } = useNightTexts(detail);
  const { night, clipTimesMs } = detail;
  const hasClips = clipTimesMs.length > 0;
  const isPartlySampled = sleep.kind === 'timeInBed' && night.motionSampledSec > 0;
  return (
    <RowCard>
      <FigureRow
        leading={<Swatch color="secondary" />}
        label={t('nightRing.legend.sun')}
        value={sun}
      />
      <FigureRow
        leading={<Swatch color="accent" />}
        label={t('nightRing.legend.bed')}
        value={bed}
      />
      <FigureRow
        leading={<Swatch color="danger" />}
        label={t('nightRing.legend.motion')}
        value={motion}
        description={isPartlySampled ? t('nightRing.motionPartlySensed') : undefined}
      />
      {!night.isNap && (
        <FigureRow
          leading={<Swatch color="textMuted" />}
          label={t('nightRing.legend.clips')}
          value={hasClips ? String(clipTimesMs.length) : t('nightRing.noClips')}
          onPress={
            hasClips ? () => navigation.navigate('NightClips', { nightId: night.id }) : undefined
          }
        />
      )}
    </RowCard>
  );
}

function Swatch({ color }: { color: ColorName }): ReactElement {
  return <View style={[createCircleStyle(10), { backgroundColor: colors[color] }]} />;
}
