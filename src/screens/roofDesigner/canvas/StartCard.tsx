import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyState, Stack, Text } from '@/components';
import { radii, spacing } from '@/theme';

import { ShapePicker } from '../controls/ShapePicker';
import type { DesignerProps } from '../hooks/useDesigner';
import { floatingStyle } from './floatingStyle';

/** The empty state of the canvas. */
export function StartCard({ designer }: DesignerProps) {
  const { t } = useTranslation('roofDesigner');
  return (
    <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.container}>
      {designer.canEdit ? (
        <Stack gap="xl" style={styles.card}>
          <Stack gap="xs">
            <Text variant="title" align="center" role="heading">
              {t('start.title')}
            </Text>
            <Text tone="muted" align="center">
              {t('start.message')}
            </Text>
          </Stack>
          <ShapePicker onChange={(shape) => designer.setDialog({ kind: 'preset', shape })} />
          <Button
            variant="text"
            icon="vector-polygon"
            label={t('start.draw')}
            onPress={() => designer.chooseTool('face')}
          />
        </Stack>
      ) : (
        <EmptyState
          illustration="roof"
          title={t('start.viewerTitle')}
          message={t('start.viewerMessage')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: {
    ...floatingStyle,
    width: '100%',
    maxWidth: 660,
    borderRadius: radii.dialog,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
  },
});
