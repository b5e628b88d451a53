export const planImport = {
  addTitle: 'Add a floor plan',
  replaceTitle: 'Replace the floor plan',
  hall: 'Hall',
  newHall: 'New hall',
  hallName: 'Hall name',
  hallNamePlaceholder: 'For example, Hall 3',
  defaultHallName: 'Main hall',
  nameErrors: {
    required: 'Enter the hall’s name.',
    duplicate: 'This hall already exists. Select it above.',
  },
  keepPositions_one: 'Keep {{count, number}} booth position',
  keepPositions_other: 'Keep {{count, number}} booth positions',
  keepPositionsHint: 'Positions line up only if the picture is framed like the original plan.',
  sources: {
    camera: { title: 'Take a photo', hint: 'A signboard or a printed guide' },
    photos: { title: 'Choose from photos', hint: 'A screenshot or a saved picture' },
    files: { title: 'Choose a file', hint: 'A PNG or JPEG from the organiser' },
  },
  saving: 'Preparing the plan…',
  remove: {
    action: 'Remove this plan',
    title: 'Remove the plan of “{{hallName}}”?',
    message: 'Its booth positions are removed too. Exhibitors, targets and visits are kept.',
    confirm: 'Remove',
  },
};
