import type { settings as english } from '../en/settings';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const settings: KoreanCatalogue<typeof english> = {
  title: '설정',
  interfaceLanguage: '앱 언어',
  deviceLanguage: '휴대폰 언어와 같게',
  counterpartLanguage: '부스에서 쓰는 기본 언어',
  templatesDescription: '업종별 질문과 확인 항목',
  storage: {
    title: '사용 중인 저장 공간',
    free: '휴대폰 여유 공간 {{size}}',
    failed: '저장 공간을 확인하지 못했어요.',
    recordings: '녹음',
    photos: '사진',
    plans: '배치도',
    temporary: '임시 파일',
  },
  data: {
    title: '고급',
    exportAction: '원본 파일 내보내기',
    exportDescription:
      '컴퓨터에서 데이터를 살펴볼 때 써요. 복원할 사본은 ‘백업하기’로 만들어 주세요.',
  },
  deletion: {
    action: '모든 데이터 삭제',
    description: '앱을 처음 설치한 상태로 되돌려요',
    pending: '삭제하는 중…',
    title: '모든 데이터를 삭제할까요?',
    message: '전시회, 문장, 직접 만든 템플릿, 설정이 모두 지워져요.',
    emptyMessage: '남아 있는 녹음과 사진도 삭제돼요. 되돌릴 수 없어요.',
    confirm: '모두 삭제',
    done: '모든 데이터를 삭제했어요',
    incompleteTitle: '일부 파일이 남아 있어요',
    incompleteMessage:
      '기록은 삭제했어요. 앱을 다시 연 뒤 모든 데이터 삭제를 한 번 더 눌러 주세요.',
  },
  about: {
    title: '앱 정보',
    appName: '전시회 방문 기록',
    version: '버전 {{version}}',
    translationTitle: '음성 인식과 번역',
    onDevice:
      '음성 인식과 번역은 이 휴대폰 안에서 처리해요. 기계 번역은 틀릴 수 있으니 가격과 수량은 글로 다시 확인해 주세요.',
    apple: '번역은 Apple에서 제공해요.',
    google:
      '번역은 Google 번역에서 제공해요. Google은 번역의 정확성, 신뢰성, 상품성, 특정 목적 적합성, 권리 비침해를 포함해 어떠한 명시적·묵시적 보증도 하지 않아요.',
    licensesTitle: '오픈소스 라이선스',
  },
};
