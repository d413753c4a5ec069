import { useTranslation } from 'react-i18next';

import type { MoonState } from 'app/astronomy/moon';
import { getMoonPhaseName } from 'app/domain/moonPhaseName';
import { useFormatters } from 'app/stores/hooks';

/** Returns a formatter for descriptions such as "Waxing crescent, 22%". */
export function useMoonDescription(): (moon: MoonState) => string {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return ({ moonPhase, illumination }) =>
    t('moon.description', {
      phase: t(`moon.phases.${getMoonPhaseName(moonPhase)}`),
      percent: formatPercent(illumination),
    });
}
