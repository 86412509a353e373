import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

/** Playwright's `test`, failing on any uncaught error and on any request that leaves the app. */
export const test = base.extend({
  context: async ({ context, baseURL }, provide) => {
    const errors = [];
    const outsideRequests = [];
    context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        outsideRequests.push(route.request().url());
        return route.abort();
      },
    );

    await provide(context);

    expect(errors, 'uncaught errors in the page').toEqual([]);
    expect(outsideRequests, 'requests that left the app').toEqual([]);
  },
});

/** Runs axe on what is on screen. Call it once a sheet or screen has finished moving in. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
  expect(found, 'accessibility violations').toEqual([]);
}

export { expect };
