import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

/** Screens under the current one stay mounted, so every locator keeps only what is visible. */
export function getField(scope: Scope, label: string): Locator {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getButton(scope: Scope, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getVisibleText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export async function fillFields(scope: Scope, valuesByLabel: Record<string, string | undefined>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    if (value !== undefined) await getField(scope, label).fill(value);
  }
}

export async function choosePill(scope: Scope, groupLabel: string, option: string) {
  const group = scope.getByRole('radiogroup', { name: groupLabel, exact: true });
  await group.getByRole('radio', { name: option, exact: true }).click();
}

/** Works for a `Select` and for a `FilterSelect`. */
export async function selectOption(page: Page, label: string, option: string | RegExp) {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  const options = page.getByRole('option', { name: option });
  const exactOptions = page.getByRole('option', { name: option, exact: true });
  await expect(options.first()).toBeVisible();
  await ((await exactOptions.count()) > 0 ? exactOptions : options).first().click();
}

export async function confirmDialog(page: Page, label: string) {
  await getButton(page.getByRole('dialog').last(), label).click();
}

export async function chooseMenuAction(page: Page, name: string) {
  await page.getByRole('button', { name: /^(More actions|Autres actions)$/ }).click();
  await page.getByRole('menuitem', { name }).click();
}

export async function goBack(page: Page) {
  await page.getByRole('button', { name: /^(Back|Retour)$/ }).click();
}

/** On a phone, this works from the first screen of a section, which has the menu button. */
export async function openSection(page: Page, name: string) {
  const isPhone = (page.viewportSize()?.width ?? 0) < 600;
  if (isPhone) await page.getByRole('button', { name: /^(Open menu|Ouvrir le menu)$/ }).click();
  await page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
}

/** Picks an action from the menu of a card or a row. */
export async function chooseRowAction(page: Page, menuLabel: string | RegExp, action: string) {
  await page.getByRole('button', { name: menuLabel }).first().click();
  await page.getByRole('menuitem', { name: action }).click();
}
