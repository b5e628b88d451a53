import waitForExpect from 'wait-for-expect';

import { PICTURE_URIS } from '../../dev/fakes/cameraPictures';
import { createTestContext, restartApp } from '../../test/createTestContext';
import { createTestVisit } from '../../test/factories/records';
import { getUnreadCards, retryCardReading, setPhotoKind } from '../database/businessCards';
import { confirmContact, deleteContact, getVisitContacts } from '../database/contacts';

async function setUpVisit() {
  const context = await createTestContext();
  const { id: visitId } = await createTestVisit(context.database);

  function savePhoto(kind = 'card') {
    return context.services.mediaStore.savePhoto({ visitId, sourceUri: PICTURE_URIS.card, kind });
  }

  async function waitForContacts(expectedContacts, database = context.database) {
    await waitForExpect(async () =>
      expect(await getVisitContacts(database, visitId)).toMatchObject(expectedContacts),
    );
    return getVisitContacts(database, visitId);
  }

  return { ...context, visitId, savePhoto, waitForContacts };
}

async function setUpSuggestion() {
  const context = await setUpVisit();
  const photo = await context.savePhoto();
  const [contact] = await context.waitForContacts([{ photoId: photo.id }]);
  return { ...context, photo, contact };
}

test('saves an unconfirmed contact for a card photo', async () => {
  const { contact } = await setUpSuggestion();

  expect(contact).toMatchObject({
    name: 'Lin Wei',
    emails: ['lin.wei@sales.example'],
    isConfirmed: false,
  });
});

test('reads a photo that is retagged as a card', async () => {
  const { database, platform, savePhoto, waitForContacts } = await setUpVisit();
  await savePhoto('booth');
  const photo = await savePhoto('other');

  await setPhotoKind(database, photo.id, 'card');

  await waitForContacts([{ photoId: photo.id }]);
  expect(platform.textRecognizer.calls).toMatchObject([{ imagePath: photo.path }]);
});

test('keeps the photo when recognition fails, and reads it on a retry', async () => {
  const { database, platform, savePhoto, waitForContacts } = await setUpVisit();
  platform.textRecognizer.rejectNextCall();
  const photo = await savePhoto();
  await waitForContacts([{ name: '' }]);

  await retryCardReading(database, photo.id);

  await waitForContacts([{ name: 'Lin Wei' }]);
  expect(await platform.fileSystem.fileExists(photo.path)).toBe(true);
});

test('resumes an interrupted recognition after a restart', async () => {
  const context = await setUpVisit();
  context.platform.textRecognizer.pauseCalls();
  await context.savePhoto();

  const { database } = await restartApp(context);

  await context.waitForContacts([{ name: 'Lin Wei' }], database);
  expect(await getUnreadCards(database)).toEqual([]);
});

test('discards the result for a photo that is deleted during recognition', async () => {
  const { services, platform, savePhoto, waitForContacts } = await setUpVisit();
  const resumeCalls = platform.textRecognizer.pauseCalls();
  const deletedPhoto = await savePhoto();
  const keptPhoto = await savePhoto();
  await waitForExpect(() => expect(platform.textRecognizer.calls).toHaveLength(1));

  await services.mediaStore.deletePhoto(deletedPhoto.id);
  resumeCalls();

  await waitForContacts([{ photoId: keptPhoto.id }]);
});

test('does not read a card again after its suggestion is deleted', async () => {
  const { database, contact } = await setUpSuggestion();

  await deleteContact(database, contact.id);

  expect(await getUnreadCards(database)).toEqual([]);
});

test('deletes the suggestion when its photo stops being a card', async () => {
  const { database, photo, visitId } = await setUpSuggestion();

  await setPhotoKind(database, photo.id, 'product');

  expect(await getVisitContacts(database, visitId)).toEqual([]);
});

test('keeps a confirmed contact unchanged when its photo is retagged twice', async () => {
  const { database, photo, contact, visitId } = await setUpSuggestion();
  await confirmContact(database, contact.id, { name: 'Wei' });

  await setPhotoKind(database, photo.id, 'product');
  await setPhotoKind(database, photo.id, 'card');

  expect(await getUnreadCards(database)).toEqual([]);
  expect(await getVisitContacts(database, visitId)).toMatchObject([{ name: 'Wei' }]);
});

test('keeps a confirmed contact when its photo is deleted', async () => {
  const { services, database, photo, contact, visitId } = await setUpSuggestion();
  await confirmContact(database, contact.id);

  await services.mediaStore.deletePhoto(photo.id);

  expect(await getVisitContacts(database, visitId)).toMatchObject([{ photoId: null }]);
});

test('deletes the contacts of a deleted visit', async () => {
  const { services, database, visitId } = await setUpSuggestion();

  await services.mediaStore.deleteVisit(visitId);

  expect(await getVisitContacts(database, visitId)).toEqual([]);
});

describe('a second photo of the same card', () => {
  async function readSecondPhoto({ database, savePhoto }) {
    const photo = await savePhoto();
    await waitForExpect(async () => expect(await getUnreadCards(database)).toEqual([]));
    return photo;
  }

  test('merges into the existing suggestion', async () => {
    const context = await setUpSuggestion();

    await readSecondPhoto(context);

    expect(await getVisitContacts(context.database, context.visitId)).toHaveLength(1);
  });

  test('is read again when the first photo is deleted', async () => {
    const context = await setUpSuggestion();
    const secondPhoto = await readSecondPhoto(context);

    await context.services.mediaStore.deletePhoto(context.photo.id);

    const [contact] = await context.waitForContacts([{ photoId: secondPhoto.id }]);
    expect(contact.name).toBe('Lin Wei');
  });

  test('merges into a confirmed contact only after its own confirmation', async () => {
    const { database, visitId, contact, savePhoto, waitForContacts } = await setUpSuggestion();
    await confirmContact(database, contact.id, { note: 'Speaks Korean' });
    await savePhoto();
    const contacts = await waitForContacts([{}, {}]);

    await confirmContact(database, contacts.find(({ isConfirmed }) => !isConfirmed).id);

    expect(await getVisitContacts(database, visitId)).toMatchObject([{ note: 'Speaks Korean' }]);
  });
});
