import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Survives sign-out: preferences, the device token, the clock and each user's unsent answers. */
export const durableStorage = createAsyncStorage('ankpath');

/** The signed-in user's offline copies of server data. Cleared at sign-out. */
export const cacheStorage = createAsyncStorage('ankpath-cache');
