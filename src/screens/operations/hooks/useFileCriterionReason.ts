import { useTranslation } from 'react-i18next';

import {
  getLatestOfferDate,
  isRequirementMet,
  listApplicableRequirements,
  listExcludedSheetCodes,
  type FileCriterionId,
} from '@/domain/cee/fileCriteria';
import { listSheetVersions } from '@/domain/cee/sheets';
import { addDays } from '@/domain/dates';
import { useFormat } from '@/i18n';
import { useCategoryLabel } from '@/screens/contractors/hooks/useCategoryLabel';
import { useReferenceData } from '@/sync';

import { useListText } from './useListText';
import type { LiveEvaluation } from './useOperationEvaluator';
import { useSheetText } from './useSheetText';

/** Returns a function that says why a file-level criterion fails, and how to fix it. */
export function useFileCriterionReason({ input, calculation, engagementDate }: LiveEvaluation) {
  const { t } = useTranslation('operations');
  const format = useFormat();
  const joinItems = useListText();
  const getCategoryLabel = useCategoryLabel();
  const { describePeriod } = useSheetText(undefined);
  const { sheets } = useReferenceData();
  const { operation, project, qualifications, siblingSheetCodes } = input;
  const date = format.date(engagementDate);

  function describeCompletion(): string {
    const { signedAt, worksStartedAt, completedAt } = operation;
    if (completedAt === null) return t('reasons.missing', { field: t('fields.completedAt') });
    const isBeforeSignature = signedAt !== null && completedAt < signedAt;
    return t(`reasons.${isBeforeSignature ? 'completedBeforeSignature' : 'completedBeforeStart'}`, {
      completedAt: format.date(completedAt),
      date: format.date(isBeforeSignature ? signedAt : worksStartedAt),
    });
  }

  return (criterion: FileCriterionId): string => {
    if (!calculation || criterion === 'sheet_version') {
      const periods = listSheetVersions(sheets, operation.sheetCode).map(describePeriod);
      return t('reasons.sheetVersion', { periods: joinItems(periods, 'and') });
    }
    const { details } = calculation.sheet;
    const { values } = calculation.parameters;
    switch (criterion) {
      case 'volume':
        return t('reasons.volume');
      case 'signature_date':
        return t('reasons.missing', { field: t('fields.signedAt') });
      case 'completion_date':
        return describeCompletion();
      case 'building_age':
        return t('reasons.buildingAge', { year: project.constructionYear, date });
      case 'qualification': {
        const lacking = listApplicableRequirements(details, values)
          .filter((requirement) => !isRequirementMet(requirement, qualifications, engagementDate))
          .map(({ categories }) => joinItems(categories.map(getCategoryLabel), 'or'));
        return t('reasons.qualification', { date, categories: joinItems(lacking, 'and') });
      }
      case 'visit_date':
        return t('reasons.visit', { date });
      case 'offer_date':
        return t('reasons.offer', {
          date: format.date(getLatestOfferDate(operation, engagementDate)),
        });
      case 'works_start':
        return t('reasons.worksStart', {
          date: format.date(addDays(engagementDate, details.minDaysBeforeWorks)),
        });
      case 'cumulation': {
        const codes = listExcludedSheetCodes(details, values).filter((code) =>
          siblingSheetCodes.includes(code),
        );
        return t('reasons.cumulation', { codes: joinItems(codes, 'and') });
      }
    }
  };
}
