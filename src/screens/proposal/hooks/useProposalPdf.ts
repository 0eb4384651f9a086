import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ProposalSummary } from '@/api/records';
import { useServices } from '@/platform/services';
import { useOnlineAction, usePermissions, useSyncEngine, useSyncStatusField } from '@/sync';

import { printProposal } from '../printProposal';

export const PDF_MIME_TYPE = 'application/pdf';

/** Gets the PDF of a numbered version from the device, from the server, or else by printing it. */
export function useProposalPdf(proposal: ProposalSummary) {
  const services = useServices();
  const engine = useSyncEngine();
  const runOnlineAction = useOnlineAction();
  const isOnline = useSyncStatusField('isOnline');
  const { canEdit } = usePermissions();
  const { id, version, fileUri } = proposal;

  async function downloadOrPrint() {
    if (fileUri && isOnline) {
      const downloaded = await services.apiClient.solar.downloadProposalPdf(id).catch(() => null);
      if (downloaded) return downloaded;
    }
    const html = (await engine.readFullRecord('proposal', id))?.html;
    if (!html) throw new Error(`Proposal ${id} has no HTML`);
    return printProposal(services, html);
  }

  const query = useQuery({
    queryKey: ['proposalPdf', id, version],
    async queryFn() {
      const name = `proposal-${id}-${version}.pdf`;
      const bytes = (await services.fileCache.readFile(name)) ?? (await downloadOrPrint());
      const uri = await services.fileCache.writeFile({ name, mimeType: PDF_MIME_TYPE, bytes });
      return { uri, bytes };
    },
    enabled: version !== null,
    staleTime: Infinity,
    gcTime: 0,
  });

  const { mutate: upload, isError: hasUploadFailed } = useMutation({
    mutationFn: (bytes: Uint8Array) =>
      runOnlineAction((apiClient) => apiClient.solar.uploadProposalPdf(id, bytes)),
  });
  const bytesToUpload = !fileUri && canEdit && isOnline ? query.data?.bytes : undefined;
  useEffect(() => {
    if (bytesToUpload) upload(bytesToUpload);
  }, [bytesToUpload, upload]);

  return {
    file: query.data,
    hasFailed: query.isError && !query.isFetching,
    retry: () => void query.refetch(),
    retryUpload: hasUploadFailed && bytesToUpload ? () => upload(bytesToUpload) : undefined,
  };
}
