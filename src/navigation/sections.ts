/** The entries of the rail, each with its icon. A name is also that of the section's first route. */
export const SECTION_ICONS = {
  Projects: 'home-city-outline',
  Pipeline: 'view-column-outline',
  Batches: 'package-variant-closed',
  AuditLog: 'history',
  Settings: 'cog-outline',
} as const;

export type SectionName = keyof typeof SECTION_ICONS;

export const SECTION_NAMES = Object.keys(SECTION_ICONS) as SectionName[];

export function isSectionName(routeName: string): routeName is SectionName {
  return routeName in SECTION_ICONS;
}
