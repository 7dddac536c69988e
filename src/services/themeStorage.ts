import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {type ThemeChoice, themeChoice} from '../domain/model/preferences';

// Apart from the account's data, as the look outlasts a sign-out.
const storage = createAsyncStorage('preferences');
const KEY = 'theme';

export const themeStorage = {
  read: async () =>
    themeChoice.catch('system').parse(await storage.getItem(KEY)),
  write: (theme: ThemeChoice) => storage.setItem(KEY, theme),
};
