// Every screen, dialog and state of the app, reached as a user would. A tour calls `look` at each.
import { generateProblem, topicName } from '../../src/app/problems';
import { DAY } from '../../src/utils/time';
import { alarmAt, onlyTopic, PRO, sessionWith, START } from './app';
import { submitAnswer, typeAnswer } from './keypad';
import { answerLevelCheck } from './onboarding';

const LONG_NAME = 'Linear algebra exam, hall B 12';

const HISTORY = Array.from({ length: 40 }, (_, day) => {
  const common = { topicId: 'polar', at: START - (40 - day) * DAY };
  const answer = { correct: day % 3 > 0, input: '1', secondsTaken: 60 };
  return [
    { ...common, ...answer, kind: 'attempt', id: `${day}`, level: 1 + (day % 7), seed: '', source: 'alarm' },
    { ...common, kind: 'snapshot', internalLevel: 2 + (day >> 1) / 4 - (day % 3) / 4 },
  ];
}).flat();

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const openRow = (page, start) => page.getByRole('button', { name: new RegExp(`^${start}`) }).click();

/** Stands in for a phone set to the 12-hour clock, whose times need more room. */
const set12Hours = (page) =>
  page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), hourCycle: 'h12' };
    };
  });

export const TOURS = {
  async onboarding({ app, page, look }) {
    await app.open(null);
    await look('topics-first', app.text('What have you studied?'));
    await app.press('Start level check');
    await look('level-check', app.button("I don't know"));
    await answerLevelCheck(page, { knows: 1 });
    await look('starting-levels', app.text('Starting levels'));
    await app.press('Continue');
    await look('permission', app.button('Allow alarms'));
    await app.press('Allow alarms');
    await look('no-alarms', app.text('No alarms yet'));
  },

  async alarms({ app, page, look }) {
    await set12Hours(page);
    await app.open({
      entitlement: PRO,
      alarms: [
        alarmAt(6, 45, { repeatType: 'weekdays', label: 'Analysis lecture' }),
        alarmAt(7, 30, { repeatType: 'custom', days: [1, 3, 4, 6], label: LONG_NAME, enabled: false }),
        alarmAt(9, 0, { repeatType: 'weekends' }),
      ],
    });
    await page.getByRole('heading', { name: 'Alarms' }).click();
    await look('alarm-list', app.text('06:45 AM'));
    await openRow(page, '06:45');
    await look('alarm-edit', app.text('Edit alarm'));
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      page.getByRole('button', { name: 'Choose file…' }).click(),
    ]);
    await chooser.setFiles({
      name: 'notes.mp3',
      mimeType: 'audio/mpeg',
      buffer: Buffer.from('Not a sound.'),
    });
    await look('sound-refused', app.text("This file can't be used"));
    await page.getByLabel('Label').fill(`${LONG_NAME}3`);
    await app.press('Save');
    await look('alarm-refused', page.getByText('Use at most 30').first());
    await app.press('Back');
    await look('discard-dialog', page.getByRole('dialog'));
  },

  async ringing({ app, page, look }) {
    await set12Hours(page);
    await app.wakeUp({ alarms: [alarmAt(6, 30, { label: LONG_NAME })], topics: onlyTopic('triple', 8) });
    await look('first-ring', app.button('Stop'));
    await page.keyboard.press('AudioVolumeDown');
    await look('silenced', app.button('Solve now'));
    await app.press('Solve now');
    await submitAnswer(page, '0.5');
    await look('exact-form', page.getByText('Use exact form'));
    await app.answerWrongly();
    await look('not-quite', app.text('Not quite'));
    await app.answerRightly();
    await look('good-morning', app.button('Done'));
  },

  async 'a long morning'({ app, page, look }) {
    await app.open({ session: sessionWith(generateProblem('determinant', 8, 'tour'), { ringCount: 4 }) });
    await typeAnswer(page, '12');
    await look('ringing', app.button('Lower level'));
    await app.press('Give up for today');
    await look('give-up-dialog', page.getByRole('dialog'));
    await app.press('Keep solving');
    await app.sleepUntil(START + DAY);
    await page.reload();
    await look('missed-notice', page.getByText('Missed alarm'));
  },

  async 'the free plan'({ app, page, look }) {
    await app.open();
    await openTab(page, 'Practice');
    await look('practice-locked', page.getByText('Level Guide'));
    await openTab(page, 'Stats');
    await look('stats-locked', app.button('See Pro'));
    await openTab(page, 'Settings');
    await look('settings', app.button('Restore purchases'));
    await openRow(page, 'Topics');
    await look('topics', page.getByRole('checkbox').first());
    await app.press('Back');
    await app.press('Fixed level, Pro');
    await app.press('Restore');
    await look('paywall', app.text('There is no subscription to restore.'));
    await app.press('Buy Monthly');
    await look('settings-pro', app.button('Increase Fixed level'));
    await openRow(page, 'Pro is active');
    await look('paywall-pro', app.button('Buy Monthly'));
    await app.press('Back');
    await openTab(page, 'Stats');
    await look('no-stats', app.text('Solve a problem to see stats'));
    await page.goto('/level-check');
    await look('level-check-link', app.button('Start level check'));
  },

  async pro({ app, page, look }) {
    const texts = { 'recent-history': HISTORY.map((entry) => JSON.stringify(entry)).join('\n') };
    await app.open({ entitlement: PRO }, { texts });
    await openTab(page, 'Stats');
    await look('stats', app.text('Level over time'));
    await openTab(page, 'Practice');
    await openRow(page, 'Level Guide');
    await look('level-guide', app.text('Level 1'));
    await app.press('Back');
    await openRow(page, 'Practice');
    await look('practice-set-up', app.button('Start'));
    await page.getByRole('radio', { name: topicName('byParts') }).click();
    await app.press('Start');
    await look('practice', app.button('Submit'));
    await submitAnswer(page, '0');
    await look('answer-revealed', app.button('Next'));
    await app.press('Back');
    await app.press('Back');
    await openRow(page, 'Training');
    for (let count = 5; count > 2; count--) await app.press('Decrease Count');
    await page.getByLabel('Template name').fill(LONG_NAME);
    await app.press('Save as template');
    await look('training-set-up', app.text(LONG_NAME));
    await app.press('Start');
    for (let count = 0; count < 2; count++) await submitAnswer(page, '0').then(() => app.press('Next'));
    await look('score', app.button('Done'));
  },

  async trouble({ app, page, look }) {
    await app.open({}, { texts: { format: '2' } });
    await look('storage-problem', app.button('Try again'));
    const second = await page.context().newPage();
    await second.goto('/');
    await look('second-tab', second.getByText('Open in another tab'));
  },
};
