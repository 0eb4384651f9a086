import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { Frame, RoofRenderer } from '../scene/RoofRenderer';

interface GlCanvasProps extends Frame {
  onError(error: unknown): void;
}

function createRenderer(gl: ExpoWebGLRenderingContext): RoofRenderer {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps three out of the app's start-up.
  const scene = require('../scene/RoofRenderer') as { RoofRenderer: typeof RoofRenderer };
  return new scene.RoofRenderer(gl);
}

/**
 * Draws one frame for each change of its props. expo-gl never updates `drawingBufferWidth`, so the
 * parent must remount it when its size changes. Android makes a new context with each new surface.
 */
export function GlCanvas({ models, getFaceColor, camera, viewport, onError }: GlCanvasProps) {
  const [renderer, setRenderer] = useState<RoofRenderer | null>(null);

  function startRenderer(gl: ExpoWebGLRenderingContext) {
    try {
      setRenderer(createRenderer(gl));
    } catch (error) {
      onError(error);
    }
  }

  useEffect(() => {
    if (!renderer) return;
    const draw = () => {
      // iOS ends an app that makes a GL call in the background.
      if (AppState.currentState === 'background') return;
      try {
        renderer.render({ models, getFaceColor, camera, viewport });
      } catch (error) {
        onError(error);
      }
    };
    draw();
    const subscription = AppState.addEventListener('change', draw);
    return () => subscription.remove();
  }, [renderer, models, getFaceColor, camera, viewport, onError]);

  useEffect(() => () => renderer?.dispose(), [renderer]);

  return (
    <GLView testID="roof-gl-view" style={StyleSheet.absoluteFill} onContextCreate={startRenderer} />
  );
}
