import { useMemo } from 'react';

import { evaluateOperation, type Evaluation } from '@/domain/cee/evaluateOperation';
import {
  createInputResolver,
  getAddressKey,
  type LinkedOperation,
} from '@/domain/cee/evaluationInputs';
import type { EvaluationInput } from '@/domain/cee/types';
import { getToday } from '@/domain/dates';
import { useRecord, useRecords, useReferenceData } from '@/sync';

export interface LiveEvaluation extends Evaluation {
  input: EvaluationInput;
}

/** Returns a function that evaluates an operation of the project, saved or not, as of today. */
export function useOperationEvaluator(projectId: string) {
  const project = useRecord('project', projectId);
  const neighbours = useRecords('project', { postcode: project?.postcode ?? '' });
  const allOperations = useRecords('operation');
  const contractors = useRecords('contractor');
  const grantApplications = useRecords('grantApplication', { projectId });
  const referenceData = useReferenceData();

  const resolveInput = useMemo(() => {
    const addressKey = project && getAddressKey(project);
    const projects = neighbours.filter((neighbour) => getAddressKey(neighbour) === addressKey);
    const projectIds = new Set(projects.map(({ id }) => id));
    const operations = allOperations.filter((operation) => projectIds.has(operation.projectId));
    return createInputResolver({ projects, operations, contractors, grantApplications });
  }, [project, neighbours, allOperations, contractors, grantApplications]);

  return (operation: LinkedOperation): LiveEvaluation | undefined => {
    const input = resolveInput(operation);
    return input && { ...evaluateOperation(input, referenceData, getToday()), input };
  };
}
