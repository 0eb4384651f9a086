import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Tag, Text, Touchable, type IconName } from '@/components';
import type { FaceModel } from '@/domain/roof/roofModel';
import { colors, radii, spacing } from '@/theme';

import type { DesignerProps } from '../hooks/useDesigner';
import { useObjectLabels, type ObjectLabel } from './useObjectLabels';

interface ObjectRowProps extends ObjectLabel {
  icon: IconName;
  trailing?: ReactNode;
  /** What `trailing` shows, for screen readers. */
  trailingLabel?: string;
  onPress(): void;
}

export function ObjectRow({
  icon,
  title,
  subtitle,
  trailing,
  trailingLabel,
  onPress,
}: ObjectRowProps) {
  return (
    <Touchable
      accessibilityLabel={[title, subtitle, trailingLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </View>
      {trailing}
      <Icon name="chevron-right" size={20} tone="muted" />
    </Touchable>
  );
}

export function FaceRow({ designer, model }: DesignerProps & { model: FaceModel }) {
  const { t } = useTranslation('roofDesigner');
  const { describeFace } = useObjectLabels(designer.models);
  const { face, capacity } = model;
  const { panelCount } = face;
  const isOverCapacity = panelCount > capacity;
  const filledTone = panelCount > 0 ? 'accent' : 'muted';
  return (
    <ObjectRow
      {...describeFace(model)}
      icon="vector-polygon"
      trailing={
        <Tag
          icon={isOverCapacity ? 'alert-outline' : 'solar-panel'}
          tone={isOverCapacity ? 'warning' : filledTone}
          label={`${panelCount} / ${capacity}`}
        />
      }
      trailingLabel={`${t('panels.summary', { count: panelCount })}, ${t('panels.capacity', { count: capacity })}`}
      onPress={() => designer.select({ kind: 'face', faceId: face.id })}
    />
  );
}

export function ZoneRows({ designer, model }: DesignerProps & { model: FaceModel }) {
  const { describeZone } = useObjectLabels(designer.models);
  return model.face.zones.map((zone) => (
    <ObjectRow
      key={zone.id}
      {...describeZone(model, zone)}
      icon="tree-outline"
      onPress={() => designer.select({ kind: 'zone', faceId: model.face.id, zoneId: zone.id })}
    />
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.card,
  },
  texts: { flex: 1 },
});
