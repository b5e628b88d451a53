import type { cloudSummary as english } from '../en/cloudSummary';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const cloudSummary: KoreanCatalogue<typeof english> = {
  unavailable: '클라우드 요약을 사용할 수 없어요',
  actions: { outdated: '다시 만들기', eligible: '클라우드로 요약', waiting: '지금 보내기' },
  settings: {
    title: '요약',
    toggle: '향상된 클라우드 요약',
    disabled: '꺼짐. 요약은 이 휴대폰에서 만들어요.',
    enabled: '켜짐. {{date}}에 동의했어요.',
    description:
      '방문을 마치면 질문, 받아쓴 글, 번역, 메모를 지정한 서버와 그 서버가 쓰는 AI 모델로 보내요. 녹음 파일과 사진은 보내지 않아요.',
    address: '서버 주소',
    addressPlaceholder: 'https://summary.example.com',
    addressHint: '주소를 바꾸면 다시 동의할 때까지 클라우드 요약이 꺼져요.',
    addressErrors: {
      empty: '회사의 요약 서버 주소를 먼저 입력해 주세요.',
      invalid: 'https://summary.example.com 형식으로 입력해 주세요.',
      insecure: 'https://로 시작하는 주소를 입력해 주세요.',
    },
    testConnection: '연결 확인',
    connection: {
      reachable: '연결됐어요. 서버를 사용할 수 있어요.',
      unreachable: '요약 서버가 응답하지 않아요. 주소와 인터넷 연결을 확인해 주세요.',
    },
  },
  consent: {
    title: '{{host}} 서버로 방문 내용을 보낼까요?',
    confirm: '동의하고 켜기',
  },
};
