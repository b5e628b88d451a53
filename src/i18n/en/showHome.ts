export const showHome = {
  search: 'Find an exhibitor',
  menu: 'Show options',
  day: 'Day\u00a0{{dayNumber}}',
  startsIn_one: 'Starts tomorrow',
  startsIn_other: 'In {{count, number}} days',
  progress: {
    total_one: 'of {{count, number}} target visited',
    total_other: 'of {{count, number}} targets visited',
    nextTarget: 'Next target',
    startVisit: 'Start visit',
    complete: 'You have met every target',
    openReport: 'See report',
  },
  noExhibitors: {
    title: 'Add the exhibitor list',
    message:
      'Import an Excel or CSV list or a show pack to search companies and choose who to visit.',
  },
  noTargets: {
    title: 'Who do you want to meet?',
    message: 'Star the companies to visit. They line up here in booth order.',
    action: 'Choose targets',
  },
  links: {
    exhibitors: 'Exhibitors',
    exhibitorCount: '{{count, number}}',
    visits: 'Visits',
    visitCount_one: '{{count, number}} record',
    visitCount_other: '{{count, number}} records',
    report: 'Report',
    companyCount_one: '{{count, number}} company',
    companyCount_other: '{{count, number}} companies',
  },
  laterTargets: 'Later targets',
};
