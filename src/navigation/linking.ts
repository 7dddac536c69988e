import type {LinkingOptions} from '@react-navigation/native';
import {mapValues} from 'es-toolkit';
import type {Routes} from './routes';
import {salonScreens} from './salonScreens';

/**
 * `basePath` is where the desk app is served, which differs by host. `home`
 * lies under a screen that was opened by its address, for Back to lead to.
 */
export const linkingUnder = (
  basePath: string | undefined,
  home: keyof Routes,
): LinkingOptions<Routes> => ({
  prefixes: ['szalonka://'],
  config: {
    path: basePath,
    screens: {
      SignIn: 'belepes',
      CreateSalon: 'uj-szalon',
      Tabs: {
        screens: {
          Today: 'ma',
          Calendar: 'naptar',
          Clients: 'vendegek',
          Overview: 'attekintes',
          Settings: 'beallitasok',
        },
      },
      Help: 'sugo',
      Privacy: 'adatvedelem',
      About: 'nevjegy',
      ...mapValues(salonScreens, ({path}) => path),
    },
    initialRouteName: home,
  },
});
