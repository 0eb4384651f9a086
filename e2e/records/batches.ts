import type { Batch, ExportFormat } from '@/api/generated/schema';
import type { CreateFields } from '@/api/records';
import { createCloseRequest } from '@/domain/batch/closeChecks';

import type { DevAccount } from '../../dev/stack/DevAccount';
