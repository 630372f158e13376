import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { RecordType } from '../../features/records/model';
import type { RangeSelection } from '../../shared/dates/dateRange';
import type { LocalDate } from '../../shared/dates/localDate';

export type TabRoutes = {
  Today: undefined;
  /** With `date`, Log opens its calendar on that day. */
  Log: { date: LocalDate } | undefined;
  Trends: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PlanForm: undefined;
  EarlierPlans: undefined;
  /** `doseId` edits a saved dose. `date` presets the date of a new one. */
  DoseForm: { doseId?: string; date?: LocalDate } | undefined;
  /** With `isEditing`, picking a free date moves the entry. Otherwise it starts a new entry. */
  BodyForm: { date?: LocalDate; isEditing?: boolean } | undefined;
  Export: { selection: RangeSelection; types: readonly RecordType[] } | undefined;
  Reminders: undefined;
  Backups: undefined;
  ClearData: undefined;
  About: undefined;
  Licenses: undefined;
  DamagedFile: undefined;
  NewerVersion: undefined;
  WipeIncomplete: undefined;
  RenderError: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<RootRoutes>
>;

export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation();
}
