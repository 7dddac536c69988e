import type {ComponentType} from 'react';
import type {Ability} from '../domain/permissions';
import AccountScreen from '../screens/AccountScreen';
import AffectedBookingsScreen from '../screens/AffectedBookingsScreen';
import BookingDetailScreen from '../screens/BookingDetailScreen';
import BookingFormScreen from '../screens/BookingFormScreen';
import BookingListScreen from '../screens/BookingListScreen';
import BookingSettingsScreen from '../screens/BookingSettingsScreen';
import ClientCardScreen from '../screens/ClientCardScreen';
import ClientFormScreen from '../screens/ClientFormScreen';
import ClientImportScreen from '../screens/ClientImportScreen';
import ClientMergeScreen from '../screens/ClientMergeScreen';
import DataExportScreen from '../screens/DataExportScreen';
import ExceptionDaysScreen from '../screens/ExceptionDaysScreen';
import InboxScreen from '../screens/InboxScreen';
import InviteScreen from '../screens/InviteScreen';
import MemberHoursScreen from '../screens/MemberHoursScreen';
import MemberScreen from '../screens/MemberScreen';
import MemberServicesScreen from '../screens/MemberServicesScreen';
import MessagesScreen from '../screens/MessagesScreen';
import OpeningHoursScreen from '../screens/OpeningHoursScreen';
import PublicPageScreen from '../screens/PublicPageScreen';
import RotaScreen from '../screens/RotaScreen';
import SalonProfileScreen from '../screens/SalonProfileScreen';
import ServiceFormScreen from '../screens/ServiceFormScreen';
import ServicesScreen from '../screens/ServicesScreen';
import TeamScreen from '../screens/TeamScreen';
import type {SalonRoutes, ScreenProps} from './routes';

type Entry<Name extends keyof SalonRoutes> = {
  component: ComponentType<ScreenProps<Name>>;
  /** One segment, so that the desk's files resolve from every address. */
  path: string;
  needs?: Ability;
};

/** The screens that open over the tabs. */
export const salonScreens: {[Name in keyof SalonRoutes]: Entry<Name>} = {
  BookingForm: {component: BookingFormScreen, path: 'foglalas'},
  BookingDetail: {component: BookingDetailScreen, path: 'foglalas-adatai'},
  BookingList: {component: BookingListScreen, path: 'foglalasok'},
  ClientCard: {component: ClientCardScreen, path: 'vendeg'},
  ClientForm: {component: ClientFormScreen, path: 'vendeg-adatai'},
  ClientMerge: {
    component: ClientMergeScreen,
    path: 'osszevonas',
    needs: 'manageClients',
  },
  ClientImport: {
    component: ClientImportScreen,
    path: 'importalas',
    needs: 'manageClients',
  },
  DataExport: {
    component: DataExportScreen,
    path: 'exportalas',
    needs: 'ownSalon',
  },
  Services: {
    component: ServicesScreen,
    path: 'szolgaltatasok',
    needs: 'manageSettings',
  },
  ServiceForm: {
    component: ServiceFormScreen,
    path: 'szolgaltatas',
    needs: 'manageSettings',
  },
  Team: {component: TeamScreen, path: 'csapat', needs: 'manageTeam'},
  Invite: {component: InviteScreen, path: 'meghivas', needs: 'manageTeam'},
  Member: {component: MemberScreen, path: 'munkatars', needs: 'manageTeam'},
  MemberHours: {
    component: MemberHoursScreen,
    path: 'munkaido',
    needs: 'manageTeam',
  },
  MemberServices: {
    component: MemberServicesScreen,
    path: 'munkatars-szolgaltatasai',
    needs: 'manageTeam',
  },
  Rota: {component: RotaScreen, path: 'beosztas'},
  AffectedBookings: {
    component: AffectedBookingsScreen,
    path: 'erintett-foglalasok',
  },
  ExceptionDays: {
    component: ExceptionDaysScreen,
    path: 'rendkivuli-nyitvatartas',
    needs: 'recordExceptionDays',
  },
  SalonProfile: {
    component: SalonProfileScreen,
    path: 'szalon',
    needs: 'manageSettings',
  },
  OpeningHours: {
    component: OpeningHoursScreen,
    path: 'nyitvatartas',
    needs: 'manageSettings',
  },
  BookingSettings: {
    component: BookingSettingsScreen,
    path: 'foglalasi-beallitasok',
    needs: 'manageSettings',
  },
  PublicPage: {component: PublicPageScreen, path: 'foglalasi-oldal'},
  Messages: {
    component: MessagesScreen,
    path: 'uzenetek',
    needs: 'manageSettings',
  },
  Inbox: {component: InboxScreen, path: 'ertesitesek'},
  Account: {component: AccountScreen, path: 'fiok'},
};
