import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Settings {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  /** The device's preferred language, as an ISO 639 code. */
  deviceLanguage: string;
  /** The path that the app is served under. Absent where there is no address bar. */
  basePath?: string;
}

export interface PdfViewProps {
  /** A local URI from the file cache. */
  uri: string;
  /** `page` counts from 1. */
  onPageChange?: (page: number, pageCount: number) => void;
  onError: (error: unknown) => void;
}

export interface DatePickerProps {
  mode: 'date' | 'datetime';
  label: string;
  value: Date | null;
  minimum?: Date;
  /** The user enters the time as it is in Asia/Kolkata, whatever the device's zone. */
  onChange: (value: Date | null) => void;
}

export interface GradientProps {
  colors: string[];
  /** One position from 0 to 1 for each colour. Evenly spaced by default. */
  locations?: number[];
  direction?: 'vertical' | 'horizontal';
  style?: StyleProp<ViewStyle>;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1, and stays 0 if the size is unknown. */
  onProgress: (fraction: number) => void;
}

export interface FileCache {
  /** Returns the local URI of the file stored under `key`, or null. */
  findFile(key: string): Promise<string | null>;
  /** Stores the file only once it is complete, and returns its local URI. Throws ApiError. */
  downloadFile(key: string, download: Download): Promise<string>;
  /** Decodes the file stored under `key` as UTF-8. Throws if there is none. */
  readText(key: string): Promise<string>;
  removeFile(key: string): Promise<void>;
  clearFiles(): Promise<void>;
}

export type FileKind = 'image' | 'pdf' | 'spreadsheet';

export interface PickedFile {
  name: string;
  /** Null if the system does not report it. */
  sizeBytes: number | null;
  /** The value that this platform's FormData accepts as a file. */
  formPart: Blob;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: Error): void;
}

export interface ChartEngine {
  isSupported(): boolean;
  loadEngine(): Promise<void>;
}

export interface Adapters {
  settings: Settings;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Gradient: ComponentType<GradientProps>;
  fileCache: FileCache;
  crashReporter: CrashReporter;
  /** Resolves to null if the user cancels. */
  pickFile(kind: FileKind): Promise<PickedFile | null>;
  /** Resolves to false if the user cancels. */
  saveDownload(fileName: string, download: Download): Promise<boolean>;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake(): () => void;
  /**
   * `listener` receives a `KeyboardEvent.key` value and returns whether it handled the key.
   * Returns the function that unsubscribes. Absent on platforms that report no key events.
   */
  subscribeToKeys?(listener: (key: string) => boolean): () => void;
  /** Returns the function that allows unloading again. Absent where the app is not in a tab. */
  preventUnload?(): () => void;
  /** Absent on platforms where Skia is linked into the app. */
  chartEngine?: ChartEngine;
}
