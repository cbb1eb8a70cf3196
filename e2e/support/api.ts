import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';

/** Returns an address that no other test uses. The database is kept between runs. */
export function createEmailAddress(): string {
  return `fan-${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits until the dev server has sent a sign-in code to email, and returns the latest one. */
export async function fetchSignInCode(email: string): Promise<string> {
  const url = `${API_URL}/dev/code?${new URLSearchParams({ email })}`;
  await expect.poll(async () => (await fetch(url)).status).toBe(200);
  const { code } = await (await fetch(url)).json();
  return code;
}

/** Uses count of the translations that the guest installId has today. */
export async function consumeTranslations(installId: string, count: number): Promise<void> {
  // The Swedish date format is YYYY-MM-DD.
  const localDate = new Date().toLocaleDateString('sv');
  for (let index = 0; index < count; index += 1) {
    const response = await fetch(`${API_URL}/translate`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Install-Id': installId },
      body: JSON.stringify({ sourceLang: 'en', sourceText: 'Thank you', localDate, mode: 'ai' }),
    });
    expect(response.status, await response.text()).toBe(200);
  }
}
