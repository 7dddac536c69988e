import {noop} from 'es-toolkit';
import {doc, onSnapshot, setDoc} from 'firebase/firestore';
import {backend} from '..';
import {type ThemeChoice, themeChoice} from '../../domain/model/preferences';

const userRef = (uid: string) => doc(backend().db, 'users', uid);

/** The one document that the app writes itself. */
export const preferencesApi = {
  saveTheme: (uid: string, theme: ThemeChoice) => setDoc(userRef(uid), {theme}),

  watchTheme: (uid: string, listener: (theme: ThemeChoice) => void) =>
    onSnapshot(
      userRef(uid),
      snapshot => {
        const theme = themeChoice.safeParse(snapshot.get('theme')).data;
        if (theme) listener(theme);
      },
      // Refused only once the user has signed out.
      noop,
    ),
};
