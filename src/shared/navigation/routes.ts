import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { LocalDate } from '../utils/dates';

export type AddFoodTab = 'search' | 'barcode' | 'manual' | 'saved' | 'describe' | 'photo' | 'label';

export interface AddFoodParams {
  tab?: AddFoodTab;
  /** The 14-digit key of an unmatched scan, for the Manual and Label tabs. */
  barcode?: string;
}

export type TabRoutes = {
  Today: undefined;
  Journal: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Day: { date: LocalDate };
  AddFood: AddFoodParams | undefined;
  Review: undefined;
  SavedMealEditor: undefined;
  AddSavedMealFood: AddFoodParams | undefined;
  Fasting: undefined;
  Weight: undefined;
  Reflection: { date: LocalDate };
  JournalSearch: undefined;
  Ask: undefined;
  Paywall: undefined;
  Subscription: undefined;
  AiSettings: undefined;
  Terms: undefined;
  Privacy: undefined;
  Targets: undefined;
  Appearance: undefined;
  Reminders: undefined;
  Backup: undefined;
  CreateBackup: undefined;
  Restore: undefined;
  ImportExport: undefined;
  DeleteData: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
