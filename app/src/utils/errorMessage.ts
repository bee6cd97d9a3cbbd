import { i18n } from '../i18n';
import { translateRefusal } from '../i18n/refusals';
import { ApiError } from '../services/api/apiError';

/** Returns text fit to show for any thrown value. An untranslated refusal keeps its message. */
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
  if (error.code === undefined) {
    return i18n.t('common.errors.unexpected');
  }
  return translateRefusal(error.code) ?? error.message;
}
