import Big from 'big.js';

import type { Batch, Operation } from '@/api/generated/schema';
import { getVolumesValue, roundAmount, type ClassVolumes } from '@/domain/batch/amounts';
import { compareDates } from '@/domain/batch/ordering';
import type { PartyPrices } from '@/domain/batch/types';

export const PIPELINE_COLUMNS = [
  'draft',
  'eligible',
  'filed',
  'batched',
  'validated',
  'paid',
  'rejected',
] as const;

export type PipelineColumn = (typeof PIPELINE_COLUMNS)[number];

export type PipelineOperation = Pick<
  Operation,
  | 'status'
  | 'filedAt'
  | 'signedAt'
  | 'batchId'
  | 'obligatedPartyId'
  | 'contractorId'
  | 'finalCumac'
  | 'certificateClass'
>;

/** A null value filters nothing. `month` is the YYYY-MM of `signedAt`. */
export interface PipelineFilter {
  obligatedPartyId: string | null;
  contractorId: string | null;
  month: string | null;
}

export interface PipelineLookups {
  batchesById: ReadonlyMap<string, Pick<Batch, 'obligatedPartyId' | 'partySnapshot'>>;
  partiesById: ReadonlyMap<string, PartyPrices>;
}

interface ColumnSummary<Member> {
  operations: Member[];
  totalCumac: number;
  /** Euros, over the operations that have an obligated party. Null when only others have a volume. */
  amount: string | null;
  /** The operations that have a volume but no party, and so no price. */
  unpricedCount: number;
}

export function getPipelineColumn({
  status,
  filedAt,
}: Pick<Operation, 'status' | 'filedAt'>): PipelineColumn {
  return status === 'eligible' && filedAt !== null ? 'filed' : status;
}

/** An operation without a party of its own takes that of its batch. */
function getOperationPartyId(
  { obligatedPartyId, batchId }: Pick<Operation, 'obligatedPartyId' | 'batchId'>,
  { batchesById }: Pick<PipelineLookups, 'batchesById'>,
): string | null {
  if (obligatedPartyId !== null || batchId === null) return obligatedPartyId;
  return batchesById.get(batchId)?.obligatedPartyId ?? null;
}

/** Returns the prices frozen with the operation's batch, or else its party's current ones. */
export function getOperationPrices(
  operation: Pick<Operation, 'obligatedPartyId' | 'batchId'>,
  lookups: PipelineLookups,
): PartyPrices | undefined {
  const batch = operation.batchId === null ? undefined : lookups.batchesById.get(operation.batchId);
  if (batch?.partySnapshot) return batch.partySnapshot;
  const partyId = batch?.obligatedPartyId ?? operation.obligatedPartyId;
  return partyId === null ? undefined : lookups.partiesById.get(partyId);
}

export function filterOperations<Member extends PipelineOperation>(
  operations: readonly Member[],
  { obligatedPartyId, contractorId, month }: PipelineFilter,
  lookups: PipelineLookups,
): readonly Member[] {
  if (obligatedPartyId === null && contractorId === null && month === null) return operations;
  return operations.filter(
    (operation) =>
      (contractorId === null || operation.contractorId === contractorId) &&
      (month === null || operation.signedAt?.startsWith(month)) &&
      (obligatedPartyId === null || getOperationPartyId(operation, lookups) === obligatedPartyId),
  );
}

interface ColumnTotals<Member> extends Omit<ColumnSummary<Member>, 'amount'> {
  /** Whole kWh add up exactly as numbers, which leaves two decimal products per price list. */
  volumesByPrices: Map<PartyPrices, ClassVolumes>;
}

function addOperation<Member extends PipelineOperation>(
  totals: ColumnTotals<Member>,
  operation: Member,
  lookups: PipelineLookups,
): void {
  totals.operations.push(operation);
  if (operation.finalCumac === null) return;
  const cumac = Number(operation.finalCumac);
  totals.totalCumac += cumac;
  const prices = getOperationPrices(operation, lookups);
  if (!prices) {
    totals.unpricedCount += 1;
    return;
  }
  let volumes = totals.volumesByPrices.get(prices);
  if (!volumes) {
    volumes = { standard: 0, precarity: 0 };
    totals.volumesByPrices.set(prices, volumes);
  }
  if (operation.certificateClass === 'precarity') volumes.precarity += cumac;
  else volumes.standard += cumac;
}

function priceColumn<Member>({
  volumesByPrices,
  ...totals
}: ColumnTotals<Member>): ColumnSummary<Member> {
  const amount = [...volumesByPrices].reduce(
    (sum, [prices, volumes]) => sum.plus(getVolumesValue(volumes, prices)),
    Big(0),
  );
  const isUnknown = totals.unpricedCount > 0 && volumesByPrices.size === 0;
  return { ...totals, amount: isUnknown ? null : roundAmount(amount) };
}

function mapColumns<Value>(getValue: (column: PipelineColumn) => Value) {
  const entries = PIPELINE_COLUMNS.map((column) => [column, getValue(column)]);
  return Object.fromEntries(entries) as Record<PipelineColumn, Value>;
}

export function summarizePipeline<Member extends PipelineOperation>(
  operations: readonly Member[],
  lookups: PipelineLookups,
): Record<PipelineColumn, ColumnSummary<Member>> {
  const totalsByColumn = mapColumns((): ColumnTotals<Member> => ({
    operations: [],
    totalCumac: 0,
    unpricedCount: 0,
    volumesByPrices: new Map(),
  }));
  // One pass, because reading 30,000 records from memory costs more than adding them up.
  operations.forEach((operation) =>
    addOperation(totalsByColumn[getPipelineColumn(operation)], operation, lookups),
  );
  return mapColumns((column) => priceColumn(totalsByColumn[column]));
}

/** Returns the YYYY-MM months in which an operation was signed, newest first. */
export function listSignatureMonths(operations: readonly Pick<Operation, 'signedAt'>[]): string[] {
  const months = new Set<string>();
  for (const { signedAt } of operations) {
    if (signedAt !== null) months.add(signedAt.slice(0, 'YYYY-MM'.length));
  }
  return [...months].sort().reverse();
}

/** Newest signature first, and unsigned operations last. */
export function sortBySignature<Member extends Pick<Operation, 'signedAt' | 'createdAt'>>(
  operations: readonly Member[],
): Member[] {
  // Grouping by date first needs a fraction of the comparisons that one sort of the list does.
  const operationsByDate = new Map<string, Member[]>();
  for (const operation of operations) {
    const date = operation.signedAt ?? '';
    const group = operationsByDate.get(date);
    if (group) group.push(operation);
    else operationsByDate.set(date, [operation]);
  }
  const dates = [...operationsByDate.keys()].sort().reverse();
  return dates.flatMap((date) =>
    (operationsByDate.get(date) ?? []).sort((left, right) =>
      compareDates(right.createdAt, left.createdAt),
    ),
  );
}
