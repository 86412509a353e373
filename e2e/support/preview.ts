import type { Page } from '@playwright/test';

import { catalogue } from '@/data/seed';

import { expect } from './test';

/** The exercises that a week of the preview lists, each with its number of sets. */
export async function previewedWeek(page: Page, index: number) {
  const tab = page.getByRole('tab', { name: `Week ${index}` });
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
  const labels = await page
    .getByRole('button', { name: /, \d+ sets? of / })
    .evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label') ?? ''));
  expect(labels.length).toBeGreaterThan(3);
  return labels.map((label) => {
    const [, name, sets] = /^(.*), (\d+) sets? of /.exec(label);
    return { exercise: catalogue.exercises.find((item) => item.name === name), sets: Number(sets) };
  });
}

export async function previewedExercises(page: Page) {
  const weeks = [];
  for (const index of [1, 2, 3, 4]) weeks.push(await previewedWeek(page, index));
  return weeks.flat().map(({ exercise }) => exercise);
}
