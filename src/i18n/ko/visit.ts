import type { visit as english } from '../en/visit';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const visit: KoreanCatalogue<typeof english> = {
  menu: '방문 메뉴',
  company: {
    prompt: '어느 업체인가요?',
    hint: '명함만 찍어 두고 나중에 정해도 돼요.',
    other: '다른 업체예요',
    change: '업체 지정·변경',
  },
  deletion: {
    action: '방문 삭제',
    title: '‘{{companyName}}’ 방문을 삭제할까요?',
    message: '메모, 연락처, 후속 조치가 사라져요.',
    irreversible: '되돌릴 수 없어요.',
    done: '방문을 삭제했어요',
  },
  question: {
    open: '질문을 전체 화면으로 보여 줘요',
    position: '질문 {{number}} / {{totalCount}}',
    previous: '이전 질문',
    next: '다음 질문',
  },
  noQuestions: '아래 녹음 버튼으로 대화를 기록하거나, 템플릿을 골라 질문을 불러오세요.',
  progressLabel: '방문 진행률',
  progress: '{{totalCount}}개 중 {{doneCount}}개 · {{percent}}%',
  language: { title: '상대방 언어' },
  recordAnswer: '답변 녹음',
  recordAgain: '추가 녹음',
  otherRecordings: '그 밖의 녹음',
  recordingAnswer: '답변을 녹음하는 중…',
  recordMemo: '음성 메모',
  checkpoints: '체크포인트',
  photos: '사진',
  notes: {
    title: '메모',
    add: '메모 남기기',
    type: '직접 입력',
    memoDescription: '한국어로 말하면 글로 바꿔 드려요',
    placeholder: '보여 준 가격, 인상, 기억할 내용을 적어 두세요',
  },
  toolbar: { record: '녹음', photo: '사진', note: '메모' },
  finish: '방문 마치기',
  recording: {
    title: '녹음 중',
    level: '마이크 음량',
    silent: '소리가 들어오지 않아요. 마이크가 가려졌나요?',
    stop: '녹음 끝내기',
    saved: '녹음을 저장했어요',
    takePhoto: '녹음하면서 사진 찍기',
    startFailed: {
      title: '녹음을 시작하지 못했어요',
      message: '통화 중인지, 저장 공간이 남아 있는지 확인하고 다시 시도해 주세요.',
    },
  },
  interruption: {
    continue: '이어서 녹음',
    saved: '지금까지 녹음한 내용은 저장했어요.',
    reasons: {
      durationLimit: '10분이 되어 녹음을 멈췄어요',
      background: '앱을 벗어나 녹음을 멈췄어요',
      microphoneStalled: '통화나 다른 앱 때문에 녹음을 멈췄어요',
      writeFailed: '저장 공간이 부족해 녹음을 멈췄어요',
    },
  },
  lowStorage: {
    title: '저장 공간이 500MB도 남지 않았어요',
    message: '녹음과 사진을 계속 저장할 수 있게 공간을 비워 주세요.',
  },
};
