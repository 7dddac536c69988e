import {outcome} from '../support/apiClient';
import {
  describeImage,
  fromCamera,
  noise,
  plain,
  uploadPhoto,
  UPRIGHT_AND_BARE,
} from '../support/images';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();
let salon, owner, clientId;
beforeEach(async () => {
  salon = await openSalon(server);
  ({owner} = salon);
  clientId = (await salon.addClient()).id;
});

const largeCopy = async ({id}, by = owner) =>
  Buffer.from((await by.call('photo.get', {clientId, id})).base64, 'base64');

test('a photo is kept upright, small and without its metadata', async () => {
  const bytes = await fromCamera();
  expect(bytes.includes('Titkos Telefon')).toBe(true);
  const photo = await uploadPhoto(owner, {clientId, bytes});
  expect(await describeImage(await largeCopy(photo))).toEqual(UPRIGHT_AND_BARE);
  expect(await describeImage(Buffer.from(photo.thumbnail, 'base64'))).toEqual({
    ...UPRIGHT_AND_BARE,
    size: [288, 288],
  });
});

test('even pure noise fits a document at full size', async () => {
  const bytes = await noise(1600, 1600).threshold(128).png().toBuffer();
  const large = await largeCopy(await uploadPhoto(owner, {clientId, bytes}));
  expect(large.length).toBeLessThan(1_000_000);
  expect((await describeImage(large)).size).toEqual([1600, 1600]);
});

test('only a whole JPEG, PNG or WebP within the limits is taken', async () => {
  const jpeg = await noise(200, 200).jpeg().toBuffer();
  const boastful = Buffer.from(jpeg);
  const frameSize = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  boastful.fill(0x70, frameSize, frameSize + 4);

  for (const [bytes, expected] of [
    [await plain(9, 9).webp().toBuffer(), 'ok'],
    [await plain(9, 9).toColourspace('cmyk').jpeg().toBuffer(), 'ok'],
    [await plain(9, 9).toColourspace('grey16').png().toBuffer(), 'ok'],
    [await plain(9, 9).ensureAlpha(0).png().toBuffer(), 'ok'],
    [await plain(9, 9).gif().toBuffer(), 'not_an_image'],
    [Buffer.from('<svg width="9" height="9"/>'), 'not_an_image'],
    [Buffer.from('Nagy Kata;06301234567'), 'not_an_image'],
    [Buffer.alloc(0), 'not_an_image'],
    [jpeg.subarray(0, jpeg.length / 2), 'not_an_image'],
    [boastful, 'photo_too_large'],
    [Buffer.alloc(11 * 1024 * 1024), 'photo_too_large'],
  ]) {
    expect(await outcome(uploadPhoto(owner, {clientId, bytes}))).toBe(expected);
  }
  expect(await salon.stored('photoFiles')).toHaveLength(4);

  const input = {clientId, id: 'p', base64: jpeg.toString('base64')};
  expect(await outcome(owner.call('photo.add', input))).toBe(
    'unknown_operation',
  );
  expect(await outcome(server.call('uploadPhoto', input))).toBe(
    'unauthenticated',
  );
});

test('a retry adds or deletes nothing more, and a caption is never overwritten unseen', async () => {
  const {id: bookingId} = await salon.book({clientId});
  const key = {clientId, id: 'p'};
  const photo = await uploadPhoto(owner, {...key, bookingId});
  expect(await uploadPhoto(owner, {...key, bookingId})).toEqual(photo);
  expect(await salon.stored('clients')).toMatchObject([{photoCount: 1}]);

  const seen = {caption: '', bookingId};
  const edit = fields =>
    outcome(owner.call('photo.update', {...key, ...seen, ...fields, seen}));
  expect(await edit({caption: 'Előtte'})).toBe('ok');
  expect(await edit({caption: 'Előtte'})).toBe('ok');
  expect(await edit({caption: 'Utána'})).toBe('photo_changed');

  await owner.call('photo.delete', key);
  await owner.call('photo.delete', key);
  expect(await salon.stored('clients')).toMatchObject([{photoCount: 0}]);
  expect(await salon.stored('photoFiles')).toEqual([]);

  await server.db
    .doc(`salons/${salon.id}/clients/${clientId}`)
    .update({photoCount: 200});
  expect(await outcome(uploadPhoto(owner, key))).toBe('too_many_photos');
});

test('a photo is only for those who may see its card', async () => {
  const anna = await salon.addMember();
  const {id} = await uploadPhoto(owner, {clientId});
  const seen = {caption: '', bookingId: null};
  for (const attempt of [
    () => largeCopy({id}, anna),
    () => uploadPhoto(anna, {clientId}),
    () => anna.call('photo.update', {clientId, id, ...seen, seen}),
    () => anna.call('photo.delete', {clientId, id}),
  ]) {
    expect(await outcome(attempt())).toBe('forbidden');
  }

  const viaOwnCard = {clientId: (await salon.addClient({}, anna)).id, id};
  expect(await outcome(anna.call('photo.get', viaOwnCard))).toBe(
    'photo_not_found',
  );
  expect(await outcome(uploadPhoto(anna, viaOwnCard))).toBe('invalid_id');
  await anna.call('photo.delete', viaOwnCard);

  const {id: bookingId} = await salon.book({clientId, staffId: anna.id});
  expect(await outcome(largeCopy({id}, anna))).toBe('ok');
  expect(
    await outcome(uploadPhoto(anna, {...viaOwnCard, id: 'q', bookingId})),
  ).toBe('booking_not_found');
});
