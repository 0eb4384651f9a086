import { useTranslation } from 'react-i18next';

import { getCompassDirection } from '@/domain/roof/compass';
import type { Face, Zone } from '@/domain/roof/types';

export function useRoofLabels() {
  const { t } = useTranslation('roofDesigner');
  return {
    getDirectionName: (azimuth: number) => t(`directions.${getCompassDirection(azimuth)}`),
    /** `index` is the position of the face in the roof. */
    getFaceName: ({ name }: Pick<Face, 'name'>, index: number) =>
      name?.trim() || t('face.defaultName', { number: index + 1 }),
    /** `index` is the position of the zone on its face. */
    getZoneName: ({ name }: Pick<Zone, 'name'>, index: number) =>
      name?.trim() || t('zone.defaultName', { number: index + 1 }),
  };
}
