import type { packImport as english } from '../en/packImport';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const packImport: KoreanCatalogue<typeof english> = {
  importing: '가져오는 중…',
  details: { title: '어느 전시회 목록인가요?', submit_other: '{{count, number}}곳 가져오기' },
  otherShow: {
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
    position: '{{line}}행 {{column}}열',
    unchanged: '기존 데이터는 그대로예요.',
    chooseAgain: '파일 다시 선택',
  },
  errors: {
    fileTooLarge: '{{maxPackMegabytes}}MB 이하의 파일만 가져올 수 있어요.',
    unsupportedFormat:
      '전시회 팩(JSON)이나 참가업체 목록(CSV)을 골라 주세요. 엑셀 파일은 먼저 CSV로 저장해 주세요.',
    unsupportedEncoding: '읽을 수 없는 글자가 있어요. UTF-8로 저장한 뒤 다시 시도해 주세요.',
    invalidJson:
      '이 위치에서 파일이 손상됐거나 잘렸어요. 쉼표, 따옴표, 괄호가 빠지거나 더 들어갔는지 확인해 주세요.',
    invalidQuotes: '여기서 시작한 따옴표가 제대로 닫히지 않았어요.',
    tooManyCells: '첫 행보다 칸이 많아요. 쉼표가 들어간 내용은 큰따옴표로 감싸 주세요.',
    tooManyRows: '한 번에 {{maxRowCount, number}}행까지 가져올 수 있어요.',
    missingNameColumn: '첫 행에 업체명을 나타내는 ‘name’ 열이 있어야 해요.',
    notAPack:
      '전시회 팩 형식이 아니에요. ‘show’와 ‘exhibitors’ 목록이 있고, 업체마다 ‘name’이 있어야 해요.',
    missingShowName: '팩에 전시회 이름이 없어요.',
    invalidDate: '‘{{subject}}’ 날짜를 2027-03-16 형식으로 적어 주세요.',
    reversedDates: '전시회 종료일이 시작일보다 빨라요.',
    invalidValue: '‘{{subject}}’ 값이 없거나 형식이 맞지 않아요.',
    duplicateHall: '‘{{subject}}’의 이름이나 id가 다른 홀과 겹쳐요.',
    planTooLarge: '‘{{subject}}’ 배치도가 너무 커요. {{maxPlanMegabytes}}MB 이하로 줄여 주세요.',
    invalidPlan: '‘{{subject}}’ 배치도를 읽을 수 없어요. PNG나 JPEG 이미지를 사용해 주세요.',
    noExhibitors: '업체명이 있는 참가업체가 한 곳 이상 필요해요.',
  },
};
