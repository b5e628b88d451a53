export { CameraScreen } from './CameraScreen';
export { PhotoPage } from './PhotoPage';
export { PhotoStrip } from './PhotoStrip';
export { PhotoThumbnail } from './PhotoThumbnail';
export { PhotoViewerScreen } from './PhotoViewerScreen';
