import { expect, type Page } from '@playwright/test';

import { fetchSignInCode } from './api';
import type { AppInstall } from './AppInstall';
import type { Translate } from './fixtures';
import type { SeedCard } from './seed';
import type { ApiSchemas } from '../../apps/mobile/src/api/types';

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Submits email in the sign-in form, which must be open. */
export async function requestCode(page: Page, t: Translate, email: string): Promise<void> {
  await page.getByRole('textbox', { name: t('account:email.label') }).fill(email);
  await pressButton(page, t('account:email.submit'));
}

export function enterCode(page: Page, t: Translate, code: string): Promise<void> {
  return page.getByRole('textbox', { name: t('account:code.label') }).fill(code);
}

/** Starts on Home and ends on Account, signed in as email. */
export async function signIn(
  page: Page,
  t: Translate,
  email: string,
): Promise<ApiSchemas['Session']> {
  await pressButton(page, t('settings:account'));
  await requestCode(page, t, email);
  await expect(page.getByText(t('account:code.title'))).toBeVisible();
  const response = page.waitForResponse('**/auth/verify');
  await enterCode(page, t, await fetchSignInCode(email));
  await expect(page.getByText(t('account:signedInAs'))).toBeVisible();
  return (await response).json();
}

/** Launches install with cards, signs in as email, and ends on Home once the first sync is done. */
export async function openSignedIn(
  install: AppInstall,
  t: Translate,
  email: string,
  cards: SeedCard[] = [],
): Promise<void> {
  const { page } = install;
  await install.open({ cards });
  await signIn(page, t, email);
  const emptyMessage = page.getByText(t('backup:states.empty.message'));
  await expect(page.getByText(t('backup:states.complete.message')).or(emptyMessage)).toBeVisible();
  await pressButton(page, t('common:back'));
}
