import type { DesignerProps } from '../hooks/useDesigner';
import { EdgeLengthDialog } from './EdgeLengthDialog';
import { PowerDialog } from './PowerDialog';
import { PresetDialog } from './PresetDialog';

export function DesignerDialogs({ designer }: DesignerProps) {
  const { dialog, selected } = designer;
  const props = { designer, onClose: () => designer.setDialog(null) };
  if (dialog?.kind === 'preset') return <PresetDialog {...props} initialShape={dialog.shape} />;
  if (dialog?.kind === 'power') return <PowerDialog {...props} />;
  if (dialog?.kind === 'edge' && selected && selected.kind !== 'building') {
    return <EdgeLengthDialog {...props} shape={selected} edgeIndex={dialog.edgeIndex} />;
  }
  return null;
}
