import type { Project } from '@/api/generated/schema';

export function SolarTab(_props: { project: Project }) {
  return null;
}
