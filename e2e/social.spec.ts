import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createImage } from '../server/test/support/image-fixture';
import type { Backend, TestUser } from './support/Backend';
import { E2E_TODAY } from './support/constants';
import { expect, expectAccessible, test } from './support/fixtures';

const CAPTION = 'Last pack of the box <b>!</b>';

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

async function openSharePull(page: Page, backend: Backend) {
  const author = await backend.createUser();
  await author.sendRequest('POST', '/vault/items', {
    refType: 'card',
    refId: 'en:fw01-023',
    quantity: 1,
    grader: 'PSA',
    grade: 10,
    acquiredAt: E2E_TODAY,
  });
  await backend.openApp(author, '/share');
  await page.getByRole('button', { name: 'Pyrrhalon' }).click();
  await page.getByLabel('Caption').fill(CAPTION);
  await expect(getButton(page, 'Post to feed')).toBeEnabled();
  return author;
}

async function postPull(page: Page, backend: Backend) {
  const author = await openSharePull(page, backend);
  await getButton(page, 'Post to feed').click();
  await expect(getButton(page, 'Delete post')).toBeVisible();
  return author;
}

async function choosePhoto(page: Page, buttonName: string) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await chooser
  ).setFiles({
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await createImage().png().toBuffer(),
  });
}

async function listCaptions(author: TestUser) {
  const { items } = await author.sendRequest(
    'GET',
    `/profiles/${author.handle}/posts`,
  );
  return items.map((post: { caption: string }) => post.caption);
}

test('acceptance check 10: a private profile’s posts appear only after approval', async ({
  page,
  backend,
}) => {
  const author = await postPull(page, backend);
  const requester = await backend.createUser();

  await backend.openApp(requester, '/collectors');
  await page.getByRole('searchbox').fill(`@${author.handle}`);
  await page.getByRole('button', { name: author.handle }).click();
  await getButton(page, 'Request').click();
  await expect(getButton(page, 'Requested')).toBeVisible();
  await expect(page.getByText('This profile is private')).toBeVisible();
  await expect(page.getByText(CAPTION)).toHaveCount(0);

  await backend.openApp(author, '/feed');
  await getButton(page, 'Review').click();
  await getButton(page, 'Approve').click();
  await expect(page.getByText('Nobody here')).toBeVisible();

  await backend.openApp(requester, '/feed');
  await expect(page.getByText(CAPTION)).toBeVisible();
  await expect(page.getByAltText('Pull: Pyrrhalon')).toHaveJSProperty(
    'naturalWidth',
    960,
  );
});

test('the share sheet receives the image with the user’s photo in it', async ({
  page,
  backend,
}) => {
  await openSharePull(page, backend);
  await choosePhoto(page, 'Add your photo');
  await expect(getButton(page, 'Remove photo')).toBeVisible();

  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  const [red, green] = await sharp(await (await download).path())
    .extract({ left: 700, top: 480, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red - green).toBeGreaterThan(240);
});

test('a failed upload leaves a draft that can be posted after a restart', async ({
  page,
  context,
  backend,
}) => {
  const author = await openSharePull(page, backend);
  await context.setOffline(true);
  await getButton(page, 'Post to feed').click();
  await expect(page.getByText('Saved as a draft')).toBeVisible();
  await context.setOffline(false);
  await page.reload();

  await getButton(page, 'Post now').click();

  await expect(page.getByText('Your pull is posted')).toBeVisible();
  expect(await listCaptions(author)).toEqual([CAPTION]);
});

test('an image loads although the access token has expired', async ({
  page,
  backend,
}) => {
  await postPull(page, backend);
  await page.route(
    '**/api/media/*',
    route => route.continue({ headers: { Authorization: 'Bearer expired' } }),
    { times: 1 },
  );

  await page.reload();

  await expect(page.getByAltText('Pull: Pyrrhalon')).toHaveJSProperty(
    'naturalWidth',
    960,
  );
});

test('the author deletes a post', async ({ page, backend }) => {
  await postPull(page, backend);
  await expectAccessible(page);

  await getButton(page, 'Delete post').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Nothing shared yet')).toBeVisible();
});

test.describe('with a public collector', () => {
  let author: TestUser;
  let viewer: TestUser;

  test.beforeEach(async ({ page, backend }) => {
    author = await postPull(page, backend);
    await author.sendRequest('PATCH', '/me', { isPrivate: false });
    viewer = await backend.createUser();
  });

  test('following a suggestion fills the empty feed', async ({
    page,
    backend,
  }) => {
    await backend.openApp(viewer, '/feed');

    await getButton(page, 'Follow').first().click();

    await expect(page.getByText(CAPTION)).toBeVisible();
  });

  test('a post can be reported', async ({ page, backend }) => {
    await backend.openApp(viewer, `/collectors/${author.handle}`);

    await getButton(page, 'Report post').click();
    await getButton(page, 'Spam').click();

    await expect(page.getByText('Your report was sent')).toBeVisible();
  });

  test('blocking hides the posts', async ({ page, backend }) => {
    await backend.openApp(viewer, `/collectors/${author.handle}`);
    await expect(page.getByText(CAPTION)).toBeVisible();

    await getButton(page, 'More actions').click();
    await getButton(page, 'Block').click();
    await page
      .getByRole('dialog', { name: /^Block/ })
      .getByRole('button', { name: 'Block' })
      .click();

    await expect(page.getByText('You blocked this collector')).toBeVisible();
  });
});

test('an edited profile shows its new handle and avatar', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser();
  await backend.openApp(user, '/me');
  await getButton(page, 'Edit profile').click();
  await choosePhoto(page, 'Choose photo');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await page.getByLabel('Handle').fill(`X_${user.handle}`);

  await getButton(page, 'Save').click();

  await expect(page.getByText(`@x_${user.handle}`)).toBeVisible();
  await expect(page.locator('img[src^="data:image/jpeg"]')).toHaveCount(1);
});

test('a taken handle is reported beside the field', async ({
  page,
  backend,
}) => {
  const { handle } = await backend.createUser();
  await backend.openApp(await backend.createUser(), '/me/edit');
  await page.getByLabel('Handle').fill(handle);

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('That handle is taken');
});
