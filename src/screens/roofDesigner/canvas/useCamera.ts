import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import {
  createProjection,
  fitCamera,
  getDefaultAngles,
  isClearlyVisible,
  listExtentPoints,
  type Camera,
} from '@/domain/roof/camera';
import { interpolateCamera } from '@/domain/roof/cameraMoves';
import { listCorners } from '@/domain/roof/polygon';
import type { Size } from '@/domain/roof/types';
import { durations } from '@/theme';

import type { Designer } from '../hooks/useDesigner';

const EMPTY_SITE = listCorners({ x: -6, y: -5, width: 12, height: 10 }).map((corner) => ({
  ...corner,
  z: 0,
}));

/** How much of the view the roof covers. The rest is for handles, lengths and drawing. */
const FILL_RATIOS = { perspective: 0.74, plan: 0.64, drawing: 0.5 };

/** The sheet covers the bottom of the canvas, which slides up to stay centred in what is left. */
function createFittedCamera(
  { models, view, tool }: Designer,
  viewport: Size,
  visibleHeight: number,
) {
  const points = models.length > 0 ? listExtentPoints(models) : EMPTY_SITE;
  const fillRatio = FILL_RATIOS[tool === 'face' ? 'drawing' : view.mode];
  const visibleSize = { width: viewport.width, height: visibleHeight };
  const camera = fitCamera(points, getDefaultAngles(view.mode, models), visibleSize, fillRatio);
  return { ...camera, spanM: (camera.spanM * viewport.height) / visibleHeight };
}

/** The camera, which moves to fit the roof when the designer asks or the viewport changes. */
export function useCamera(designer: Designer, viewport: Size, visibleHeight: number) {
  const isMotionReduced = useReducedMotion();
  const [camera, setCamera] = useState(() => createFittedCamera(designer, viewport, visibleHeight));
  const [isAnimating, setIsAnimating] = useState(false);
  const frameRequest = useRef(0);
  const fitted = useRef({ view: designer.view, viewport });

  function animateTo(target: Camera) {
    const startTime = Date.now();
    const advance = () => {
      const progress = isMotionReduced ? 1 : Math.min(1, (Date.now() - startTime) / durations.long);
      setCamera(interpolateCamera(camera, target, 1 - (1 - progress) ** 3));
      setIsAnimating(progress < 1);
      if (progress < 1) frameRequest.current = requestAnimationFrame(advance);
    };
    cancelAnimationFrame(frameRequest.current);
    advance();
  }

  const fitIfRequested = useEffectEvent(() => {
    if (fitted.current.view === designer.view && fitted.current.viewport === viewport) return;
    fitted.current = { view: designer.view, viewport };
    animateTo(createFittedCamera(designer, viewport, visibleHeight));
  });
  useEffect(() => fitIfRequested(), [designer.view, viewport]);

  // A face that is selected from the list can be at the back of the house.
  const selectedModel =
    designer.selected?.kind === 'building' ? undefined : designer.selected?.model;
  const revealSelection = useEffectEvent(() => {
    if (!selectedModel || designer.view.mode === 'plan' || isAnimating) return;
    if (isClearlyVisible(createProjection(camera, viewport), selectedModel.frame.normal)) return;
    animateTo({ ...camera, ...getDefaultAngles('perspective', [selectedModel]) });
  });
  const selectedFaceId = selectedModel?.face.id;
  useEffect(() => revealSelection(), [selectedFaceId]);

  useEffect(() => () => cancelAnimationFrame(frameRequest.current), []);

  return {
    camera,
    isAnimating,
    turnNorthUp: () => animateTo({ ...camera, heading: 0 }),
    /** Ignored during a transition, which must end in the plan or the perspective. */
    moveCamera(move: (current: Camera) => Camera) {
      if (!isAnimating) setCamera(move);
    },
  };
}
