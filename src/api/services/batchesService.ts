import type { Batch, CloseBatchRequest, ExportFormat } from '../generated/schema';
import type { HttpClient } from '../http/createHttpClient';

type Bytes = Uint8Array<ArrayBuffer>;

export interface BatchesService {
  closeBatch(batchId: string, request: CloseBatchRequest): Promise<Batch>;
  /** Stores the file on the first call, which marks the batch exported. */
  exportBatch(batchId: string, format: ExportFormat): Promise<Bytes>;
  /** Reads a file that is already stored, which a viewer may do. */
  downloadExport(batchId: string, format: ExportFormat): Promise<Bytes>;
  /** Returns an XLSX workbook. */
  downloadHistory(batchId: string): Promise<Bytes>;
}

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  xml: 'application/xml',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** The XML of a full batch is about 8 MB. */
const TIMEOUT_MS = 120_000;

export function createBatchesService({ authenticated }: HttpClient): BatchesService {
  async function requestFile(method: 'GET' | 'POST', url: string, format?: ExportFormat) {
    const { data } = await authenticated.request<ArrayBuffer>({
      method,
      url,
      params: { format },
      responseType: 'arraybuffer',
      timeout: TIMEOUT_MS,
    });
    return new Uint8Array(data);
  }

  return {
    async closeBatch(batchId, request) {
      const url = `/batches/${batchId}/close`;
      return (await authenticated.post<Batch>(url, request, { timeout: TIMEOUT_MS })).data;
    },
    exportBatch: (batchId, format) => requestFile('POST', `/batches/${batchId}/export`, format),
    downloadExport: (batchId, format) => requestFile('GET', `/batches/${batchId}/export`, format),
    downloadHistory: (batchId) => requestFile('GET', `/batches/${batchId}/history`),
  };
}
