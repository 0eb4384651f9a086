import type { PickedFile } from '@/platform/types';

import type { LoadCurveSummary } from '../generated/schema';
import type { HttpClient } from '../http/createHttpClient';

const TRANSFER_TIMEOUT_MS = 120_000;

export interface SolarService {
  /** Reads Linky exports on the server, which stores nothing of them. */
  summariseLoadCurve(files: readonly PickedFile[]): Promise<LoadCurveSummary>;
  /** The first upload of a version is kept, and later ones change nothing. */
  uploadProposalPdf(proposalId: string, bytes: Uint8Array): Promise<void>;
  downloadProposalPdf(proposalId: string): Promise<Uint8Array<ArrayBuffer>>;
}

export function createSolarService({ authenticated }: HttpClient): SolarService {
  return {
    async summariseLoadCurve(files) {
      const form = new FormData();
      for (const file of files) form.append('files', file.formPart);
      const { data } = await authenticated.postForm<LoadCurveSummary>(
        '/load-curve-summaries',
        form,
        { timeout: TRANSFER_TIMEOUT_MS },
      );
      return data;
    },

    async uploadProposalPdf(proposalId, bytes) {
      // Axios sends the whole buffer behind a view, so the bytes are copied to their own.
      await authenticated.put(`/proposals/${proposalId}/file`, new Uint8Array(bytes).buffer, {
        headers: { 'Content-Type': 'application/pdf' },
        timeout: TRANSFER_TIMEOUT_MS,
      });
    },

    async downloadProposalPdf(proposalId) {
      const { data } = await authenticated.get<ArrayBuffer>(`/proposals/${proposalId}/file`, {
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
      });
      return new Uint8Array(data);
    },
  };
}
