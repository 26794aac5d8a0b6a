import { test as base, expect } from '@playwright/test';
import { handler, listen } from '../../server/server';
import { TEST_FOLDERS } from '../../test/test-folders';

export { expect };

/**
 * Each test has the real server to itself, and fails on any uncaught error or any request to another origin.
 * `server.intercept` may answer a request in its place, by returning true.
 */
export const test = base.extend({
  server: async ({ browserName: _needsNoFixture }, provide) => {
    const serve = handler(TEST_FOLDERS);
    const server = { requests: [], intercept: (_request, _response) => false, isCut: false, serve };
    const listening = await listen((request, response) => {
      server.requests.push(request.url);
      if (server.isCut) request.socket.destroy();
      else if (!server.intercept(request, response)) serve(request, response);
    });
    await provide(Object.assign(server, listening));
    await listening.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  context: async ({ context, server }, provide) => {
    const problems = [];
    context.on('weberror', (error) => problems.push(error.error().stack));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== server.url && !request.url().startsWith('data:'))
        problems.push(request.url());
    });
    await provide(context);
    expect(problems).toEqual([]);
  },
  /** Visits once, and then cuts the network. The test must `use({ serviceWorkers: 'allow' })`. */
  goOffline: ({ page, context, server }, provide) =>
    provide(async () => {
      await page.goto('/settings');
      await expect(page.getByTestId('offline-ready')).toBeVisible({ timeout: 90_000 });
      server.isCut = true;
      await context.setOffline(true);
    }),
});

export const button = (scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
