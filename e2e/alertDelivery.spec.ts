import {
  createRuleOwner,
  listNotifications,
  loadPrice,
  restartAndCollect,
  setPushState,
} from './support/alerts';
import type { Backend } from './support/Backend';
import { expect, test } from './support/fixtures';
import { createOwner, getButton } from './support/vault';

test.use({ hasOwnServer: true });

async function runReleaseJob(backend: Backend, time: string) {
  await backend.setTime(time);
  await backend.enqueueJob('release_held_alerts');
}

test('a free user at the vault limit subscribes, sets an alert and opens the card from it', async ({
  page,
  backend,
}) => {
  const { user, card } = await createOwner(backend, { quantity: 300 });
  await backend.openApp(user, `/card/${card.refId}`);
  await getButton(page, 'Add to vault').click();
  await page.getByLabel('Purchase price (each)').fill('7');
  await getButton(page, 'Add to vault').click();

  await expect(page.getByText('Your vault needs more room')).toBeVisible();
  await getButton(page, 'Subscribe to Pro').click();
  await getButton(page, 'Add to vault').click();
  await getButton(page, 'Set alert').click();
  await getButton(page, 'Save alert').click();
  await expect(getButton(page, 'Edit alert')).toBeVisible();

  await loadPrice(backend, card, '2026-08-23T12:00Z', 11.2);
  await page.goto('/');
  await page
    .getByRole('button', { name: 'Quillback (NM) is up 12.0%' })
    .click();

  await expect(page.getByRole('heading', { name: card.name })).toBeVisible();
  await expect(getButton(page, 'Edit alert')).toBeVisible();
});

test('acceptance check 7: a second move is pushed only after the cooldown, from the new base', async ({
  page,
  backend,
}) => {
  const { user, card } = await createRuleOwner(backend);
  await setPushState(page, 'permission', 'granted');
  await loadPrice(backend, card, '2026-08-23T12:00Z', 112);
  await backend.openApp(user);
  await expect.poll(() => listNotifications(page)).toHaveLength(1);

  await loadPrice(backend, card, '2026-08-24T11:00Z', 125.44);
  await restartAndCollect(page);
  expect(await listNotifications(page)).toHaveLength(1);

  await runReleaseJob(backend, '2026-08-24T12:01Z');
  await page.reload();
  await expect
    .poll(() => listNotifications(page))
    .toMatchObject([
      { body: expect.stringContaining('€100.00 → €112.00') },
      { body: expect.stringContaining('€112.00 → €125.44') },
    ]);
});

for (const { name, baseTime, loadTime, lastQuietTime, endTime } of [
  {
    name: 'an ordinary night',
    baseTime: '2026-08-23T12:00Z',
    loadTime: '2026-08-24T23:00+02:00',
    lastQuietTime: '2026-08-25T06:58+02:00',
    endTime: '2026-08-25T07:00+02:00',
  },
  {
    name: 'a night with a clock change',
    baseTime: '2026-10-23T12:00Z',
    loadTime: '2026-10-24T23:00+02:00',
    lastQuietTime: '2026-10-25T06:58+01:00',
    endTime: '2026-10-25T07:00+01:00',
  },
]) {
  test(`acceptance check 8: an alert at 23:00 is delivered at 07:00 after ${name}`, async ({
    page,
    backend,
  }) => {
    await backend.setTime(baseTime);
    const { user, card } = await createRuleOwner(
      backend,
      baseTime.slice(0, 10),
    );
    await setPushState(page, 'permission', 'granted');
    await backend.openApp(user, '/alerts');
    await page.getByRole('switch', { name: 'Quiet hours' }).click();
    await expect
      .poll(() => user.sendRequest('GET', '/me'))
      .toMatchObject({ quietStart: '22:00', quietEnd: '07:00' });

    await loadPrice(backend, card, loadTime, 112);
    await restartAndCollect(page);
    await runReleaseJob(backend, lastQuietTime);
    await restartAndCollect(page);
    expect(await listNotifications(page)).toEqual([]);
    expect(await backend.listMail(user.email)).toEqual([]);

    await runReleaseJob(backend, endTime);
    // The open app collects the alert by polling.
    await expect
      .poll(() => listNotifications(page), { timeout: 20_000 })
      .toHaveLength(1);
    await expect
      .poll(() => backend.listMail(user.email))
      .toMatchObject([{ subject: 'Emberfox (NM) +12.0%' }]);
  });
}

test('a tap on a notification opens the card from a cold start', async ({
  page,
  backend,
}) => {
  const { user, card } = await createRuleOwner(backend);
  await setPushState(page, 'permission', 'granted');
  await loadPrice(backend, card, '2026-08-23T12:00Z', 80);
  await backend.openApp(user);
  await expect.poll(() => listNotifications(page)).toHaveLength(1);
  const [{ path }] = await listNotifications(page);

  await setPushState(page, 'launchPath', path);
  await page.goto('/');

  await expect(page.getByRole('heading', { name: card.name })).toBeVisible();
});

test('an alert is listed when notifications are denied', async ({
  page,
  backend,
}) => {
  const { user, card } = await createRuleOwner(backend);
  await setPushState(page, 'permission', 'denied');
  await loadPrice(backend, card, '2026-08-23T12:00Z', 80);
  await expect.poll(() => backend.listMail(user.email)).toHaveLength(1);
  await backend.openApp(user, '/alerts');

  await page.getByRole('radio', { name: 'Triggered' }).click();

  await expect(page.getByText('€100.00 → €80.00')).toBeVisible();
});

test('a rule is read-only after Pro lapses, until it is renewed', async ({
  page,
  backend,
}) => {
  // The plan of a Pro test user ends on 31 December 2099.
  await backend.setTime('2099-12-30T12:00Z');
  const { user } = await createRuleOwner(backend);
  await backend.setTime('2100-01-01T12:00Z');
  await backend.openApp(user, '/alerts');

  await page
    .getByRole('button', { name: 'Paused · Rises or falls 10%' })
    .click();
  await expect(getButton(page, 'Delete alert')).toBeVisible();
  await expect(getButton(page, 'Save alert')).toBeHidden();

  await getButton(page, 'Renew').click();
  await getButton(page, 'Subscribe to Pro').click();
  await expect(getButton(page, 'Save alert')).toBeVisible();
});
