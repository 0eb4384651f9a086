import { useMemo, useState } from 'react';

import type { Project } from '@/api/generated/schema';
import { useRoof } from '@/components/roof/useRoof';
import type { ViewMode } from '@/domain/roof/camera';
import type { RoofDraft } from '@/domain/roof/draft';
import type { PresetShape } from '@/domain/roof/presets';
import { evaluateRoof } from '@/domain/roof/roofModel';
import { resolveSelection, type Selection } from '@/domain/roof/selection';
import type { Sketch } from '@/domain/roof/sketch';
import { findSolarSite } from '@/domain/solar';
import { useReferenceData } from '@/sync';

import { useRoofEditor } from './useRoofEditor';

export type Tool = 'select' | 'face' | 'zone';

type DesignerDialog =
  { kind: 'preset'; shape: PresetShape } | { kind: 'power' } | { kind: 'edge'; edgeIndex: number };

export interface DesignerOptions {
  project: Project;
  canEdit: boolean;
  initialDraft: RoofDraft | null;
}

export type Designer = ReturnType<typeof useDesigner>;

export interface DesignerProps {
  designer: Designer;
}

/** The state that the rail, the canvas and the pane share. The camera stays in the canvas. */
export function useDesigner({ project, canEdit, initialDraft }: DesignerOptions) {
  const { roof: storedRoof, panelWp, systemLossPct } = useRoof(project.id);
  const editor = useRoofEditor({ projectId: project.id, storedRoof, initialDraft, canEdit });
  const { solar } = useReferenceData();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [vertexIndex, setVertexIndex] = useState<number | null>(null);
  const [tool, setTool] = useState<Tool>('select');
  const [sketch, setSketch] = useState<Sketch | null>(null);
  const [dialog, setDialog] = useState<DesignerDialog | null>(null);
  const [isSnapping, setIsSnapping] = useState(true);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Each new object asks the canvas to fit its camera again, even for the same mode.
  const [view, setView] = useState<{ mode: ViewMode }>({ mode: 'perspective' });

  const settings = useMemo(
    () => ({ site: findSolarSite(solar, project.departement), panelWp, systemLossPct }),
    [solar, project.departement, panelWp, systemLossPct],
  );
  const models = useMemo(() => evaluateRoof(editor.roof, panelWp), [editor.roof, panelWp]);
  const selected = useMemo(() => resolveSelection(selection, models), [selection, models]);

  function resetTool(nextTool: Tool) {
    setTool(nextTool);
    setSketch(null);
    setVertexIndex(null);
    editor.setError(null);
  }

  return {
    canEdit,
    editor,
    settings,
    models,
    selection,
    selected,
    vertexIndex,
    setVertexIndex,
    tool,
    sketch,
    setSketch,
    dialog,
    setDialog,
    isSnapping,
    setIsSnapping,
    isSheetOpen,
    setIsSheetOpen,
    view,
    fitView: (mode = view.mode) => setView({ mode }),
    select(nextSelection: Selection | null) {
      resetTool('select');
      setSelection(nextSelection);
      setIsSheetOpen(nextSelection !== null);
    },
    chooseTool(nextTool: Tool) {
      resetTool(nextTool);
      setIsSheetOpen(false);
      if (nextTool !== 'face') return;
      setSelection(null);
      setView({ mode: 'plan' });
    },
    canUndo: sketch !== null || editor.canUndo,
    /** While a polygon is being drawn, undo takes back its last vertex. */
    undo() {
      setVertexIndex(null);
      if (!sketch) return editor.undo();
      editor.setError(null);
      setSketch(
        sketch.points.length > 1 ? { ...sketch, points: sketch.points.slice(0, -1) } : null,
      );
    },
  };
}
