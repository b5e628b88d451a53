import fc from 'fast-check';

import { generateId } from '../../src/database/generateId';
import { savePhrase } from '../../src/database/phrases';
import { updateSettings } from '../../src/database/settings';
import { createTemplate } from '../../src/database/templates';
import { getTurnAudioPath } from '../../src/domain/media/mediaPaths';
import { BUILT_IN_TEMPLATES } from '../../src/domain/template/builtInTemplates';
import { refreshSummary } from '../../src/services/refreshSummary';
import * as factories from '../factories/records';
import { seedShow } from './backupContext';

const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x01\x02', 'PK\x05\x06', 'PK\x07\x08'];
const TRANSCRIPTS = ['起订量是五十台。', '一千个以上单价十二元，含税。', '我们下周发报价单。', ''];

const textArbitrary = fc.string({ unit: 'grapheme' });
const bytesArbitrary = fc
  .array(fc.oneof(fc.uint8Array(), fc.constantFrom(...ZIP_SIGNATURES)))
  .map((parts) => Buffer.concat(parts.map((part) => Buffer.from(part))));
const visitArbitrary = fc.record({
  fields: fc.record({
    companyName: textArbitrary,
    notes: textArbitrary,
    rating: fc.option(fc.integer({ min: 1, max: 5 })),
    template: fc.constantFrom(null, ...BUILT_IN_TEMPLATES),
  }),
  items: fc.array(
    fc.record({
      text: textArbitrary,
      transcript: fc.constantFrom(...TRANSCRIPTS),
      fileContents: fc.array(bytesArbitrary, { minLength: 4, maxLength: 4 }),
    }),
    { maxLength: 3 },
  ),
});

export const tripsArbitrary = fc.array(
  fc.record({ text: textArbitrary, visits: fc.array(visitArbitrary, { maxLength: 3 }) }),
  { maxLength: 3 },
);

async function seedVisitItems({ database, platform }, visitId, { text, transcript, fileContents }) {
  const clip = await factories.createTestClip(database, { visitId, transcript, translation: text });
  const photo = await factories.createTestPhoto(database, {
    visitId,
    kind: 'card',
    isCardRead: true,
  });
  const audioPath = getTurnAudioPath(visitId, generateId());
  await factories.createTestTurn(database, { visitId, audioPath, translation: text });
  await factories.createTestContact(database, { visitId, photoId: photo.id, phones: [text] });
  await factories.createTestFollowUp(database, { visitId, text, dueDate: '2027-04-01' });
  const paths = [clip.audioPath, audioPath, photo.path, photo.thumbnailPath];
  for (const [index, path] of paths.entries()) {
    await platform.fileSystem.writeFile(path, fileContents[index]);
  }
}

export async function seedTrips(context, trips) {
  const { database, services } = context;
  for (const { text, visits } of trips) {
    const { showId } = await seedShow(context);
    await updateSettings(database, { authorName: text });
    await createTemplate(database, { ...BUILT_IN_TEMPLATES[0], title: { ko: text } });
    await savePhrase(database, {
      text,
      language: 'ko',
      translation: text,
      targetLanguage: 'zh',
      createdAt: 0,
    });
    await factories.createTestTurn(database, { original: text });
    for (const { fields, items } of visits) {
      const { id } = await factories.createTestVisit(database, {
        ...fields,
        showId,
        exhibitorId: null,
        status: 'finished',
      });
      for (const item of items) await seedVisitItems(context, id, item);
      await refreshSummary(services, id);
    }
  }
}
