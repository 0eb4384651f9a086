import { useTranslation } from 'react-i18next';

import { Card, KeyValueRow, Section, Stack } from '@/components';

interface SummarySectionProps {
  title: string;
  rows: [label: string, value: string | null][];
}

export function SummarySection({ title, rows }: SummarySectionProps) {
  const { t } = useTranslation('settings');
  return (
    <Section title={title}>
      <Card>
        <Stack gap="md">
          {rows.map(([label, value]) => (
            <KeyValueRow
              key={label}
              label={label}
              value={value ?? t('notSet')}
              tone={value === null ? 'muted' : undefined}
            />
          ))}
        </Stack>
      </Card>
    </Section>
  );
}
