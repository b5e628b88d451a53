export const permissions = {
  openSettings: 'Open Settings',
  microphone: {
    title: 'Microphone access is off',
    message: 'Allow it in Settings to record answers. Photos and notes still work.',
  },
  camera: {
    title: 'Camera access is off',
    message: 'Allow it in Settings to take photos. You can still add them from your gallery.',
  },
  speech: {
    title: 'Speech recognition is off',
    message: 'Recordings are saved without a transcript until you allow it in Settings.',
  },
};
