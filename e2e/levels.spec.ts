import { topicName } from '../src/app/problems';
import { alarmAt, expect, onlyTopic, test } from './support/app';
import { answerLevelCheck, completeOnboarding } from './support/onboarding';

test('acceptance 1: onboarding with only determinants ends on an empty Alarm List', async ({ app, page }) => {
  await app.open(null);
  await completeOnboarding(page, { topics: ['determinant'], knows: 2 });
  await expect(app.text('No alarms yet')).toBeVisible();
  const topics = await app.storedList('topics');
  expect(topics.filter(({ excluded }) => excluded)).toHaveLength(7);
  expect(topics).toContainEqual({ id: 'determinant', excluded: false, internalLevel: 2 });
});

test('onboarding takes a double tap once, and resumes each step after a reload', async ({ app, page }) => {
  await app.open(null);
  await app.press('Start level check');
  await app.button("I don't know").dblclick();
  await app.press('Back');
  await app.press('Resume level check');
  await page.reload();
  await answerLevelCheck(page, { from: 2 });
  await page.reload();
  await app.press('Continue');
  await expect(app.button('Allow alarms')).toBeVisible();
  await page.reload();
  await app.press('Allow alarms');
  await expect(app.text('No alarms yet')).toBeVisible();
  expect(await app.history('attempt')).toHaveLength(8);
});

test('a link gives the free retake, and no more', async ({ app, page }) => {
  await app.open({}, { path: '/level-check' });
  await app.press('Start level check');
  await answerLevelCheck(page);
  await app.press('Continue');
  await expect(app.text('No alarms yet')).toBeVisible();
  await page.goto('/level-check');
  await expect(app.button('See Pro')).toBeVisible();
});

test('the last topic stays, and a failed save is shown', async ({ app, page }) => {
  await app.open({ topics: onlyTopic('polar') }, { path: '/topics' });
  const box = (id) => page.getByRole('checkbox', { name: topicName(id), exact: true });
  await box('polar').click();
  await expect(app.text('Keep at least one topic')).toBeVisible();
  await app.fillDisk();
  await box('triple').click();
  await expect(page.getByRole('alert')).toContainText(/save/i);
  await expect(box('triple')).not.toBeChecked();
});

test('over a run of mornings the asked level rises and falls', async ({ app, page }) => {
  await app.wakeUp({
    alarms: [alarmAt(6, 30, { repeatType: 'weekdays' })],
    topics: onlyTopic('determinant', 1.75),
  });
  const mornings = [
    { asked: 1, misses: 0, says: 'Up from 1.75 to 2.', next: '07' },
    { asked: 2, misses: 1, says: 'Down from 2 to 1.75.', next: '08' },
    { asked: 1, misses: 0, says: 'Up from 1.75 to 2.' },
  ];
  for (const { asked, misses, says, next } of mornings) {
    await app.press('Stop');
    expect((await app.session()).problem.level).toBe(asked);
    if (misses) await app.answerWrongly();
    await app.answerRightly();
    await expect(page.getByText(says)).toBeVisible();
    await app.press('Done');
    if (next) await app.sleepUntil(`2027-01-${next}T06:30:01+01:00`);
  }
  expect((await app.history('snapshot')).map(({ internalLevel }) => internalLevel)).toEqual([
    2, 1.5, 1.75, 2,
  ]);
});
