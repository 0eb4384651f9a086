import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Row, Text } from '@/components';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors, spacing, textColors } from '@/theme';

import { deleteSelectedVertex, finishSketch } from '../commands';
import type { Designer, DesignerProps } from '../hooks/useDesigner';
import { floatingStyle } from './floatingStyle';

function getHintKey({
  canEdit,
  tool,
  sketch,
  selected,
  vertexIndex,
  models,
  editor,
  view,
}: Designer) {
  if (!canEdit) return 'viewer';
  if (tool !== 'select') {
    const pointCount = sketch?.points.length ?? 0;
    if (pointCount < 2) return tool === 'face' ? 'faceStart' : 'zoneStart';
    return pointCount < 3 ? 'sketchNext' : 'sketchClose';
  }
  if (selected && selected.kind !== 'building') return vertexIndex === null ? 'shape' : 'vertex';
  if (editor.isRestored) return 'restored';
  if (models.every(({ face }) => face.panelCount === 0)) return 'noPanels';
  if (selected) return 'building';
  return view.mode === 'plan' ? 'idlePlan' : 'idle';
}

/** Says what the next touch does or why an edit was refused, above the buttons of the step. */
export function HintLine({ designer }: DesignerProps) {
  const { t } = useTranslation(['roofDesigner', 'common']);
  const { editor, tool, sketch, selected, vertexIndex } = designer;
  const { isPhone } = useBreakpoint();
  // Above an open sheet, a phone has room for a hint or for the roof, and not for both.
  const isCrowded = isPhone && designer.isSheetOpen;
  const errorKey = editor.error ?? (editor.hasWriteFailed ? 'draftNotWritten' : null);
  // The message under a field can be below the edge of the sheet.
  const inputError = isCrowded ? editor.activeInput?.message : undefined;
  const error = errorKey ? t(`errors.${errorKey}`) : inputError;
  const canDeleteVertex =
    vertexIndex !== null &&
    !!selected &&
    selected.kind !== 'building' &&
    selected.outline.length > 3;

  return (
    <View style={styles.container}>
      {(!!error || !isCrowded) && (
        <View
          role={error ? 'alert' : undefined}
          aria-live="polite"
          style={[styles.hint, !!error && styles.error]}
        >
          <Icon
            name={error ? 'alert-circle-outline' : 'gesture-tap'}
            size={18}
            tone={error ? 'error' : 'accent'}
          />
          <Text testID="roof-hint" variant="detail" tone={error ? 'error' : 'primary'}>
            {error ?? t(`hints.${getHintKey(designer)}`)}
          </Text>
        </View>
      )}
      <Row gap="sm" style={styles.actions}>
        {tool !== 'select' && (
          <Button
            variant="secondary"
            label={t('common:actions.cancel')}
            onPress={() => designer.chooseTool('select')}
            style={styles.button}
          />
        )}
        {sketch && sketch.points.length >= 3 && (
          <Button
            icon="check"
            label={t('hints.finish')}
            onPress={() => finishSketch(designer, sketch)}
          />
        )}
        {canDeleteVertex && (
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t('hints.deleteVertex')}
            onPress={() => deleteSelectedVertex(designer)}
            style={styles.button}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: {
    ...floatingStyle,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    pointerEvents: 'none',
  },
  error: { borderColor: textColors.error },
  actions: { pointerEvents: 'box-none' },
  button: { backgroundColor: colors.panel },
});
