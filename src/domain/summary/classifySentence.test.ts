import { classifySentence } from './classifySentence';

test.each([
  ['followUp', "I'll email you the catalogue tonight."],
  ['followUp', 'Could you send us your drawing?'],
  ['followUp', '내일 견적서를 보내 드리겠습니다.'],
  ['followUp', '도면을 보내 주세요.'],
  ['statement', 'We will not send free samples.'],
  ['statement', '샘플은 못 보내 드릴 것 같습니다.'],
  ['statement', 'Please make sure the flange fits.'],
  ['introduction', 'We specialize in waterproof connectors.'],
  ['introduction', '방수 커넥터를 전문으로 생산합니다.'],
  ['question', 'What is the unit price?'],
  ['smallTalk', 'Hello, welcome to our booth.'],
  ['smallTalk', '방문해 주셔서 감사합니다.'],
  ['statement', 'Thanks to the new encoder the motor runs silently.'],
])('classifies speech as %s: %s', (expectedKind, text) => {
  expect(classifySentence(text, false).kind).toBe(expectedKind);
});

test.each([
  'Ask for the CAD files',
  'Worth a factory audit.',
  '플랜지 도면 보내기',
  'KC 인증 여부 확인 필요',
])('treats %j as a follow-up only when the user wrote it', (text) => {
  expect(classifySentence(text, true).kind).toBe('followUp');
  expect(classifySentence(text, false).kind).toBe('statement');
});

test.each([
  ['MOQ 50 at $12 each.', ['price', 'moq']],
  ['개당 3,500원이고 납기는 4주입니다.', ['price', 'leadTime']],
  ['CE와 UL을 받았습니다.', ['certification']],
  ['Our office is in the centre of Seoul.', []],
  ['직원은 200명입니다.', []],
])('finds the topics of %j', (text, expectedTopics) => {
  expect(classifySentence(text, false).topics).toEqual(expectedTopics);
});
