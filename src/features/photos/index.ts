export { CameraScreen } from './CameraScreen';
export { PhotoStrip } from './PhotoStrip';
export { PhotoThumbnail } from './PhotoThumbnail';
export { PhotoViewerScreen } from './PhotoViewerScreen';
