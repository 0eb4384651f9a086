import { findChromium } from '../stack/chromium';
import { createDatabaseIfMissing } from '../stack/database';
import { findExecutable } from '../stack/processes';

/** Creates the database if needed. Throws a one-line error that names a missing prerequisite. */
export async function preparePrerequisites(databaseUrl: string): Promise<void> {
  if (!findExecutable(['go', 'go.exe'])) {
    throw new Error('Go is missing: install it and put `go` on PATH.');
  }
  if (!findChromium()) {
    throw new Error('Chromium is missing: put `chromium` on PATH, or set CHROMIUM_PATH.');
  }
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const { host } = new URL(databaseUrl);
    throw new Error(
      `PostgreSQL at ${host} is not usable (${message || code}): start it, or set DATABASE_URL.`,
    );
  }
}
