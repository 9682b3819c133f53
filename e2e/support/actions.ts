import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

/** Screens below the top of the stack stay mounted, so every locator filters by visibility. */
export function getText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Scope, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export async function tapButton(scope: Scope, name: string | RegExp): Promise<void> {
  await getButton(scope, name).click();
}

export async function tapTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Fills the fields whose labels are the keys of `values`. */
export async function fillFields(scope: Scope, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) await getField(scope, name).fill(value);
}

export const TYPICAL_TARGETS = {
  Calories: '2000',
  Protein: '110',
  Carbs: '230',
  Fat: '70',
  Water: '2000',
};

export async function completeOnboarding(
  page: Page,
  targets: Record<string, string> = TYPICAL_TARGETS,
): Promise<void> {
  await page.goto('/');
  await tapButton(page, 'I am 13 or over');
  await fillFields(page, targets);
  await tapButton(page, 'Continue');
  await expect(getText(page, 'Kilograms or pounds?')).toBeVisible();
  await tapButton(page, 'Continue');
  await tapButton(page, 'I understand');
  await expect(getButton(page, 'Add lunch')).toBeVisible();
}

export async function logManualMeal(
  page: Page,
  slot: string,
  values: Record<string, string>,
): Promise<void> {
  await tapButton(page, `Add ${slot}`);
  await tapTab(page, 'Manual');
  await fillFields(page, values);
  await tapButton(page, 'Review');
  await tapButton(page, `Save ${slot}`);
  await expect(getButton(page, `Add ${slot}`)).toBeVisible();
}
