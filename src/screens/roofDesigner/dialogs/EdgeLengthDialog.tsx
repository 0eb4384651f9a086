import { useTranslation } from 'react-i18next';

import { FormDialog, NumberField } from '@/components';
import { numberRule } from '@/domain/input';
import { INPUT_RANGES } from '@/domain/roof/inputRanges';
import { resizeEdge } from '@/domain/roof/outlineEdits';
import { getCyclic, listEdges } from '@/domain/roof/polygon';
import { setShapeOutline, type SelectedShape } from '@/domain/roof/selection';
import { getDistance2 } from '@/domain/roof/vector';
import { useForm } from '@/hooks/useForm';

import type { DesignerProps } from '../hooks/useDesigner';

const RULES = { lengthM: numberRule(INPUT_RANGES.edgeLengthM) };

interface EdgeLengthDialogProps extends DesignerProps {
  shape: SelectedShape;
  edgeIndex: number;
  onClose(): void;
}

export function EdgeLengthDialog({ designer, shape, edgeIndex, onClose }: EdgeLengthDialogProps) {
  const { t } = useTranslation(['roofDesigner', 'common']);
  const currentLengthM = getDistance2(...getCyclic(listEdges(shape.outline), edgeIndex));
  const form = useForm({
    rules: RULES,
    initialValues: { lengthM: Number(currentLengthM.toFixed(2)) },
    onSubmit(_, { lengthM }) {
      if (lengthM !== undefined) {
        const outline = resizeEdge(shape.outline, edgeIndex, lengthM);
        designer.editor.editRoof((roof) => setShapeOutline(roof, shape, outline));
      }
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      width="narrow"
      title={t('face.edgeTitle')}
      submitLabel={t('common:actions.apply')}
      onClose={onClose}
    >
      <NumberField
        name="lengthM"
        label={t('preset.length')}
        hint={t('face.edgeHint')}
        unit="m"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
