import type { Page } from '@playwright/test';

const CONTROL_ROLES = ['checkbox', 'menuitem', 'radio', 'switch'] as const;

export function getControl(page: Page, name: string | RegExp) {
  const options = { name, exact: true };
  return CONTROL_ROLES.reduce(
    (locator, role) => locator.or(page.getByRole(role, options)),
    page.getByRole('button', options),
  ).first();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function collectConsoleErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  return errors;
}
