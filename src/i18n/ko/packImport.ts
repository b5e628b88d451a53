import type { packImport as english } from '../en/packImport';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const packImport: KoreanCatalogue<typeof english> = {
  title: '가져오기',
  importing: '목록을 읽고 있어요…',
  progress: {
    label: '가져오기 진행률',
    percentage: '{{percentage}}% 완료',
    finishing: '마무리하는 중…',
  },
  preview: {
    halls_other: '홀 {{count, number}}개',
    duplicates_other: '중복 {{count, number}}건 합침',
    skipped_other: '업체명 없는 행 {{count, number}}개',
    invalid: '목록을 확인해 주세요',
    submit_other: '{{count, number}}곳 가져오기',
  },
  destination: {
    title: '어느 전시회 목록인가요?',
    label: '추가할 전시회',
    mergeHint:
      '이미 있는 업체는 새 정보로 바뀌어요. 방문 대상, 메모, 방문 기록은 그대로 남고 삭제되는 업체도 없어요.',
  },
  settings: {
    title: '내용이 다르게 보이나요?',
    sheet: '시트',
    allSheets: '모든 시트',
    allSheetsDescription: '열 구성이 같은 시트를 모두 가져와요',
    rowCount_other: '{{count, number}}개 행',
    encoding: '문자 인코딩',
    firstRow: '목록 시작 위치',
    row: '{{line}}행',
    column: '{{number}}번째 열',
    noColumn: '없음',
  },
  fields: {
    name: '업체명',
    localName: '현지어 업체명',
    booth: '부스',
    hall: '전시홀',
    country: '국가',
    categories: '품목',
    website: '웹사이트',
    x: '배치도 X 좌표',
    y: '배치도 Y 좌표',
  },
  encodings: {
    'utf-8': '유니코드 (UTF-8)',
    'euc-kr': '한국어 (EUC-KR)',
    gb18030: '중국어 간체 (GBK)',
    big5: '중국어 번체 (Big5)',
    shift_jis: '일본어 (Shift JIS)',
    'euc-jp': '일본어 (EUC-JP)',
    'windows-1252': '서유럽어 (Windows)',
    macintosh: '서유럽어 (Mac)',
    'utf-16le': '유니코드 (UTF-16)',
  },
  wrongEncoding: {
    title: '이 파일과 맞지 않는 인코딩이에요',
    message: '목록은 그대로예요. 다른 인코딩을 골라 주세요.',
  },
  otherShow: {
    decline: '추가 안 함',
    title: '다른 전시회의 팩이에요',
    message: '‘{{packName}}’({{dates}})의 참가업체가 들어 있어요. ‘{{showName}}’에 추가할까요?',
  },
  result: {
    imported_other: '{{count, number}}곳을 가져왔어요',
    merged: '{{addedCount, number}}곳 추가, {{updatedCount, number}}곳 수정',
    unchanged: '이미 최신 목록이에요',
    skipped_other: '{{count, number}}개 행을 건너뛰었어요',
    skippedReason: '업체명이 없는 행은 가져오지 않아요.',
  },
  failure: {
    title: '파일을 가져오지 못했어요',
    unexpected:
      '파일을 열거나 저장하지 못했어요. 파일을 끝까지 내려받았는지, 휴대폰에 여유 공간이 있는지 확인해 주세요.',
    unchanged: '기존 데이터는 그대로예요.',
    chooseAgain: '다른 파일 선택',
    chooseEncoding: '문자 인코딩 선택',
  },
};
