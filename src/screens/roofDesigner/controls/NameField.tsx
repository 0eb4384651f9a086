import { useTranslation } from 'react-i18next';

import { recordSchemas } from '@/api/generated/recordSchemas';
import { TextInput } from '@/components';
import type { Roof } from '@/domain/roof/types';

import type { DesignerProps } from '../hooks/useDesigner';

interface NameFieldProps extends DesignerProps {
  object: { id: string; name: string | null };
  setName(roof: Roof, name: string | null): Roof;
}

export function NameField({ designer, object, setName }: NameFieldProps) {
  const { t } = useTranslation('roofDesigner');
  if (!designer.canEdit) return null;
  return (
    <TextInput
      label={t('name')}
      isOptional
      maxLength={recordSchemas.roofFace.properties.name.maxLength}
      value={object.name ?? ''}
      onChange={(text) =>
        designer.editor.editRoof((roof) => setName(roof, text || null), `name-${object.id}`)
      }
    />
  );
}
