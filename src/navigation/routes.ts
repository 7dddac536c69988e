import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Staff} from '../domain/model/staff';
import {type Ability, can} from '../domain/permissions';

/** Parameters are text, since each also stands in the desk's address bar. */
type Optional<Name extends string> = Partial<Record<Name, string>> | undefined;

export type TabRoutes = {
  Today: undefined;
  Calendar: Optional<'date' | 'view' | 'staffId'>;
  Clients: undefined;
  Overview: undefined;
  Settings: undefined;
};

export type TabName = keyof TabRoutes;

export type SalonRoutes = {
  BookingForm: Optional<
    | 'bookingId'
    | 'mode'
    | 'date'
    | 'time'
    | 'staffId'
    | 'clientId'
    | 'serviceIds'
  >;
  BookingDetail: {bookingId: string};
  BookingList: Optional<
    'from' | 'to' | 'staffId' | 'statuses' | 'serviceId' | 'source' | 'payment'
  >;
  ClientCard: {clientId: string};
  ClientForm: Optional<'clientId' | 'searched'>;
  ClientMerge: {clientId: string};
  ClientImport: undefined;
  DataExport: undefined;
  Services: undefined;
  ServiceForm: Optional<'serviceId'>;
  Team: undefined;
  Invite: Optional<'staffId'>;
  Member: {staffId: string};
  MemberHours: {staffId: string};
  MemberServices: {staffId: string};
  Rota: undefined;
  AffectedBookings: Optional<'staffId' | 'from' | 'to'>;
  ExceptionDays: undefined;
  SalonProfile: undefined;
  OpeningHours: undefined;
  BookingSettings: undefined;
  PublicPage: Optional<'step'>;
  Messages: undefined;
  Inbox: undefined;
  Account: undefined;
};

export type Routes = SalonRoutes & {
  SignIn: undefined;
  CreateSalon: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Help: undefined;
  Privacy: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type TabScreenProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<Routes>
>;

const NEEDS: Partial<Record<keyof Routes, Ability>> = {
  ClientMerge: 'manageClients',
  ClientImport: 'manageClients',
  DataExport: 'ownSalon',
  Services: 'manageSettings',
  ServiceForm: 'manageSettings',
  Team: 'manageTeam',
  Invite: 'manageTeam',
  Member: 'manageTeam',
  MemberHours: 'manageTeam',
  MemberServices: 'manageTeam',
  ExceptionDays: 'recordExceptionDays',
  SalonProfile: 'manageSettings',
  OpeningHours: 'manageSettings',
  BookingSettings: 'manageSettings',
  Messages: 'manageSettings',
};

export const canOpen = (me: Staff, route: keyof Routes) =>
  can(me, NEEDS[route] ?? 'work');
