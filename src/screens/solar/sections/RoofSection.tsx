import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Section, Text } from '@/components';
import { RoofIllustration } from '@/components/roof/RoofIllustration';
import type { FaceModel } from '@/domain/roof/roofModel';
import { sumValues } from '@/domain/solar';
import { useFormat } from '@/i18n';
import { usePermissions } from '@/sync';
import { spacing } from '@/theme';

interface RoofSectionProps {
  models: readonly FaceModel[];
  onOpenDesigner(): void;
}

export function RoofSection({ models, onOpenDesigner }: RoofSectionProps) {
  const { t } = useTranslation('solar');
  const format = useFormat();
  const { canEdit } = usePermissions();
  const zoneCount = sumValues(models.map(({ face }) => face.zones.length));
  const facts = [
    t('faceCount', { count: models.length }),
    format.quantity(sumValues(models.map(({ areaM2 }) => areaM2)), 'm²'),
    ...(zoneCount > 0 ? [t('zoneCount', { count: zoneCount })] : []),
  ];

  return (
    <Section
      title={t('roof')}
      action={
        <Button
          variant="secondary"
          icon={canEdit ? 'pencil-outline' : 'rotate-3d-variant'}
          label={t(canEdit ? 'editRoof' : 'viewRoof')}
          onPress={onOpenDesigner}
        />
      }
    >
      <Card hasPadding={false}>
        <RoofIllustration models={models} style={styles.illustration} />
        <Text variant="detail" tone="secondary" align="center" style={styles.facts}>
          {facts.join(' · ')}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 206 },
  facts: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
