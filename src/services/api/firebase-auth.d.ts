import type {Persistence, ReactNativeAsyncStorage} from 'firebase/auth';

// The package's React Native build has this, but its published types do not.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
