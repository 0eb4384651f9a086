import { screen } from '@testing-library/react-native';

import { recordSchemas } from '@/api/generated/recordSchemas';
import type { EntityName } from '@/api/generated/schema';
import type { Fields } from '@/domain/audit/events';
import { listSolarTableRows } from '@/domain/solar';

import { bundledReferenceData } from '../../../dev/testing/bundledReferenceData';
import { HEAT_PUMP_PARAMS } from '../../../dev/testing/operationFixtures';
import { renderWithSync } from '../../../dev/testing/renderWithSync';
import { createRoofFaceFields } from '../../../dev/testing/sampleFields';
import { useChangeDescriber } from './hooks/useChangeDescriber';
import { FieldChangeList } from './sections/FieldChangeList';

interface PropertySchema {
  type?: string;
  format?: string;
  enum?: readonly unknown[];
}

const UNKNOWN_ID = '3f1c2b9e-0a4d-4c58-9d11-6f2e7a8b9c0d';
const { sheets, income, grant, solar } = bundledReferenceData;

const JSON_PATTERN = /[{}[\]"]|undefined|null|NaN/;
const UUID_PATTERN = /[\da-f]{8}-[\da-f]{4}/;
/** A snake_case or camelCase name, a translation key, or a bare lower-case value. */
const IDENTIFIER_PATTERN = /[a-z]_[a-z]|[a-z]{3}[A-Z][a-z]+\d?$|[a-z]\.[a-z]|^[a-z]+$/;
const FALLBACK_LABEL = 'Other information';

const SAMPLES_BY_TYPE: Record<string, unknown> = {
  uuid: UNKNOWN_ID,
  date: '2026-12-01',
  'date-time': '2026-12-01T10:00:00Z',
  string: '12',
  integer: 12,
  number: 12.5,
  boolean: true,
  object: { id: UNKNOWN_ID },
  array: [UNKNOWN_ID],
};

const SAMPLES_BY_FIELD: Fields = {
  acknowledgedWarnings: ['unknown_warning'],
  bonusCode: 'CDP',
  closedBy: UNKNOWN_ID,
  createdBy: UNKNOWN_ID,
  fileUri: `/proposals/${UNKNOWN_ID}`,
  monthlyKWh: [120, 180],
  params: { ...HEAT_PUMP_PARAMS, removedParameter: 'removed_option' },
  partySnapshot: { name: 'Énergie Verte', pricePerMWhc: '8.5' },
  qualifications: [
    { number: 'QPAC/1', categories: [5], validFrom: '2026-01-01', validTo: '2026-12-31' },
  ],
  vertices: createRoofFaceFields(UNKNOWN_ID).vertices,
  xmlFileUri: `/batches/${UNKNOWN_ID}/export`,
};

/** Returns one record for each value of each enum, and one for each other field of the contract. */
function listSampleRecords(entity: EntityName): Fields[] {
  const properties: Record<string, PropertySchema> = recordSchemas[entity].properties;
  return Object.entries(properties).flatMap(([field, { type = '', format = '', enum: values }]) => {
    const sample = SAMPLES_BY_FIELD[field] ?? SAMPLES_BY_TYPE[format] ?? SAMPLES_BY_TYPE[type];
    return (values ?? [sample]).map((value) => ({ [field]: value }));
  });
}

function createOverride(tableName: string, value: unknown): Fields {
  return { tableName, value };
}

const REFERENCE_RECORDS: Partial<Record<EntityName, Fields[]>> = {
  sheet: sheets.map((sheet) => ({ ...sheet })),
  referenceOverride: [
    ...income.map((row) => createOverride('income', row)),
    ...grant.map((row) => createOverride('grant', row)),
    ...(['yield', 'orientation', 'monthly'] as const).map((tableName) =>
      createOverride(tableName, listSolarTableRows(solar, tableName)[0]),
    ),
  ],
};

function CreatedRecords({ entity, records }: { entity: EntityName; records: Fields[] }) {
  const { describeFields } = useChangeDescriber();
  return records.map((record, index) => (
    <FieldChangeList
      key={index}
      changes={describeFields(entity, UNKNOWN_ID, {}, record)}
      isSnapshot
    />
  ));
}

describe('the audit log', () => {
  it.each(Object.keys(recordSchemas) as EntityName[])('words every field of %s', async (entity) => {
    const records = REFERENCE_RECORDS[entity] ?? listSampleRecords(entity);
    await renderWithSync(<CreatedRecords entity={entity} records={records} />);

    const rawTexts = [JSON_PATTERN, UUID_PATTERN, IDENTIFIER_PATTERN].flatMap((pattern) =>
      screen.queryAllByText(pattern).map(({ props }) => props.children),
    );
    expect(screen.getAllByTestId('field-change')).not.toHaveLength(0);
    expect(rawTexts).toEqual([]);
    expect(screen.queryAllByText(FALLBACK_LABEL)).toHaveLength(entity === 'operation' ? 1 : 0);
  });
});
