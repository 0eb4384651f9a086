import type { Proposal } from '@/api/generated/schema';

import { normalizeSearchText } from '../input';

const MAX_FILE_NAME_PART_LENGTH = 60;

/** Newest first. A version that the server has not numbered yet is the newest. */
export function sortProposals<Version extends Pick<Proposal, 'version' | 'createdAt'>>(
  proposals: readonly Version[],
): Version[] {
  const getRank = ({ version }: Version) => version ?? Number.MAX_SAFE_INTEGER;
  return [...proposals].sort(
    (a, b) => getRank(b) - getRank(a) || Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}

/** The client receives this file, so its name is French, and safe on every file system. */
export function getProposalFileName(clientName: string, version: number): string {
  const words = normalizeSearchText(clientName.slice(0, MAX_FILE_NAME_PART_LENGTH));
  return `${['etude-solaire', ...(words.match(/[a-z0-9]+/g) ?? []), `v${version}`].join('-')}.pdf`;
}
