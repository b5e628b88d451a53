export const activeVisit = {
  start: 'Start visit',
  quickVisit: 'Quick visit',
  quickVisitHint: 'Starts now. You can name the company later.',
  status: { idle: 'Visit in progress', recording: 'Recording', interrupted: 'Recording stopped' },
  resume: {
    idle: 'Resume visit: {{name}}',
    recording: 'Recording. Resume visit: {{name}}',
    interrupted: 'Recording stopped. Resume visit: {{name}}',
  },
  finishPrompt: {
    title: 'Finish your current visit?',
    message:
      'Your visit to {{currentName}} is still in progress. Finish and save it to start this one.',
    confirm: 'Finish and start',
    cancel: 'Keep current visit',
  },
};
