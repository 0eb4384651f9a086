import { useTranslation } from 'react-i18next';

import type { SheetDetails } from '@/api/generated/schema';
import { Banner, Card, KeyValueRow, Section } from '@/components';
import { MISSING_VALUE } from '@/domain/format';
import { useLanguage } from '@/i18n';

function joinUnique(values: readonly (string | number)[]): string {
  return [...new Set(values)].join(', ') || MISSING_VALUE;
}

export function FileRulesSection({ details }: { details: SheetDetails }) {
  const { t } = useTranslation(['sheetLibrary', 'common']);
  const language = useLanguage();
  return (
    <Section title={t('fileRules.title')}>
      <Card>
        <KeyValueRow
          label={t('fileRules.visit')}
          value={t(details.requiresVisit ? 'common:yes' : 'common:no')}
        />
        <KeyValueRow label={t('fileRules.delay')} value={details.minDaysBeforeWorks} />
        <KeyValueRow
          label={t('fileRules.qualifications')}
          value={joinUnique(details.qualifications.flatMap(({ categories }) => categories))}
        />
        <KeyValueRow
          label={t('fileRules.exclusions')}
          value={joinUnique(details.exclusions.flatMap(({ sheetCodes }) => sheetCodes))}
        />
        <KeyValueRow label={t('fileRules.source')} value={details.source} />
      </Card>
      {details.caveat && (
        <Banner tone="warning" title={t('version.caveat')} message={details.caveat[language]} />
      )}
    </Section>
  );
}
