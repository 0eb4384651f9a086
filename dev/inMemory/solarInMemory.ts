import { ApiError } from '@/api/ApiError';
import type { SolarService } from '@/api/services/solarService';
import { addDays } from '@/domain/dates';
import type { AreaRules } from '@/sync/rules/types';

import type { Authenticate } from './InMemoryApiClient';
import type { InMemoryServer } from './InMemoryServer';

const pdfsByProposalId = new Map<string, Uint8Array<ArrayBuffer>>();

export const solarServerRules: AreaRules = {
  afterWrite: {
    proposal({ id, after }, { records, account, today }) {
      const siblings = records.list('proposal', { projectId: after?.projectId });
      const version = Math.max(0, ...siblings.map((sibling) => sibling.version ?? 0)) + 1;
      const validityDays = records.get('organisation', account.orgId)?.proposalValidityDays ?? 0;
      records.patch('proposal', id, {
        version,
        validUntil: addDays(today, validityDays),
        createdBy: account.email,
        html: `<html><head></head><body>Version ${version}</body></html>`,
      });
    },
  },
};

export function createSolarInMemoryService(
  server: InMemoryServer,
  authenticate: Authenticate,
): SolarService {
  return {
    /** Only the Go server reads Linky files. A test that needs a summary replaces this method. */
    async summariseLoadCurve() {
      await authenticate();
      const message = 'The in-memory server reads no file format';
      throw new ApiError({ code: 'load_curve_unknown_format', status: 422, message });
    },

    async uploadProposalPdf(proposalId, bytes) {
      const account = await authenticate();
      if (account.role === 'viewer') {
        throw new ApiError({ code: 'forbidden', status: 403, message: 'A viewer cannot upload' });
      }
      if (pdfsByProposalId.has(proposalId)) return;
      pdfsByProposalId.set(proposalId, new Uint8Array(bytes));
      const fileUri = `/proposals/${proposalId}/file`;
      server.writeRecords(({ records }) => records.patch('proposal', proposalId, { fileUri }));
    },

    async downloadProposalPdf(proposalId) {
      await authenticate();
      const bytes = pdfsByProposalId.get(proposalId);
      if (bytes) return bytes;
      const message = `Proposal ${proposalId} has no file`;
      throw new ApiError({ code: 'not_found', status: 404, message });
    },
  };
}
