import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, IconBadge, Row, Stack, Text } from '@/components';
import { listBuildings } from '@/domain/roof/buildings';
import type { FaceModel } from '@/domain/roof/roofModel';
import { spacing } from '@/theme';

import type { DesignerProps } from '../hooks/useDesigner';
import { ArrayFigures } from './ArrayFigures';
import { FaceRow, ObjectRow, ZoneRows } from './ObjectRows';
import { PropertyGroups } from './PropertyGroup';
import { useObjectLabels } from './useObjectLabels';

const STEPS = [
  ['roof', 'home-plus-outline'],
  ['shade', 'tree-outline'],
  ['panels', 'solar-power-variant-outline'],
] as const;

function FirstSteps() {
  const { t } = useTranslation('roofDesigner');
  return (
    <Stack gap="xl">
      {STEPS.map(([step, icon]) => (
        <Row key={step} gap="md">
          <IconBadge name={icon} />
          <Stack gap="none" fill>
            <Text variant="strong">{t(`start.steps.${step}.title`)}</Text>
            <Text variant="detail" tone="muted">
              {t(`start.steps.${step}.message`)}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

function BuildingRows({ designer, building }: DesignerProps & { building: FaceModel[] }) {
  const { describeBuilding } = useObjectLabels(designer.models);
  const hasSeveralFaces = building.length > 1;
  return (
    <>
      {hasSeveralFaces && (
        <ObjectRow
          {...describeBuilding(building)}
          icon="home-outline"
          onPress={() => designer.select({ kind: 'building', faceId: building[0]?.face.id ?? '' })}
        />
      )}
      {building.map((model) => (
        <View key={model.face.id} style={[styles.list, hasSeveralFaces && styles.nested]}>
          <FaceRow designer={designer} model={model} />
          {model.face.zones.length > 0 && (
            <View style={[styles.list, styles.nested]}>
              <ZoneRows designer={designer} model={model} />
            </View>
          )}
        </View>
      ))}
    </>
  );
}

/** The object list, which also selects what is hidden behind the house or hard to touch. */
export function RoofOverview({ designer }: DesignerProps) {
  const { t } = useTranslation('roofDesigner');
  const { models, settings, canEdit } = designer;
  if (models.length === 0) return canEdit && <FirstSteps />;

  return (
    <PropertyGroups>
      <View style={styles.list}>
        {listBuildings(models).map((building) => (
          <BuildingRows key={building[0]?.face.id} designer={designer} building={building} />
        ))}
      </View>
      <Stack gap="md">
        {canEdit && (
          <Button
            variant="secondary"
            icon="solar-power-variant-outline"
            label={t('power.title')}
            onPress={() => designer.setDialog({ kind: 'power' })}
          />
        )}
        <ArrayFigures designer={designer} />
        {!settings.site && <Banner message={t('status.noYield')} />}
      </Stack>
    </PropertyGroups>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  nested: { marginLeft: spacing.md },
});
