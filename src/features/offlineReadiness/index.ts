export { DownloadWarningBanner } from './DownloadWarningBanner';
export { OfflineReadinessScreen } from './OfflineReadinessScreen';
export { ReadinessRow } from './ReadinessRow';
export { useShowLanguage } from './useShowLanguage';
