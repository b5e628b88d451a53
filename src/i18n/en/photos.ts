export const photos = {
  camera: 'Camera',
  gallery: 'Gallery',
  openCamera: 'Open camera',
  addFromGallery: 'Add from gallery',
  takePhoto: 'Take photo',
  photoType: 'Photo type',
  kinds: { booth: 'Booth', card: 'Card', product: 'Product', other: 'Other' },
  photoLabel: 'Photo {{number}}: {{kind}}',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  viewer: { position: '{{number}} of {{total}}', previous: 'Previous photo', next: 'Next photo' },
  deletePhoto: 'Delete photo',
  deleteConfirmation: {
    title: 'Delete this photo?',
    message: 'It will be removed from the visit and the report. This can’t be undone.',
  },
  saveFailed: {
    title_one: '{{count}} photo wasn’t saved',
    title_other: '{{count}} photos weren’t saved',
    message:
      'Your other photos are safe. Check that the phone has free space, then try again or use another picture.',
  },
};
