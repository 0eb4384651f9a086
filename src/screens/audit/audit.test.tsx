import { screen } from '@testing-library/react-native';

import type { EntityName } from '@/api/generated/schema';
import type { Fields } from '@/domain/audit/events';

import { bundledReferenceData } from '../../../dev/testing/bundledReferenceData';
import { renderWithSync } from '../../../dev/testing/renderWithSync';
import { useChangeDescriber } from './hooks/useChangeDescriber';
import { FieldChangeList } from './sections/FieldChangeList';

const UNKNOWN_ID = '3f1c2b9e-0a4d-4c58-9d11-6f2e7a8b9c0d';
const SHEET = bundledReferenceData.sheets.find(
  ({ code, version }) => code === 'BAR-TH-171' && version === 'A82-5',
)!;

function Changes({ entity, before, after }: { entity: EntityName; before: Fields; after: Fields }) {
  const { describeFields } = useChangeDescriber();
  return <FieldChangeList changes={describeFields(entity, UNKNOWN_ID, before, after)} />;
}

async function listChangeLabels(entity: EntityName, before: Fields, after: Fields) {
  await renderWithSync(<Changes entity={entity} before={before} after={after} />);
  return screen
    .getAllByTestId('field-change')
    .map(({ props }) => props['aria-label']?.replace(/\s/g, ' '));
}

describe('a field change', () => {
  it.each<[EntityName, string, unknown, unknown, string]>([
    ['project', 'incomeBracket', 'high', 'very_modest', 'Income bracket: from High to Very modest'],
    ['project', 'constructionYear', null, 1985, 'Construction year: from empty to 1985'],
    ['project', 'referenceIncome', '0', null, 'Reference tax income: from €0.00 to empty'],
    ['batch', 'status', 'open', 'closed', 'Status: from Open to Closed'],
    ['grantApplication', 'status', 'draft', 'granted', 'Status: from Draft to Granted'],
    ['operation', 'signedAt', null, '2026-12-01', 'Signature date: from empty to 1 Dec 2026'],
    ['operation', 'isRejected', false, true, 'Rejected: from No to Yes'],
    ['operation', 'batchId', UNKNOWN_ID, null, 'Batch: from Deleted item to empty'],
    ['operation', 'params.heatedAreaM2', 90, 100.5, 'Heated area: from 90 m² to 100.5 m²'],
    ['obligatedParty', 'pricePerMWhc', '8', '8.125', 'Price: from €8.00/MWhc to €8.125/MWhc'],
    ['roofFace', 'azimuth', 0, -45, 'Azimuth: from 0° to −45°'],
  ])('words the %s field %s', async (entity, field, oldValue, newValue, expected) => {
    expect(await listChangeLabels(entity, { [field]: oldValue }, { [field]: newValue })).toEqual([
      expected,
    ]);
  });

  it('shows only the cell of a sheet that changed', async () => {
    const changedTable = JSON.parse(
      JSON.stringify(SHEET.forfaitTable).replace('"90900"', '"95000"'),
    );
    const labels = await listChangeLabels(
      'sheet',
      { ...SHEET },
      { ...SHEET, forfaitTable: changedTable },
    );
    expect(labels).toEqual([expect.stringMatching(/House .* from 90,900 to 95,000$/)]);
  });

  it('shows neither JSON nor an id for any bundled sheet', async () => {
    await renderWithSync(
      bundledReferenceData.sheets.map((sheet) => (
        <Changes key={sheet.id} entity="sheet" before={{}} after={{ ...sheet }} />
      )),
    );
    expect(screen.queryAllByText(/[{}]|\[object|undefined|[\da-f]{8}-[\da-f]{4}/)).toEqual([]);
  });
});
