import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { recordSchemas } from '@/api/generated/recordSchemas';
import type { Qualification } from '@/api/generated/schema';
import { Button, IconButton, Row, Section, Stack } from '@/components';

import { QualificationDialog } from './QualificationDialog';
import { QualificationSummary } from './QualificationSummary';

const MAX_QUALIFICATION_COUNT = recordSchemas.contractor.properties.qualifications.maxItems;

interface QualificationListProps {
  value: Qualification[];
  onChange(qualifications: Qualification[]): void;
}

export function QualificationList({ value, onChange }: QualificationListProps) {
  const { t } = useTranslation('contractors');
  // An index past the end adds a qualification.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const replaceItem = (index: number, ...replacements: Qualification[]) =>
    onChange([...value.slice(0, index), ...replacements, ...value.slice(index + 1)]);

  return (
    <Section title={t('qualifications.title')} description={t('qualifications.description')}>
      {value.map((qualification, index) => (
        <Row key={index} gap="xs">
          <Stack fill>
            <QualificationSummary qualification={qualification} />
          </Stack>
          <IconButton
            icon="pencil-outline"
            label={t('qualifications.edit', { number: qualification.number })}
            onPress={() => setEditedIndex(index)}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('qualifications.remove', { number: qualification.number })}
            onPress={() => replaceItem(index)}
          />
        </Row>
      ))}
      {value.length < MAX_QUALIFICATION_COUNT && (
        <Row>
          <Button
            variant="secondary"
            icon="plus"
            label={t('qualifications.add')}
            onPress={() => setEditedIndex(value.length)}
          />
        </Row>
      )}
      {editedIndex !== null && (
        <QualificationDialog
          qualification={value[editedIndex]}
          onSubmit={(qualification) => replaceItem(editedIndex, qualification)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
