export const packImport = {
  importing: 'Importing…',
  details: {
    title: 'Which show is this for?',
    submit_one: 'Import {{count, number}} exhibitor',
    submit_other: 'Import {{count, number}} exhibitors',
  },
  otherShow: {
    title: 'This pack is for another show',
    message: 'It lists the exhibitors of “{{packName}}” ({{dates}}). Add them to “{{showName}}”?',
  },
  result: {
    imported_one: '{{count, number}} exhibitor imported',
    imported_other: '{{count, number}} exhibitors imported',
    merged: '{{addedCount, number}} added, {{updatedCount, number}} updated',
    unchanged: 'Exhibitors are up to date',
    skipped_one: '{{count, number}} row skipped',
    skipped_other: '{{count, number}} rows skipped',
    skippedReason: 'Rows without a company name are left out.',
  },
  failure: {
    title: 'Couldn’t import this file',
    position: 'Line {{line}}, column {{column}}',
    unchanged: 'Nothing was changed.',
    chooseAgain: 'Choose a file',
  },
  errors: {
    fileTooLarge: 'The file is larger than the {{maxPackMegabytes}} MB limit.',
    unsupportedFormat:
      'Choose a show pack (JSON) or an exhibitor list (CSV). In Excel, save the list as CSV first.',
    unsupportedEncoding: 'Some characters can’t be read. Save the file as UTF-8 and try again.',
    invalidJson:
      'The file is damaged or cut off here. Look for a missing or extra comma, quote or bracket.',
    invalidQuotes: 'The quotation mark that opens here isn’t closed properly.',
    tooManyCells:
      'This row has more cells than the first row. Put quotation marks around text that contains a comma.',
    tooManyRows: 'The list is longer than the limit of {{maxRowCount, number}} rows.',
    missingNameColumn: 'The first row needs a column called “name” for the company names.',
    notAPack:
      'This isn’t laid out like a show pack, which has a “show” and a list of “exhibitors”, each with a “name”.',
    missingShowName: 'The pack has no show name.',
    invalidDate: '“{{subject}}” needs a date such as 2027-03-16.',
    reversedDates: 'The show’s end date is before its start date.',
    invalidValue: 'The value of “{{subject}}” is missing or of the wrong kind.',
    duplicateHall: 'The hall “{{subject}}” has the same name or id as another hall.',
    planTooLarge:
      'The floor plan of “{{subject}}” is larger than the {{maxPlanMegabytes}} MB limit.',
    invalidPlan: 'The floor plan of “{{subject}}” can’t be read. Use a PNG or JPEG picture.',
    noExhibitors: 'The file needs at least one exhibitor with a name.',
  },
};
