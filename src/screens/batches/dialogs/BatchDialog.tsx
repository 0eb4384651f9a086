import type { Batch } from '@/api/generated/schema';
import type { OperationSummary } from '@/api/records';

import { RenameBatchDialog, ValidateBatchDialog } from './BatchFieldDialogs';
import { CloseBatchDialog } from './CloseBatchDialog';
import { RejectByReferenceDialog } from './RejectDialogs';
import { RecordSettlementDialog } from './SettlementDialogs';

const DIALOGS = {
  close: CloseBatchDialog,
  reject: RejectByReferenceDialog,
  rename: RenameBatchDialog,
  settle: RecordSettlementDialog,
  validate: ValidateBatchDialog,
};

export type BatchDialogName = keyof typeof DIALOGS;

interface BatchDialogProps {
  name: BatchDialogName;
  batch: Batch;
  operations: readonly OperationSummary[];
  onClose(): void;
}

export function BatchDialog({ name, ...props }: BatchDialogProps) {
  const NamedDialog = DIALOGS[name];
  return <NamedDialog {...props} />;
}
