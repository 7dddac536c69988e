import {
  describeImage,
  fromCamera,
  noise,
  uploadPhoto,
  UPRIGHT_AND_BARE,
} from '../support/images';
import {expectAccessible} from './support/app';
import {expect, test} from './support/fixtures';
import {onNextCall} from './support/network';

const TEN_MB = 10 * 1024 * 1024;

test('photos are added, retried, viewed, captioned and deleted', async ({
  app,
  page,
  salon,
}) => {
  const booking = await salon.setStatus(await salon.book(), 'done');
  const {clientId} = booking;
  const gallery = page.getByRole('group', {name: 'Fotók'});
  const thumbnails = gallery.getByRole('button', {name: 'Fotó:'});

  async function add(source, buffer) {
    await gallery
      .getByRole('button', {name: /Fotó hozzáadása|Új fotó/})
      .click();
    const choosing = page.waitForEvent('filechooser');
    await app.tap(source);
    await (
      await choosing
    ).setFiles({name: 'kep.jpg', mimeType: 'image/jpeg', buffer});
  }

  async function largeInView() {
    const large = page.getByTestId('large-photo');
    await expect(large).toBeInViewport({ratio: 0.99});
    expect((await large.boundingBox()).height).toBeGreaterThan(600);
    const address = await large.locator('img').getAttribute('src');
    return describeImage(Buffer.from(address.split(',')[1], 'base64'));
  }

  await app.signIn(salon.owner);
  await app.open(`vendeg?clientId=${clientId}`);
  await add('Választás a galériából', Buffer.from('nem kép'));
  await expect(app.text('Ezt a képet nem sikerült megnyitni')).toBeVisible();
  await app.tap('Bezárás');

  const huge = await noise(3000, 2000)
    .jpeg({quality: 100, chromaSubsampling: '4:4:4'})
    .toBuffer();
  expect(huge.length).toBeGreaterThan(TEN_MB);
  await add('Választás a galériából', huge);
  await expect(thumbnails).toHaveCount(1);

  const stalled = new Promise(resolve =>
    onNextCall(page, 'uploadPhoto', resolve),
  );
  await add('Fotó készítése', await fromCamera());
  await expect(
    page.getByRole('progressbar', {name: 'Fotó feltöltése'}),
  ).toBeVisible();
  await (await stalled).abort();
  await expect(app.text('A mentéshez csatlakozz')).toBeVisible();
  await app.tap('Újrapróbálás');
  await expect(
    page
      .getByTestId(`treatment-${booking.id}`)
      .getByRole('button', {name: 'Fotó:'}),
  ).toHaveCount(2);

  await uploadPhoto(salon.owner, {clientId});
  await expect(thumbnails).toHaveCount(3);
  await thumbnails.last().click();
  await expect.poll(largeInView).toMatchObject({size: [1600, 1067]});
  await app.tap('Előző fotó');
  await expect(app.text('2 / 3')).toBeVisible();
  await expect.poll(largeInView).toEqual(UPRIGHT_AND_BARE);
  await expectAccessible(page);

  await app.tap('Felirat és kezelés');
  await app.field('Felirat').fill('Festés után');
  await app.tap('Mentés');
  await expect(app.text('Festés után')).toBeVisible();
  await app.tap('Következő fotó');
  await expect(app.text('3 / 3')).toBeVisible();
  await app.tap('Fotó törlése');
  await app.tap('Törlés');
  await expect(thumbnails).toHaveCount(2);
  await expect(thumbnails.last()).toHaveAccessibleName('Fotó: Festés után');
  expect(await salon.stored('photoFiles')).toHaveLength(2);
});
