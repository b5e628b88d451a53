import { Socket } from 'node:net';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SUPPLIER_ANSWERS } from '../../dev/fakes/supplierAnswers';
import { getActiveVisit } from '../../src/database/visits';
import { buildPackJson, enqueuePackFile } from '../factories/packs';
import { pressButton } from '../pressButton';
import { renderApp } from '../renderApp';
import { recordClip } from '../renderVisitScreen';
import { speakTurn } from '../speakTurn';

const NETWORK_GLOBAL_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Makes each JavaScript network API throw, and returns the names of those that were called. */
function interceptNetworkApis() {
  const calledApiNames = [];
  const createInterceptor = (apiName) =>
    function interceptCall() {
      calledApiNames.push(apiName);
      throw new Error(`Unexpected call to ${apiName}`);
    };
  for (const name of NETWORK_GLOBAL_NAMES) globalThis[name] = createInterceptor(name);
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(createInterceptor('Socket.connect'));
  return calledApiNames;
}

async function importPack({ platform }) {
  enqueuePackFile(
    platform,
    'pack.json',
    buildPackJson({ exhibitors: [{ name: 'Kita Gears', booth: 'A01', hall: 'h1' }] }),
  );
  await pressButton('Import pack');
  await screen.findByText('Ready to work offline');
}

async function recordAnswer({ platform }) {
  await pressButton(/^Exhibitors/);
  fireEvent.press(await screen.findByText('Kita Gears'));
  await pressButton('Start visit');
  await screen.findByLabelText('Finish visit');
  await recordClip(platform);
  await screen.findByText(SUPPLIER_ANSWERS.productRange.en);
}

async function interpretTurn({ platform, services }, visitId) {
  const languages = { me: 'en', them: 'zh' };
  const conversation = services.interpreter.openConversation({ languages, visitId });
  await act(() => speakTurn(platform, conversation, 'them'));
}

async function exportReport(context, showId) {
  await pressButton('Finish visit');
  await screen.findByLabelText('4 stars');
  screen.unmount();
  await renderApp(context, { name: 'Report', params: { showId } });
  await pressButton('Export report');
  await waitFor(() => expect(context.platform.shareSheet.sharedFiles).toHaveLength(1));
}

afterEach(() => jest.restoreAllMocks());

test('import, visit, interpreter and export make no network request while online', async () => {
  const calledApiNames = interceptNetworkApis();
  const context = await renderApp();
  const { network, pdfPrinter, transcriber, translator } = context.platform;
  network.setOnline(true);

  await importPack(context);
  await recordAnswer(context);
  const visit = await act(() => getActiveVisit(context.database));
  await interpretTurn(context, visit.id);
  await exportReport(context, visit.showId);

  expect(translator.calls).toHaveLength(2);
  expect(calledApiNames).toEqual([]);
  expect([...transcriber.downloadRequests, ...translator.downloadRequests]).toEqual([]);
  // The printer's web view would fetch any remote resource that the HTML references.
  expect(pdfPrinter.calls[0].html).not.toMatch(/(src=|href=|url\(|@import )["']?(https?:)?\/\//);
});
