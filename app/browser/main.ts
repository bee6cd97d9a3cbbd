import { lazy } from 'react';
import { AppRegistry, InteractionManager } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { name as appName } from '../app.json';
import { createApp } from '../src/createApp';
import { i18n } from '../src/i18n';
import { chartEngine } from './chartEngine';
import { DatePicker } from './DatePicker';
import { fileCache } from './fileCache';
import { pickFile } from './filePicker';
import { saveDownload } from './fileSaver';
import { Gradient } from './Gradient';
import { subscribeToKeys } from './keyboard';
import { preventUnload } from './unloadGuard';
import { keepScreenAwake } from './wakeLock';

const FRAME_MS = 16;

// Off by default in browsers, where inactive tabs would otherwise stay in the focus order.
enableScreens();

// Without a deadline, lists render further rows in idle callbacks, which Chromium can withhold
// indefinitely after input.
InteractionManager.setDeadline(FRAME_MS);

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

const App = createApp({
  settings: {
    apiUrl: window.location.origin,
    deviceLanguage: navigator.language.replace(/-.*/, ''),
    basePath: import.meta.env.BASE_URL,
  },
  PdfView: lazy(() => import('./PdfView')),
  DatePicker,
  Gradient,
  fileCache,
  saveDownload,
  // Crashlytics serves the phone apps only, so a browser's errors stay in its console.
  crashReporter: { setUserId() {}, reportError: error => console.error(error) },
  pickFile,
  keepScreenAwake,
  subscribeToKeys,
  preventUnload,
  chartEngine,
});

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
