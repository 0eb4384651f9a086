/** The members that the dev server's `-demo` flag creates. */
export const DEMO_EMAILS = {
  admin: 'admin@adret.test',
  editor: 'editor@adret.test',
  viewer: 'viewer@adret.test',
} as const;
