// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { createApp } from '../src/createApp';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { saveDownload, pickFile } from './documents';
import { fileCache } from './fileCache';
import { Gradient } from './Gradient';
import { PdfView } from './PdfView';
import { readSettings } from './settings';

export const App = createApp({
  settings: readSettings(),
  PdfView,
  DatePicker,
  Gradient,
  fileCache,
  saveDownload,
  crashReporter: createCrashReporter(),
  pickFile,
  keepScreenAwake() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
});
