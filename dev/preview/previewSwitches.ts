/**
 * Device states that a browser does not have. Each is a `localStorage` key that is on when its value is `true`, for
 * example `localStorage.isPhotosPermissionDenied = true` in the browser's console.
 */
export type PreviewSwitch =
  | 'isPhotosPermissionDenied'
  | 'isConnectionCellular'
  | 'isDiskFull'
  | 'isCameraPermissionBlocked'
  | 'isCameraPermissionUndetermined'
  | 'isCameraInUse'
  | 'isCameraTextureUnavailable';

export function isSwitchOn(name: PreviewSwitch): boolean {
  return localStorage.getItem(name) === 'true';
}
