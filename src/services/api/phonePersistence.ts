import AsyncStorage from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';

/** Keeps a phone signed in between starts. */
export const phonePersistence = getReactNativePersistence(AsyncStorage);
