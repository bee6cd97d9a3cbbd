import Config from 'react-native-config';
import { getLocales } from 'react-native-localize';
import type { Settings } from '../src/types/adapters';

export function readSettings(): Settings {
  const apiUrl = (Config.API_URL ?? '').replace(/\/+$/, '');
  const allowedSchemes = __DEV__ ? ['https://', 'http://'] : ['https://'];
  if (!allowedSchemes.some(scheme => apiUrl.startsWith(scheme))) {
    throw new Error(
      `API_URL in app/.env must start with ${allowedSchemes.join(' or ')}, but is "${apiUrl}"`,
    );
  }
  return { apiUrl, deviceLanguage: getLocales()[0]?.languageCode ?? 'en' };
}
