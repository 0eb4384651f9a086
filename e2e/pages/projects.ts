import { expect, type Locator, type Page } from '@playwright/test';

import { chooseMenuAction, choosePill, confirmDialog, fillFields, getButton } from './controls';

interface ProjectFormValues {
  clientName?: string;
  address?: string;
  postcode?: string;
  city?: string;
  constructionYear?: string;
  householdSize?: string;
  referenceIncome?: string;
  incomeBracket?: 'Very modest' | 'Modest' | 'Intermediate' | 'High';
}

/** The list, the form and the detail of projects, in English. */
export class ProjectsPage {
  readonly emptyState: Locator;
  readonly newProjectButton: Locator;
  readonly searchBar: Locator;
  readonly cards: Locator;
  readonly climateZone: Locator;

  constructor(private readonly page: Page) {
    this.emptyState = page.getByRole('heading', { name: 'Create your first project' });
    this.newProjectButton = getButton(page, 'New project');
    this.searchBar = page.getByRole('searchbox');
    this.cards = page.getByTestId('project-card').filter({ visible: true });
    this.climateZone = page.getByTestId('climate-zone');
  }

  getCard(clientName: string): Locator {
    return this.cards.filter({ hasText: clientName });
  }

  async fillForm(values: ProjectFormValues) {
    await fillFields(this.page, {
      'Client name': values.clientName,
      Address: values.address,
      Postcode: values.postcode,
      City: values.city,
      'Construction year': values.constructionYear,
      'Household size': values.householdSize,
      'Reference tax income': values.referenceIncome,
    });
    if (values.incomeBracket) await choosePill(this.page, 'Income bracket', values.incomeBracket);
  }

  /** Saves the open form and waits for Project Detail. */
  async saveForm() {
    await this.page.getByRole('button', { name: /^(Create project|Save)$/ }).click();
    await expect(this.page.getByRole('tab', { name: 'Solar' })).toBeVisible();
  }

  /** From the list. Ends on Project Detail. */
  async createProject(values: ProjectFormValues = {}) {
    await this.newProjectButton.click();
    await this.fillForm({
      clientName: 'Dupont',
      address: '12 rue Paul Bert',
      postcode: '69003',
      householdSize: '2',
      incomeBracket: 'Intermediate',
      ...values,
    });
    await this.saveForm();
  }

  /** From Project Detail, and back to it. */
  async editProject(values: ProjectFormValues) {
    await getButton(this.page, 'Edit project').click();
    await this.fillForm(values);
    await this.saveForm();
  }

  async deleteProject() {
    await chooseMenuAction(this.page, 'Delete project');
    await confirmDialog(this.page, 'Delete');
  }

  async openTab(name: 'Solar' | 'Operations' | 'Payments') {
    await this.page.getByRole('tab', { name }).click();
  }
}
