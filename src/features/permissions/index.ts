export { PermissionBanner } from './PermissionBanner';
export { usePermission } from './usePermission';
