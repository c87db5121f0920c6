import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import logins from '../../dev/logins.json';
import { API_URL, STAND_INS_URL } from './addresses';
import { HttpClient } from './httpClient';

export type Plan = 'free' | 'pro' | 'platinum';

export interface TestUser {
  id: string;
  email: string;
  password: string;
  /** The API, signed in as this user. */
  api: HttpClient;
}

export const TEST_PASSWORD = logins.password;
export const standIns = new HttpClient(STAND_INS_URL);

export function createEmail(): string {
  return `trader-${randomUUID().slice(0, 8)}@example.com`;
}

/** Registers a user who has accepted the disclaimer and bought `plan` from the stand-in store. */
export async function createUser(plan: Plan = 'free'): Promise<TestUser> {
  const credentials = { email: createEmail(), password: TEST_PASSWORD };
  const { accessToken } = await new HttpClient(API_URL).post<{ accessToken: string }>(
    '/auth/register',
    credentials,
  );
  const api = new HttpClient(API_URL, accessToken);
  const { id } = await api.put<{ id: string }>('/me/disclaimer');
  if (plan !== 'free') {
    await standIns.post('/store/purchases', { userId: id, planId: plan });
    await api.post('/me/entitlements/refresh');
  }
  return { id, ...credentials, api };
}

type Credentials = Pick<TestUser, 'email' | 'password'>;

export async function fillCredentials(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function submitSignInForm(page: Page, credentials: Credentials): Promise<void> {
  await fillCredentials(page, credentials);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('tab', { name: /Screener/ })).toBeVisible();
}

/** Signs in through the form and stays on the Screener, or opens `path`. */
export async function signIn(page: Page, user: TestUser, path?: string): Promise<void> {
  await page.goto('/');
  await submitSignInForm(page, user);
  if (path) {
    await page.goto(path);
  }
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(name) }).click();
}
