import type { Locator, Page } from '@playwright/test';

import { openSection, selectOption } from './controls';

/** The Audit Log, or the history of one project or batch, in English. */
export class AuditLogPage {
  readonly events: Locator;

  constructor(private readonly page: Page) {
    this.events = page.getByTestId('audit-event');
  }

  async open() {
    await openSection(this.page, 'Audit Log');
  }

  /** `title` is such as "Project changed". */
  getEvent(title: string): Locator {
    return this.events.filter({ hasText: title });
  }

  /** The rows that show the field `label` with its old and new values. */
  getChange(label: string): Locator {
    return this.page
      .getByTestId('field-change')
      .filter({ has: this.page.getByText(label, { exact: true }) });
  }

  async filterByProject(clientName: string) {
    await selectOption(this.page, 'Project', clientName);
  }

  async filterByBatch(reference: string) {
    await selectOption(this.page, 'Batch', reference);
  }
}
