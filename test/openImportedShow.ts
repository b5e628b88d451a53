import { buildPackJson, enqueuePackFile } from './factories/packs';
import { pressButton } from './pressButton';
import { renderApp } from './renderApp';

/** Imports a pack with two booths on one plan through the interface, which opens Show home. */
export async function openImportedShow() {
  const context = await renderApp();
  const exhibitors = [
    { name: 'Kita Gears', booth: 'A01', hall: 'h1', x: 100, y: 200 },
    { name: 'Minami Motors', booth: 'B02', hall: 'h1', x: 600, y: 400 },
  ];
  enqueuePackFile(context.platform, 'pack.json', buildPackJson({ exhibitors }));
  await pressButton('Import pack');
  return context;
}
