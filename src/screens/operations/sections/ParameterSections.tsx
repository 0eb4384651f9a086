import { useTranslation } from 'react-i18next';

import { Section } from '@/components';
import { isBonusParameter } from '@/domain/cee/explanations';
import type { ParameterForm } from '@/domain/cee/resolveParameterForm';

import { ParameterFields } from './ParameterFields';

export function ParameterSections({ parameterForm }: { parameterForm: ParameterForm }) {
  const { t } = useTranslation('operations');
  const { sheet, definitions } = parameterForm;
  const groups = {
    parameters: definitions.filter((definition) => !isBonusParameter(sheet, definition)),
    bonus: definitions.filter((definition) => isBonusParameter(sheet, definition)),
  };

  return (['parameters', 'bonus'] as const)
    .filter((group) => groups[group].length > 0)
    .map((group) => (
      <Section key={group} title={t(`sections.${group}`)}>
        <ParameterFields parameterForm={parameterForm} definitions={groups[group]} />
      </Section>
    ));
}
