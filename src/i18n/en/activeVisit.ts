export const activeVisit = {
  inProgress: 'Visit in progress',
  unnamed: 'Unnamed company',
  start: 'Start visit',
  resume: 'Resume visit: {{name}}',
  resumeWhileRecording: 'Recording. Resume visit: {{name}}',
  finishPrompt: {
    title: 'Finish your current visit?',
    message:
      'Your visit to {{currentName}} is still in progress. Finish and save it to start this one.',
    confirm: 'Finish and start',
    cancel: 'Keep current visit',
  },
};
