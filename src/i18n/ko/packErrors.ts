import type { packErrors as english } from '../en/packErrors';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const packErrors: KoreanCatalogue<typeof english> = {
  position: '{{line}}행 {{column}}열',
  causes: {
    fileTooLarge: '{{maxPackMegabytes}}MB 이하의 파일만 가져올 수 있어요.',
    unsupportedFormat: '참가업체 목록(엑셀, CSV, JSON)이나 전시회 팩을 골라 주세요.',
    unsupportedEncoding: '읽을 수 없는 글자가 있어요. UTF-8로 저장한 뒤 다시 시도해 주세요.',
    unreadableWorkbook:
      '엑셀 파일로 열 수 없어요. 비밀번호가 걸려 있거나 손상됐다면 비밀번호 없이 새로 저장해 주세요.',
    invalidJson:
      '이 위치에서 파일이 손상됐거나 잘렸어요. 쉼표, 따옴표, 괄호가 빠지거나 더 들어갔는지 확인해 주세요.',
    invalidQuotes: '여기서 시작한 따옴표가 제대로 닫히지 않았어요.',
    tooManyCells: '제목 행보다 칸이 많아요. 쉼표가 들어간 내용은 큰따옴표로 감싸 주세요.',
    tooManyRows: '한 번에 {{maxRowCount, number}}행까지 가져올 수 있어요.',
    missingNameColumn: '‘업체명’이나 ‘회사명’ 같은 업체 이름 열을 찾지 못했어요.',
    notAPack: '전시회 팩이나 참가업체 목록이 들어 있지 않은 파일이에요.',
    missingShowName: '팩에 전시회 이름이 없어요.',
    invalidDate: '‘{{subject}}’ 날짜를 2027-03-16 형식으로 적어 주세요.',
    ambiguousDate: '‘{{subject}}’ 날짜가 여러 가지로 읽혀요. 2027-03-16처럼 연도부터 적어 주세요.',
    reversedDates: '전시회 종료일이 시작일보다 빨라요.',
    invalidValue: '‘{{subject}}’ 값이 없거나 형식이 맞지 않아요.',
    duplicateHall: '‘{{subject}}’의 이름이나 id가 다른 홀과 겹쳐요.',
    planTooLarge: '‘{{subject}}’ 배치도가 너무 커요. {{maxPlanMegabytes}}MB 이하로 줄여 주세요.',
    planResolutionTooHigh:
      '‘{{subject}}’ 배치도의 해상도가 너무 높아요. {{maxPlanMegapixels}}메가픽셀 이하로 줄여 주세요.',
    invalidPlan:
      '‘{{subject}}’ 배치도를 읽을 수 없어요. PNG나 JPEG 이미지를 사용해 주세요. PDF는 화면을 캡처하면 돼요.',
    noExhibitors: '파일에 참가업체가 없어요. 업체명이 있는 행이 하나 이상 필요해요.',
  },
};
