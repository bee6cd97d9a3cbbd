import { HELPLINE_NUMBER } from '@ankpath/core/contract/mentor';
import { Linking } from 'react-native';
import { i18n } from '../i18n';
import { showInfoNotice } from './notices';

/** Opens the dialler, or shows the number on a device that has none. */
export function callHelpline(): void {
  Linking.openURL(`tel:${HELPLINE_NUMBER}`).catch(() =>
    showInfoNotice(i18n.t('study.mentor.cannotCall', { number: HELPLINE_NUMBER })),
  );
}
