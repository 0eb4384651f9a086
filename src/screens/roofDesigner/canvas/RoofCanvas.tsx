import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { showToast } from '@/components';
import { ProjectedRoof } from '@/components/roof/RoofDrawing';
import { createProjection } from '@/domain/roof/camera';
import { listHandles } from '@/domain/roof/handles';
import type { FaceModel } from '@/domain/roof/roofModel';
import { projectModels } from '@/domain/roof/roofView';
import { getRelativeYield } from '@/domain/roof/roofYield';
import type { Size } from '@/domain/roof/types';
import { useServices } from '@/platform/services';
import { durations, spacing } from '@/theme';
import { sampleGradient, yieldColors } from '@/theme/roofColors';

import type { DesignerProps } from '../hooks/useDesigner';
import { EdgeLabels } from './EdgeLabels';
import { FaceBadges } from './FaceBadges';
import { FingerHalo } from './FingerHalo';
import { GlCanvas } from './GlCanvas';
import { HandleMarks } from './HandleMarks';
import { HintLine } from './HintLine';
import { Outlines } from './Outlines';
import { SketchMarks } from './SketchMarks';
import { StartCard } from './StartCard';
import { useCamera } from './useCamera';
import { useCanvasGesture } from './useCanvasGesture';
import { useCanvasTouches } from './useCanvasTouches';
import { ViewControls } from './ViewControls';

interface RoofCanvasProps extends DesignerProps {
  viewport: Size;
  coveredHeight: number;
}

/** The GL scene, with the marks and controls that native views draw over it. */
export function RoofCanvas({ designer, viewport, coveredHeight }: RoofCanvasProps) {
  const { t } = useTranslation('roofDesigner');
  const { crashReporter } = useServices();
  const { models, selected, settings, tool, canEdit } = designer;
  const [hasGlFailed, setHasGlFailed] = useState(false);
  const [isYieldShown, setIsYieldShown] = useState(false);
  const { camera, isAnimating, moveCamera, turnNorthUp } = useCamera(
    designer,
    viewport,
    Math.max(1, viewport.height - coveredHeight),
  );
  const projection = createProjection(camera, viewport);
  const handles = selected && tool === 'select' && canEdit ? listHandles(selected, projection) : [];
  const { handlers, snapFeedback } = useCanvasTouches({
    designer,
    projection,
    handles,
    moveCamera,
  });
  const { gesture, finger } = useCanvasGesture(handlers);

  const getFaceColor = useMemo(() => {
    if (!isYieldShown) return null;
    return (model: FaceModel) => sampleGradient(yieldColors, getRelativeYield(model, settings));
  }, [isYieldShown, settings]);

  const reportGlFailure = useCallback(
    (error: unknown) => {
      crashReporter.reportError(error);
      showToast(t('view.failed'), 'info');
      setHasGlFailed(true);
    },
    [crashReporter, t],
  );

  // In plan, the length of the south eave would otherwise be under the view controls.
  const isRaised = coveredHeight > 0 && designer.isSheetOpen && designer.view.mode === 'plan';
  const slideOffset = -coveredHeight / 2 - (isRaised ? spacing.xxxl : 0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(slideOffset, { duration: durations.medium }) }],
  }));
  const isEmpty = models.length === 0 && tool === 'select';

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
        <GestureDetector gesture={gesture}>
          <View
            testID="roof-canvas"
            role="img"
            aria-label={t('view.canvas')}
            aria-busy={isAnimating}
            collapsable={false}
            style={styles.surface}
          >
            <View style={styles.layers}>
              {hasGlFailed ? (
                <ProjectedRoof {...projectModels(models, projection)} />
              ) : (
                <GlCanvas
                  key={`${viewport.width}x${viewport.height}`}
                  {...{ models, getFaceColor, camera, viewport }}
                  onError={reportGlFailure}
                />
              )}
              <Outlines designer={designer} projection={projection} snapFeedback={snapFeedback} />
              <FaceBadges designer={designer} projection={projection} isYieldShown={isYieldShown} />
              {designer.sketch && <SketchMarks sketch={designer.sketch} projection={projection} />}
              {snapFeedback && <FingerHalo finger={finger} />}
              <HandleMarks handles={handles} vertexIndex={designer.vertexIndex} />
            </View>
          </View>
        </GestureDetector>
        <EdgeLabels designer={designer} projection={projection} />
      </Animated.View>
      {isEmpty ? (
        <StartCard designer={designer} />
      ) : (
        <>
          <HintLine designer={designer} />
          <ViewControls
            designer={designer}
            heading={camera.heading}
            coveredHeight={coveredHeight}
            isYieldShown={isYieldShown}
            onToggleYield={() => setIsYieldShown(!isYieldShown)}
            onTurnNorthUp={turnNorthUp}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  layers: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
