import { i18n } from '../i18n';
import { ApiError } from '../services/api/apiError';

/** Returns text fit to show for any thrown value. A refusal shows the server's own message. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('common.errors.unexpected');
  }
  if (error.kind === 'offline' || error.kind === 'timeout') {
    return i18n.t(`common.errors.${error.kind}`);
  }
  if (error.code === 'overloaded') {
    return i18n.t('common.errors.busy');
  }
  return error.code === undefined ? i18n.t('common.errors.unexpected') : error.message;
}
