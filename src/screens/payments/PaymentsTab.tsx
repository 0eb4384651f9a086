import type { Project } from '@/api/generated/schema';

export function PaymentsTab(_props: { project: Project }) {
  return null;
}
