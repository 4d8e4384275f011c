import { JPEG, PDF, spend, uploadPhoto } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';

const TEN_MB = 10 * 1024 * 1024;

async function shopWithPhoto(bytes = JPEG) {
  const shop = await openShop();
  const photoId = (await uploadPhoto(shop, bytes)).body.id;
  const { photoUrl } = await spend(shop, { photoId });
  return { shop, photoId, photoUrl };
}

test("staff of the expense's branch get its photo back whole", async () => {
  const { shop, photoUrl } = await shopWithPhoto();

  expect(await (await shop.hire('staff')).get(photoUrl)).toEqual(JPEG);
});

test('a file is served as what it is, whatever it was sent as', async () => {
  const { shop, photoUrl } = await shopWithPhoto(PDF);

  expect((await shop.request('get', photoUrl)).type).toBe('application/pdf');
});

test('a photo is refused to whoever may not see its expense', async () => {
  const { shop, photoUrl } = await shopWithPhoto();
  const elsewhere = await shop.hire('manager', { branchIds: [(await shop.addBranch()).id] });
  const rival = await openShop({ server: shop.server });

  await expect(shop.server.anonymous.get(photoUrl)).rejects.toMatchObject({ status: 401 });
  await expect(elsewhere.get(photoUrl)).rejects.toMatchObject({ status: 403 });
  await expect(rival.get(photoUrl)).rejects.toMatchObject({ status: 404 });
});

test("one expense's photo cannot be attached to another", async () => {
  const { shop, photoId } = await shopWithPhoto();

  await expect(spend(shop, { photoId })).rejects.toMatchObject({ code: 'photoUnavailable' });
});

test('staff cannot attach a photo that someone else sent', async () => {
  const shop = await openShop();
  const photoId = (await uploadPhoto(shop, JPEG)).body.id;

  await expect(spend(await shop.hire('staff'), { photoId })).rejects.toMatchObject({
    code: 'photoUnavailable',
  });
});

test('a photo can be sent again, but not replaced', async () => {
  const { shop, photoId } = await shopWithPhoto();

  expect((await uploadPhoto(shop, JPEG, photoId)).status).toBe(201);
  expect((await uploadPhoto(shop, PDF, photoId)).status).toBe(409);
});

test.each(['', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'PK a spreadsheet'])(
  'a file that reads "%s" is no photo',
  async (content) => {
    const { body } = await uploadPhoto(await openShop(), Buffer.from(content));

    expect(body.error.code).toBe('notAPhoto');
  },
);

test('a photo can be 10 MB and no more', async () => {
  const shop = await openShop();

  const largest = await uploadPhoto(shop, Buffer.alloc(TEN_MB, JPEG));
  const larger = await uploadPhoto(shop, Buffer.alloc(TEN_MB + 1, JPEG));

  expect(largest.status).toBe(201);
  expect(larger.body.error.code).toBe('photoTooLarge');
});
