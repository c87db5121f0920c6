export { useIsForeground, useIsOnline } from './connectivity';
export { createId } from './createId';
export {
  ApiError,
  getErrorMessage,
  getFieldError,
  hasErrorCode,
  isLimitError,
  isNotFoundError,
  isUnreachableError,
} from './errors';
export { requestData, sendRequest } from './requests';
export { useServerEvent } from './serverEvents';
export { useIsSocketConnected } from './useSocketConnection';
