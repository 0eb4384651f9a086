import { bundledReferenceData } from '../../../dev/testing/bundledReferenceData';
import { loadTestDirectory } from '../../../dev/testing/loadTestCases';
import { createEvaluationInput, type PartialInput } from '../../../dev/testing/operationFixtures';
import { evaluateOperation } from './evaluateOperation';
import { listFailures } from './explanations';
import { findSheetVersion } from './sheets';

interface Vector extends PartialInput {
  name: string;
  expected: { failedCriteria?: string[] };
}

const TODAY = '2027-01-11';
const vectors = loadTestDirectory<Vector>('cee');

const toNumber = (decimal: string | null) => (decimal === null ? null : Number(decimal));

test.each(vectors)('$name', ({ name: _name, expected, ...input }) => {
  const { result } = evaluateOperation(createEvaluationInput(input), bundledReferenceData, TODAY);

  expect({
    sheetVersion: result.sheetVersion,
    baseCumac: toNumber(result.baseCumac),
    precarityFactor: toNumber(result.precarityFactor),
    finalCumac: toNumber(result.finalCumac),
    certificateClass: result.certificateClass,
    failedCriteria: listFailures(result).map(({ criterion }) => criterion),
    warnings: result.warnings.map(({ code }) => code),
  }).toMatchObject(expected);
});

test('each criterion of each bundled version fails in a vector', () => {
  const { sheets } = bundledReferenceData;
  const coveredKeys = vectors.flatMap(({ operation, expected }) => {
    const sheet = findSheetVersion(
      sheets,
      operation?.sheetCode ?? '',
      operation?.signedAt ?? TODAY,
    );
    return (expected.failedCriteria ?? []).map((id) => `${sheet?.code} ${sheet?.version} ${id}`);
  });
  const keys = sheets.flatMap(({ code, version, criteria }) =>
    criteria.map(({ id }) => `${code} ${version} ${id}`),
  );

  expect(keys.filter((key) => !coveredKeys.includes(key))).toEqual([]);
});
