import { createTestContext } from '../../test/createTestContext';
import { createTestClip, createTestTurn, createTestVisit } from '../../test/factories/records';
import { refreshSummary } from '../services/refreshSummary';
import { saveShowDetails } from '../services/saveShowDetails';
import { deleteClipRow, deleteVisitRows } from './cascadingDeletes';
import { saveClipText } from './clips';
import { getShow } from './shows';
import { confirmTerms, deleteTerm, getVisitTerms, saveTerm } from './terms';

const PRICE = { kind: 'unitPrice', min: 860, max: 860, unit: 'CNY', code: null } as const;

async function createVisitWithClip(clipFields = {}, visitFields = {}) {
  const { services, database } = await createTestContext();
  const visit = await createTestVisit(database, visitFields);
  const clip = await createTestClip(database, {
    visitId: visit.id,
    transcript: '单价八十六元。',
    ...clipFields,
  });

  async function regenerateTerms() {
    await refreshSummary(services, visit.id);
    return getVisitTerms(database, visit.id);
  }
  async function correctTranscript(transcript) {
    await saveClipText(database, clip.id, { transcript });
    return regenerateTerms();
  }
  async function setLocalCurrency(localCurrency) {
    const show = await getShow(database, visit.showId);
    await saveShowDetails(services, visit.showId, { ...show, localCurrency });
    return getVisitTerms(database, visit.id);
  }

  const terms = await regenerateTerms();
  return { database, visit, clip, terms, regenerateTerms, correctTranscript, setLocalCurrency };
}

describe('extraction', () => {
  test('reads an unconfirmed term from the transcript, not the translation', async () => {
    const { terms } = await createVisitWithClip({ translation: 'The unit price is 68 yuan.' });

    expect(terms).toMatchObject([{ value: { min: 86, unit: 'CNY' }, isConfirmed: false }]);
  });

  test('stores the sentence and its start time as evidence', async () => {
    const { terms } = await createVisitWithClip({
      transcript: '你好。单价八十六元。',
      segments: [
        { text: '你好', startMs: 0, endMs: 1000 },
        { text: '单价八十六元', startMs: 4000, endMs: 6000 },
      ],
    });

    expect(terms).toMatchObject([{ evidence: { sentence: '单价八十六元。', startMs: 4000 } }]);
  });

  test('starts the evidence at 0 ms when the clip has no timing', async () => {
    const { terms } = await createVisitWithClip({ transcript: '你好。单价八十六元。' });

    expect(terms).toMatchObject([{ evidence: { startMs: 0 } }]);
  });

  test('stores a repeated value once', async () => {
    const { terms } = await createVisitWithClip({ transcript: '单价八十六元。单价八十六元。' });

    expect(terms).toHaveLength(1);
  });

  test('reads each line of the notes in its own language', async () => {
    const { terms } = await createVisitWithClip(
      { transcript: '' },
      { notes: 'Lead time 3 weeks\n단가 1만 2천원' },
    );

    expect(terms).toMatchObject([{ value: { min: 3 } }, { value: { min: 12_000 } }]);
  });

  test("reads only the counterpart's turns", async () => {
    const { database, visit, regenerateTerms } = await createVisitWithClip({ transcript: '' });
    await createTestTurn(database, { visitId: visit.id, side: 'me', original: '单价七十元。' });
    await createTestTurn(database, { visitId: visit.id, side: 'them', original: '单价八十元。' });

    expect(await regenerateTerms()).toMatchObject([{ value: { min: 80 } }]);
  });
});

describe('regeneration', () => {
  test('keeps a confirmation and leaves a later term unconfirmed', async () => {
    const { database, visit, terms, correctTranscript } = await createVisitWithClip();
    await confirmTerms(database, visit.id, [terms[0].id]);

    expect(await correctTranscript('单价八十六元。交期三周。')).toMatchObject([
      { isConfirmed: true },
      { isConfirmed: false },
    ]);
  });

  test('applies a new local currency and clears the confirmation', async () => {
    const { database, visit, terms, setLocalCurrency } = await createVisitWithClip();
    await confirmTerms(database, visit.id, [terms[0].id]);

    expect(await setLocalCurrency('TWD')).toMatchObject([
      { value: { unit: 'TWD' }, isConfirmed: false },
    ]);
  });

  test('keeps a correction', async () => {
    const { database, visit, terms, regenerateTerms } = await createVisitWithClip();
    await saveTerm(database, visit.id, { value: PRICE, product: 'Servo' }, terms[0]);

    expect(await regenerateTerms()).toMatchObject([{ value: PRICE, product: 'Servo' }]);
  });

  test('adds no duplicate when the transcript gets the same correction as the term', async () => {
    const { database, visit, terms, correctTranscript } = await createVisitWithClip();
    await saveTerm(database, visit.id, { value: PRICE, product: '' }, terms[0]);

    expect(await correctTranscript('单价八百六十元。')).toMatchObject([{ id: terms[0].id }]);
  });

  test('does not restore a term that was corrected with its transcript, then deleted', async () => {
    const { database, visit, terms, correctTranscript, regenerateTerms } =
      await createVisitWithClip();
    await saveTerm(database, visit.id, { value: PRICE, product: '' }, terms[0]);
    const [correctedTerm] = await correctTranscript('单价八百六十元。');

    await deleteTerm(database, correctedTerm);

    expect(await regenerateTerms()).toEqual([]);
  });

  test('does not restore a deleted term after its sentence is reworded', async () => {
    const { database, terms, correctTranscript } = await createVisitWithClip();
    await deleteTerm(database, terms[0]);

    expect(await correctTranscript('你好。我们的单价是86元。')).toEqual([]);
  });

  test('does not restore a deleted term after a change of currency', async () => {
    const { database, terms, setLocalCurrency } = await createVisitWithClip();
    await deleteTerm(database, terms[0]);

    expect(await setLocalCurrency('TWD')).toEqual([]);
  });

  test('keeps only the edited terms of a deleted clip, without their words', async () => {
    const { database, visit, clip, terms, regenerateTerms } = await createVisitWithClip({
      transcript: '单价八十六元。交期三周。',
    });
    await saveTerm(database, visit.id, { value: PRICE, product: '' }, terms[0]);

    await deleteClipRow(database, clip.id);

    expect(await regenerateTerms()).toMatchObject([{ value: PRICE, evidence: null }]);
  });
});

test('saves an edit of a term that regeneration deleted in the meantime', async () => {
  const { database, visit, terms, correctTranscript, regenerateTerms } =
    await createVisitWithClip();
  await correctTranscript('你好。');

  await saveTerm(database, visit.id, { value: PRICE, product: '' }, terms[0]);

  expect(await regenerateTerms()).toMatchObject([{ value: PRICE }]);
});

test('deletes the terms with their visit', async () => {
  const { database, visit } = await createVisitWithClip();

  await deleteVisitRows(database, visit.id);

  expect(await getVisitTerms(database, visit.id)).toEqual([]);
});
