import type { Project } from '@/api/generated/schema';

export function OperationsTab(_props: { project: Project }) {
  return null;
}
