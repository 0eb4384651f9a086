import { Banner } from '@/components';
import type { DataIssue } from '@/domain/cee/dataIssues';

import { useDataIssueMessage } from '../../operations/hooks/useDataIssueMessage';

interface IssueBannerProps {
  issues: readonly DataIssue[];
  /** Keeps the issues at or under this path. */
  path?: string;
  title?: string;
}

export function IssueBanner({ issues, path, title }: IssueBannerProps) {
  const describeIssue = useDataIssueMessage();
  const messages = issues
    .filter((issue) => !path || `${issue.path}.`.startsWith(`${path}.`))
    .map((issue) => describeIssue(issue));
  if (messages.length === 0) return null;
  return <Banner tone="error" title={title} message={[...new Set(messages)].join('\n')} />;
}
