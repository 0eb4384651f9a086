import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { WebGLRenderer } from 'three';

import type { Camera } from '@/domain/roof/camera';
import type { FaceModel } from '@/domain/roof/roofModel';
import type { Size } from '@/domain/roof/types';

import type { FaceColorizer } from './buildingGroup';
import { RoofScene } from './RoofScene';

export interface Frame {
  models: readonly FaceModel[];
  getFaceColor: FaceColorizer | null;
  camera: Camera;
  viewport: Size;
}

/** three needs a canvas for its size and context events, and expo-gl has none. */
function createCanvasStub(gl: ExpoWebGLRenderingContext): HTMLCanvasElement {
  const stub: Partial<HTMLCanvasElement> = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  };
  return stub as HTMLCanvasElement;
}

/** Draws into one GL context, on demand: there is no animation loop. */
export class RoofRenderer {
  private readonly roofScene = new RoofScene();
  private readonly renderer: WebGLRenderer;
  private lastFrame: Frame | null = null;

  constructor(private readonly gl: ExpoWebGLRenderingContext) {
    this.renderer = new WebGLRenderer({ canvas: createCanvasStub(gl), context: gl });
    this.renderer.shadowMap.enabled = true;
    this.renderer.shadowMap.autoUpdate = false;
  }

  render(frame: Frame): void {
    const { models, getFaceColor } = frame;
    if (models !== this.lastFrame?.models || getFaceColor !== this.lastFrame.getFaceColor) {
      this.roofScene.setModels(models, getFaceColor);
      this.renderer.shadowMap.needsUpdate = true;
    }
    this.lastFrame = frame;
    this.roofScene.setCamera(frame.camera, frame.viewport);
    this.renderer.render(this.roofScene.scene, this.roofScene.camera);
    this.gl.endFrameEXP();
  }

  dispose(): void {
    this.roofScene.dispose();
    this.renderer.dispose();
  }
}
