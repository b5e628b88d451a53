import { screen, waitFor } from '@testing-library/react-native';

import { exportArchive } from '../../../test/backup/backupContext';
import { createTestContext } from '../../../test/createTestContext';
import { enqueuePackFile } from '../../../test/factories/packs';
import { createTestVisit } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getShows } from '../../database/shows';

const REMINDER_TITLE = '1 visit isn’t backed up';

async function createContextAfterShowDay() {
  const context = await createTestContext();
  const { showId, startedAt } = await createTestVisit(context.database, { status: 'finished' });
  context.platform.clock.setTimestamp(startedAt + 24 * 60 * 60 * 1000);
  return { context, showId };
}

async function openRestore(context, bytes) {
  enqueuePackFile(context.platform, 'backup.zip', bytes);
  await renderApp(context, { name: 'Settings' });
  await pressButton(/^Restore from backup/);
}

test('the reminder offers a backup without audio and ends when it is saved', async () => {
  const { context, showId } = await createContextAfterShowDay();
  await renderApp(context, { name: 'ShowHome', params: { showId } });
  await screen.findByText(REMINDER_TITLE);

  await pressButton('Back up now');
  expect(await screen.findByRole('radio', { name: /^Without audio/ })).toBeChecked();
  await pressButton('Create backup');
  await waitFor(() => expect(context.platform.shareSheet.sharedFiles).toHaveLength(1));
  await pressButton('Yes, it’s saved');

  await screen.findByText(/^Last backup/);
  expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
});

test('a backup without free space is refused and shares nothing', async () => {
  const { context } = await createContextAfterShowDay();
  context.platform.fileSystem.freeByteCount = 0;
  await renderApp(context, { name: 'Backup', params: {} });

  await pressButton('Create backup');

  expect(await screen.findByText('Not enough free space')).toBeOnTheScreen();
  expect(context.platform.shareSheet.sharedFiles).toEqual([]);
});

test('a cancelled backup returns to the form and shares nothing', async () => {
  const { context } = await createContextAfterShowDay();
  let resolveFreeByteCount;
  const pendingFreeByteCount = new Promise((resolve) => (resolveFreeByteCount = resolve));
  jest.spyOn(context.platform.fileSystem, 'getFreeByteCount').mockReturnValue(pendingFreeByteCount);
  await renderApp(context, { name: 'Backup', params: {} });
  await pressButton('Create backup');

  await pressButton('Cancel');
  resolveFreeByteCount(context.platform.fileSystem.freeByteCount);

  expect(await screen.findByText('Create backup')).toBeOnTheScreen();
  expect(context.platform.shareSheet.sharedFiles).toEqual([]);
});

test('a backup sent with Open in is restored only after confirmation', async () => {
  const bytes = await exportArchive((await createContextAfterShowDay()).context);
  const context = await createTestContext();
  const { incomingFiles, fileSystem } = context.platform;
  incomingFiles.sendFile(fileSystem.createExternalFile('backup.zip', bytes));
  await renderApp(context);
  await screen.findByText('What will be added');
  expect(await getShows(context.database)).toEqual([]);

  await pressButton('Restore');
  await pressButton('Open show');

  expect(await screen.findByText(/^Last backup/)).toBeOnTheScreen();
});

test('a backup whose records are all stored has nothing to add', async () => {
  const { context } = await createContextAfterShowDay();

  await openRestore(context, await exportArchive(context));

  expect(await screen.findByText('Nothing new to add')).toBeOnTheScreen();
});

test('a truncated backup is refused and another file can be chosen', async () => {
  const bytes = await exportArchive((await createContextAfterShowDay()).context);
  const context = await createTestContext();
  await openRestore(context, bytes.slice(0, -40));
  await screen.findByText('This backup is incomplete');

  enqueuePackFile(context.platform, 'complete.zip', bytes);
  await pressButton('Choose another file');

  expect(await screen.findByText('What will be added')).toBeOnTheScreen();
});
