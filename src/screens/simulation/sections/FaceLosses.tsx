import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Stack, Text } from '@/components';
import { useRoofLabels } from '@/components/roof/useRoofLabels';
import type { ReadyStudy } from '@/domain/solar';
import { useFormat } from '@/i18n';
import { colors, radii, textColors } from '@/theme';

import { ChartCard, Legend } from '../charts/ChartCard';

const LOSS_COLORS = {
  orientation: textColors.info,
  shade: textColors.warning,
  system: colors.controlBorder,
};

export function FaceLosses({ study }: { study: ReadyStudy }) {
  const { t } = useTranslation('simulation');
  const format = useFormat();
  const { getFaceName, getDirectionName } = useRoofLabels();
  const referenceYield = format.number(study.referenceYield);

  return (
    <ChartCard title={t('losses.title')} description={t('losses.description', { referenceYield })}>
      <Stack gap="xl">
        {study.production.faces.map((face, index) => {
          if (face.panelCount === 0) return null;
          const losses = [
            ['orientation', (1 - face.orientationFactor) * 100, face.orientationLossKWh],
            ['shade', face.shadeLossPct, face.shadeLossKWh],
            ['system', study.inputs.systemLossPct, face.systemLossKWh],
          ] as const;
          return (
            <Stack key={face.model.face.id} gap="sm" testID="face-losses">
              <Row align="flex-start">
                <View style={styles.name}>
                  <Text variant="strong">{getFaceName(face.model.face, index)}</Text>
                  <Text variant="caption" tone="muted">
                    {t('losses.face', {
                      direction: getDirectionName(face.azimuth),
                      tilt: format.number(face.tilt, 1),
                      count: face.panelCount,
                    })}
                  </Text>
                </View>
                <Text variant="strong">{format.quantity(face.annualKWh, 'kWh')}</Text>
              </Row>
              <View style={styles.bar} aria-hidden>
                <View style={{ flexGrow: face.annualKWh, backgroundColor: colors.accent }} />
                {losses.map(([kind, , kWh]) => (
                  <View
                    key={kind}
                    style={{ flexGrow: Math.max(0, kWh), backgroundColor: LOSS_COLORS[kind] }}
                  />
                ))}
              </View>
              <Legend
                items={losses.map(([kind, pct]) => ({
                  color: LOSS_COLORS[kind],
                  label: t(pct < 0 ? 'losses.orientationGain' : `losses.${kind}`),
                  value: format.percent(Math.abs(pct), 1),
                }))}
              />
            </Stack>
          );
        })}
      </Stack>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  bar: { flexDirection: 'row', height: 10, overflow: 'hidden', borderRadius: radii.pill },
});
