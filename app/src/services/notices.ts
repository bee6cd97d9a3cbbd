import { showMessage } from 'react-native-flash-message';
import { getErrorMessage } from '../utils/errorMessage';

const ERROR_DURATION_MS = 6_000;

export function showSuccessNotice(message: string): void {
  showMessage({ message, type: 'success' });
}

export function showInfoNotice(message: string): void {
  showMessage({ message, type: 'info' });
}

/** `error` is a thrown value, or text that is already fit to show. */
export function showErrorNotice(error: unknown): void {
  const message = typeof error === 'string' ? error : getErrorMessage(error);
  showMessage({ message, type: 'danger', duration: ERROR_DURATION_MS });
}
