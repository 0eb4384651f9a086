import { useTranslation } from 'react-i18next';

import { useRoofLabels } from '@/components/roof/useRoofLabels';
import { listBuildings } from '@/domain/roof/buildings';
import { getArea } from '@/domain/roof/polygon';
import type { FaceModel } from '@/domain/roof/roofModel';
import type { Zone } from '@/domain/roof/types';
import { useFormat } from '@/i18n';

export interface ObjectLabel {
  title: string;
  subtitle: string;
}

/** Names and one-line summaries, for the header of the pane and the rows of the object list. */
export function useObjectLabels(models: readonly FaceModel[]) {
  const { t } = useTranslation('roofDesigner');
  const format = useFormat();
  const { getDirectionName, getFaceName, getZoneName } = useRoofLabels();
  const formatArea = (areaM2: number) => format.quantity(areaM2, 'm²', 1);

  function summarizeFaces(faces: readonly FaceModel[]): string {
    const areaM2 = faces.reduce((sum, model) => sum + model.areaM2, 0);
    return `${t('overview.faceCount', { count: faces.length })} · ${formatArea(areaM2)}`;
  }

  return {
    describeRoof: (): ObjectLabel => ({
      title: t('overview.title'),
      subtitle: summarizeFaces(models),
    }),
    describeBuilding(building: readonly FaceModel[]): ObjectLabel {
      const index = listBuildings(models)
        .filter((members) => members.length > 1)
        .findIndex((members) => members[0] === building[0]);
      return {
        title: t('building.defaultName', { number: index + 1 }),
        subtitle: summarizeFaces(building),
      };
    },
    describeFace(model: FaceModel): ObjectLabel {
      const { face, areaM2 } = model;
      return {
        title: getFaceName(face, models.indexOf(model)),
        subtitle: `${getDirectionName(face.azimuth)} · ${format.number(face.tilt)}° · ${formatArea(areaM2)}`,
      };
    },
    describeZone: ({ face }: FaceModel, zone: Zone): ObjectLabel => ({
      title: getZoneName(zone, face.zones.indexOf(zone)),
      subtitle: `${t('zone.loss')} ${format.percent(zone.lossPct, 1)} · ${formatArea(getArea(zone.vertices))}`,
    }),
  };
}
