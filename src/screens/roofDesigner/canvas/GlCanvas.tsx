import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useRef, useState } from 'react';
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
 * expo-gl on iOS runs no GL call while the app is not active, as under Control Center. A call that
 * returns a value would block the JavaScript thread until then.
 */
function isGlSuspended(): boolean {
  return AppState.currentState === 'background' || AppState.currentState === 'inactive';
}

/**
 * Draws one frame for each change of its props. expo-gl never updates `drawingBufferWidth`, so the
 * parent must remount it when its size changes. Android makes a new context with each new surface.
 */
export function GlCanvas({ models, getFaceColor, camera, viewport, onError }: GlCanvasProps) {
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null);
  const renderer = useRef<RoofRenderer | null>(null);

  useEffect(() => {
    if (!gl) return;
    const draw = () => {
      if (isGlSuspended()) return;
      try {
        renderer.current ??= createRenderer(gl);
        renderer.current.render({ models, getFaceColor, camera, viewport });
      } catch (error) {
        onError(error);
      }
    };
    draw();
    const subscription = AppState.addEventListener('change', draw);
    return () => subscription.remove();
  }, [gl, models, getFaceColor, camera, viewport, onError]);

  useEffect(
    () => () => {
      renderer.current?.dispose();
      renderer.current = null;
    },
    [gl],
  );

  return <GLView testID="roof-gl-view" style={StyleSheet.absoluteFill} onContextCreate={setGl} />;
}
