import type {ComponentType} from 'react';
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
};

/** The screens that open over the tabs. */
export const salonScreens: {[Name in keyof SalonRoutes]: Entry<Name>} = {
  BookingForm: {component: BookingFormScreen, path: 'foglalas'},
  BookingDetail: {component: BookingDetailScreen, path: 'foglalas-adatai'},
  BookingList: {component: BookingListScreen, path: 'foglalasok'},
  ClientCard: {component: ClientCardScreen, path: 'vendeg'},
  ClientForm: {component: ClientFormScreen, path: 'vendeg-adatai'},
  ClientMerge: {component: ClientMergeScreen, path: 'osszevonas'},
  ClientImport: {component: ClientImportScreen, path: 'importalas'},
  DataExport: {component: DataExportScreen, path: 'exportalas'},
  Services: {component: ServicesScreen, path: 'szolgaltatasok'},
  ServiceForm: {component: ServiceFormScreen, path: 'szolgaltatas'},
  Team: {component: TeamScreen, path: 'csapat'},
  Invite: {component: InviteScreen, path: 'meghivas'},
  Member: {component: MemberScreen, path: 'munkatars'},
  MemberHours: {component: MemberHoursScreen, path: 'munkaido'},
  MemberServices: {
    component: MemberServicesScreen,
    path: 'munkatars-szolgaltatasai',
  },
  Rota: {component: RotaScreen, path: 'beosztas'},
  AffectedBookings: {
    component: AffectedBookingsScreen,
    path: 'erintett-foglalasok',
  },
  ExceptionDays: {
    component: ExceptionDaysScreen,
    path: 'rendkivuli-nyitvatartas',
  },
  SalonProfile: {component: SalonProfileScreen, path: 'szalon'},
  OpeningHours: {component: OpeningHoursScreen, path: 'nyitvatartas'},
  BookingSettings: {
    component: BookingSettingsScreen,
    path: 'foglalasi-beallitasok',
  },
  PublicPage: {component: PublicPageScreen, path: 'foglalasi-oldal'},
  Messages: {component: MessagesScreen, path: 'uzenetek'},
  Inbox: {component: InboxScreen, path: 'ertesitesek'},
  Account: {component: AccountScreen, path: 'fiok'},
};
