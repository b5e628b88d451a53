export const packErrors = {
  position: 'Line {{line}}, column {{column}}',
  causes: {
    fileTooLarge: 'The file is larger than the {{maxPackMegabytes}} MB limit.',
    unsupportedFormat: 'Choose an exhibitor list (Excel, CSV or JSON) or a show pack.',
    unsupportedEncoding: 'Some characters can’t be read. Save the file as UTF-8 and try again.',
    unreadableWorkbook:
      'This file can’t be opened as an Excel workbook. If it has a password or is damaged, save a new copy without a password.',
    invalidJson:
      'The file is damaged or cut off here. Look for a missing or extra comma, quote or bracket.',
    invalidQuotes: 'The quotation mark that opens here isn’t closed properly.',
    tooManyCells:
      'This row has more cells than there are column headings. Put quotation marks around text that contains a comma.',
    tooManyRows: 'The list is longer than the limit of {{maxRowCount, number}} rows.',
    missingNameColumn: 'No column of company names was found, such as “Company” or “Name”.',
    notAPack: 'This file has neither a show pack nor a list of exhibitors.',
    missingShowName: 'The pack has no show name.',
    invalidDate: '“{{subject}}” needs a date such as 2027-03-16.',
    ambiguousDate:
      'The date in “{{subject}}” can be read in more than one way. Write the year first, such as 2027-03-16.',
    reversedDates: 'The show’s end date is before its start date.',
    invalidValue: 'The value of “{{subject}}” is missing or of the wrong kind.',
    duplicateHall: 'The hall “{{subject}}” has the same name or id as another hall.',
    planTooLarge:
      'The floor plan of “{{subject}}” is larger than the {{maxPlanMegabytes}} MB limit.',
    planResolutionTooHigh:
      'The floor plan of “{{subject}}” has more than {{maxPlanMegapixels}} megapixels. Use a smaller picture.',
    invalidPlan:
      'The floor plan of “{{subject}}” can’t be read. Use a PNG or JPEG picture, or a screenshot of a PDF.',
    noExhibitors: 'The file lists no exhibitors. It needs at least one row with a company name.',
  },
};
