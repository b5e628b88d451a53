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
  visitedCount_one: '{{count, number}} company visited',
  visitedCount_other: '{{count, number}} companies visited',
  noExhibitors: {
    title: 'Add the exhibitor list',
    message:
      'Import an Excel or CSV list or a show pack to search companies and choose who to visit.',
  },
  noTargets: {
    title: 'Who do you want to meet?',
    message: 'Star the companies to visit. They line up here in walking order.',
    action: 'Choose targets',
  },
  links: {
    exhibitors: 'Exhibitors',
    exhibitorCount: '{{count, number}}',
    floorPlan: 'Floor plan',
    planCount_one: '{{count, number}} hall',
    planCount_other: '{{count, number}} halls',
    noPlan: 'Add a picture',
    visits: 'Visits',
    visitCount_one: '{{count, number}} record',
    visitCount_other: '{{count, number}} records',
    interpreter: 'Interpreter',
    phrases: 'Phrases',
    phraseCount: '{{count, number}} saved',
    noPhrases: 'Show and play',
    report: 'Report',
    companyCount_one: '{{count, number}} company',
    companyCount_other: '{{count, number}} companies',
  },
  planWarnings: {
    title: 'Check the floor plan',
    outsidePlan_one:
      '{{hallName}}: {{count, number}} booth position is outside the plan and was left out. You can set it on the plan.',
    outsidePlan_other:
      '{{hallName}}: {{count, number}} booth positions are outside the plan and were left out. You can set them on the plan.',
    missingPlan:
      '{{hallName}}: the file has booth positions but no picture of the plan. Add one under Floor plan.',
    manualPlanKept:
      '{{hallName}}: the plan you added was kept. To use the pack’s plan and positions, remove yours and import again.',
    more_one: 'And {{count, number}} more hall.',
    more_other: 'And {{count, number}} more halls.',
  },
  preparation: 'Trip setup',
  laterTargets: 'Later targets',
};
