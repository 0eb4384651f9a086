import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Criterion } from '@/api/generated/schema';
import { ActionMenu, Button, Card, Divider, Row, Section, Text } from '@/components';
import { removeItem, replaceItem } from '@/domain/sheetLibrary/lists';

import { useSheetText } from '../../operations/hooks/useSheetText';
import { useConditionsText } from '../hooks/useConditionsText';
import type { SheetSectionProps } from '../hooks/useSheetDraft';
import { CardHeading } from './CardHeading';
import { CriterionDialog } from './CriterionDialog';
import { IssueBanner } from './IssueBanner';

export function CriteriaSection({ draft, edit, issues }: SheetSectionProps) {
  const { t } = useTranslation('sheetLibrary');
  const { describeRequirement } = useSheetText(draft);
  const describeConditions = useConditionsText(draft);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { criteria } = draft;

  function setCriterion(index: number, criterion: Criterion) {
    edit({
      criteria:
        index < criteria.length
          ? replaceItem(criteria, index, criterion)
          : [...criteria, criterion],
    });
  }

  return (
    <Section title={t('criteria.title')}>
      <Card>
        {criteria.length === 0 && <Text tone="muted">{t('criteria.none')}</Text>}
        {criteria.map((criterion, index) => {
          const requirement = describeRequirement(criterion);
          return (
            <Fragment key={criterion.id}>
              {index > 0 && <Divider />}
              <CardHeading title={requirement} details={[describeConditions(criterion.conditions)]}>
                <ActionMenu
                  label={t('criteria.actions', { criterion: requirement })}
                  title={requirement}
                  actions={[
                    {
                      label: t('criteria.edit'),
                      icon: 'pencil-outline',
                      onPress: () => setEditedIndex(index),
                    },
                    {
                      label: t('criteria.remove'),
                      icon: 'trash-can-outline',
                      isDestructive: true,
                      onPress: () => edit({ criteria: removeItem(criteria, index) }),
                    },
                  ]}
                />
              </CardHeading>
              <IssueBanner issues={issues} path={`criteria.${index}`} />
            </Fragment>
          );
        })}
      </Card>
      <Row>
        <Button
          variant="secondary"
          icon="plus"
          label={t('criteria.add')}
          onPress={() => setEditedIndex(criteria.length)}
        />
      </Row>
      {editedIndex !== null && (
        <CriterionDialog
          sheet={draft}
          criterion={criteria[editedIndex]}
          onApply={(criterion) => setCriterion(editedIndex, criterion)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
