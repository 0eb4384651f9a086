import {
  Color,
  DoubleSide,
  MeshBasicMaterial,
  MeshLambertMaterial,
  Vector3,
  type IUniform,
  type Material,
} from 'three';

import { roofColors } from '@/theme/roofColors';

// Patterns are computed in the shader: expo-gl has no canvas to paint textures on, and Android has
// no multisampling, so lines smooth themselves with fwidth. `vSurface` is the uv attribute.
const PATTERN_HEADER = /* glsl */ `
  varying vec2 vSurface;

  // Coverage of lines at whole values. It fades to their mean once they are under a pixel apart.
  float getLines(float value, float width) {
    float pixel = fwidth(value);
    float offset = abs(fract(value + 0.5) - 0.5);
    float coverage = clamp((width / 2.0 - offset) / pixel + 0.5, 0.0, min(1.0, width / pixel));
    return mix(coverage, width, smoothstep(0.25, 0.6, pixel));
  }

  float getHash(vec2 cell) {
    return fract(sin(dot(cell, vec2(12.9898, 78.233))) * 43758.5453);
  }

  float getNoise(vec2 point) {
    vec2 cell = floor(point);
    vec2 blend = smoothstep(0.0, 1.0, fract(point));
    float below = mix(getHash(cell), getHash(cell + vec2(1, 0)), blend.x);
    float above = mix(getHash(cell + vec2(0, 1)), getHash(cell + vec2(1, 1)), blend.x);
    return mix(below, above, blend.y);
  }
`;

const TILES_PATTERN = /* glsl */ `
  vec2 tile = vSurface / vec2(0.26, 0.34);
  float detail = 1.0 - smoothstep(0.2, 0.55, max(fwidth(tile.x), fwidth(tile.y)));
  float roll = cos(tile.x * 6.2832);
  float course = tile.y + 0.09 * roll;
  float variation = getHash(floor(vec2(tile.x + 0.5, course))) - 0.5;
  diffuseColor.rgb *= 1.0 + detail * (0.16 * roll + 0.3 * variation);
  diffuseColor.rgb *= 0.9 + 0.2 * getNoise(vSurface * 0.7);
  diffuseColor.rgb *= 1.0 - 0.5 * getLines(course, 0.16);
`;

// Ambient occlusion. x is the distance under the roof and y the height above the ground.
const WALL_PATTERN = /* glsl */ `
  diffuseColor.rgb *= mix(0.5, 1.0, smoothstep(0.1, 1.0, vSurface.x));
  diffuseColor.rgb *= mix(0.82, 1.0, smoothstep(0.0, 1.5, vSurface.y));
`;

const PANEL_PATTERN = /* glsl */ `
  vec2 cell = (vSurface - 0.5) * vec2(6.2, 10.2);
  float busbars = max(getLines(cell.x, 0.05), getLines(cell.y, 0.05));
  float frame = max(getLines(vSurface.x, 0.035), getLines(vSurface.y, 0.024));
  float sheen = smoothstep(-0.25, 0.3, normalize(vViewPosition).x - normalize(vViewPosition).y);
  vec3 glass = mix(diffuseColor.rgb, sheenColor, 0.12 + 0.3 * sheen + 0.12 * vSurface.y);
  diffuseColor.rgb = mix(mix(glass, frameColor, 0.12 * busbars), frameColor, 0.75 * frame);
`;

const ZONE_PATTERN = /* glsl */ `
  float hatch = getLines((vSurface.x + vSurface.y) / 0.4, 0.12);
  diffuseColor = mix(diffuseColor, vec4(hatchColor, 0.9), 0.4 * hatch);
`;

// `site` holds the centre of the buildings in xy and their radius in z.
const GROUND_PATTERN = /* glsl */ `
  float reach = distance(vSurface, site.xy) / site.z;
  float lawn = 1.0 - smoothstep(0.7, 2.1, reach);
  vec2 minor = vec2(getLines(vSurface.x, 0.025), getLines(vSurface.y, 0.025));
  vec2 major = vec2(getLines(vSurface.x / 5.0, 0.01), getLines(vSurface.y / 5.0, 0.01));
  float grid = max(0.6 * max(minor.x, minor.y), max(major.x, major.y));
  vec3 grass = lawnColor * (0.88 + 0.24 * getNoise(vSurface * 0.8));
  diffuseColor.rgb = mix(diffuseColor.rgb, grass, lawn * lawn * lawnOpacity);
  diffuseColor.rgb = mix(diffuseColor.rgb, gridColor, (0.06 + 0.07 * lawn) * grid);
  diffuseColor.a = 1.0 - smoothstep(1.8, 6.0, reach);
`;

function declareUniforms(uniforms: Record<string, IUniform>): string {
  return Object.entries(uniforms)
    .map(([name, { value }]) => `uniform ${typeof value === 'number' ? 'float' : 'vec3'} ${name};`)
    .join('\n');
}

/** Makes `material` run `pattern`, which edits `diffuseColor`, before it is lit. */
function addPattern(material: Material, pattern: string, uniforms: Record<string, IUniform> = {}) {
  material.customProgramCacheKey = () => pattern;
  material.onBeforeCompile = (shader) => {
    Object.assign(shader.uniforms, uniforms);
    shader.vertexShader = shader.vertexShader.replace(
      'void main() {',
      'varying vec2 vSurface;\nvoid main() {\nvSurface = uv;',
    );
    shader.fragmentShader = shader.fragmentShader
      .replace('void main() {', `${declareUniforms(uniforms)}${PATTERN_HEADER}\nvoid main() {`)
      .replace('#include <color_fragment>', `#include <color_fragment>\n{${pattern}}`);
  };
  return material;
}

const createColorUniform = (color: string) => ({ value: new Color(color) });

export function createGroundUniforms() {
  return {
    site: { value: new Vector3() },
    lawnOpacity: { value: 0 },
    lawnColor: createColorUniform(roofColors.lawn),
    gridColor: createColorUniform(roofColors.grid),
  };
}

export function createMaterials(groundUniforms: Record<string, IUniform>) {
  const surface = { vertexColors: true, side: DoubleSide };
  const overlay = { transparent: true, depthWrite: false };
  return {
    plain: new MeshLambertMaterial(surface),
    trim: new MeshLambertMaterial(),
    wall: addPattern(new MeshLambertMaterial(surface), WALL_PATTERN),
    tiles: addPattern(new MeshLambertMaterial(surface), TILES_PATTERN),
    panel: addPattern(new MeshLambertMaterial({ color: roofColors.panelCell }), PANEL_PATTERN, {
      sheenColor: createColorUniform(roofColors.panelSheen),
      frameColor: createColorUniform(roofColors.panelFrame),
    }),
    zone: addPattern(new MeshBasicMaterial({ vertexColors: true, ...overlay }), ZONE_PATTERN, {
      hatchColor: createColorUniform(roofColors.zoneOutline),
    }),
    ground: addPattern(
      new MeshLambertMaterial({ color: roofColors.ground, ...overlay }),
      GROUND_PATTERN,
      groundUniforms,
    ),
  };
}

export type SceneMaterials = ReturnType<typeof createMaterials>;
