import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, type HeaderAction } from '@/components';
import { getClientFullName } from '@/domain/projects';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors } from '@/theme';

import { CanvasPane } from './canvas/CanvasPane';
import { DesignerDialogs } from './dialogs/DesignerDialogs';
import { useDesigner, type DesignerOptions } from './hooks/useDesigner';
import { useSaveRoof } from './hooks/useSaveRoof';
import { PaneContent } from './sections/PaneContent';
import { PaneHeader } from './sections/PaneHeader';
import { getSheetHeight, PropertiesSheet } from './sections/PropertiesSheet';
import { ToolRail } from './sections/ToolRail';
import { TotalsBar } from './sections/TotalsBar';

const PANE_WIDTH = 348;

export function Workspace(options: DesignerOptions) {
  const { t } = useTranslation(['roofDesigner', 'common']);
  const designer = useDesigner(options);
  const { editor, canEdit, models, isSheetOpen } = designer;
  const { save, isSaving } = useSaveRoof(options.project.id, designer);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isPhone } = useBreakpoint();
  const [stageHeight, setStageHeight] = useState(0);

  const hasSidePane = !isPhone && window.width > window.height;
  const hasSheet = !hasSidePane && models.length > 0;
  const sheetHeight = hasSheet ? getSheetHeight(stageHeight, isSheetOpen, window.fontScale) : 0;
  const actions: HeaderAction[] = [
    { label: t('undo'), icon: 'undo', onPress: designer.undo, disabled: !designer.canUndo },
    { label: t('redo'), icon: 'redo', onPress: editor.redo, disabled: !editor.canRedo },
    {
      label: t('common:actions.save'),
      icon: 'check',
      onPress: save,
      isPrimary: true,
      isLoading: isSaving,
    },
  ];

  return (
    <Screen
      title={t('title')}
      subtitle={getClientFullName(options.project)}
      actions={canEdit ? actions : []}
      hasBottomBar
    >
      <View style={[styles.fill, !isPhone && styles.row]}>
        {canEdit && <ToolRail designer={designer} isHorizontal={isPhone} />}
        <View style={styles.fill}>
          <View
            style={styles.stage}
            onLayout={({ nativeEvent }) => setStageHeight(nativeEvent.layout.height)}
          >
            <CanvasPane designer={designer} coveredHeight={sheetHeight} />
            {hasSheet && <PropertiesSheet designer={designer} height={sheetHeight} />}
          </View>
          <TotalsBar designer={designer} />
        </View>
        {hasSidePane && (
          <View style={[styles.pane, { paddingBottom: insets.bottom }]}>
            <PaneHeader designer={designer} />
            <PaneContent designer={designer} />
          </View>
        )}
      </View>
      <DesignerDialogs designer={designer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { flex: 1, overflow: 'hidden' },
  pane: {
    width: PANE_WIDTH,
    backgroundColor: colors.panel,
    borderLeftWidth: 1,
    borderColor: colors.borderSubtle,
  },
});
