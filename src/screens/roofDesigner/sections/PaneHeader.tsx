import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components';
import { colors, spacing } from '@/theme';

import { deleteObject, duplicateObject } from '../commands';
import type { DesignerProps } from '../hooks/useDesigner';
import { useObjectLabels } from './useObjectLabels';

/** Names the selected object and holds its actions. `children` are extra buttons. */
export function PaneHeader({ designer, children }: DesignerProps & { children?: ReactNode }) {
  const { t } = useTranslation(['roofDesigner', 'common']);
  const { selected, canEdit, models } = designer;
  const labels = useObjectLabels(models);

  function getLabel() {
    if (!selected) return labels.describeRoof();
    if (selected.kind === 'building') return labels.describeBuilding(selected.models);
    if (selected.kind === 'face') return labels.describeFace(selected.model);
    return labels.describeZone(selected.model, selected.zone);
  }

  function showParent() {
    designer.select(
      selected?.kind === 'zone' ? { kind: 'face', faceId: selected.model.face.id } : null,
    );
    designer.setIsSheetOpen(true);
  }

  const { title, subtitle } = getLabel();
  return (
    <View style={styles.header}>
      {selected && (
        <IconButton
          icon="chevron-left"
          label={t(selected.kind === 'zone' ? 'zone.showFace' : 'overview.showList')}
          onPress={showParent}
        />
      )}
      <View style={[styles.texts, !selected && styles.inset]}>
        <Text testID="pane-title" variant="heading" role="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text testID="pane-subtitle" variant="detail" tone="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      {selected && canEdit && (
        <>
          <IconButton
            icon="content-copy"
            tone="secondary"
            label={t('duplicate')}
            onPress={() => duplicateObject(designer, selected)}
          />
          <IconButton
            icon="trash-can-outline"
            tone="secondary"
            label={t('common:actions.delete')}
            onPress={() => deleteObject(designer, selected)}
          />
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.borderSubtle,
  },
  texts: { flex: 1 },
  inset: { paddingLeft: spacing.md },
});
