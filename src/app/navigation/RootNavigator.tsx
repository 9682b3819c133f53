import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { AddFoodScreen } from '@/features/add-food/ui/screens/AddFoodScreen';
import { AddSavedMealFoodScreen } from '@/features/add-food/ui/screens/AddSavedMealFoodScreen';
import { AskScreen } from '@/features/ask/ui/screens/AskScreen';
import { BackupScreen } from '@/features/backup/ui/screens/BackupScreen';
import { CreateBackupScreen } from '@/features/backup/ui/screens/CreateBackupScreen';
import { DeleteDataScreen } from '@/features/backup/ui/screens/DeleteDataScreen';
import { RestoreScreen } from '@/features/backup/ui/screens/RestoreScreen';
import { ImportExportScreen } from '@/features/csv-import-export/ui/screens/ImportExportScreen';
import { FastingScreen } from '@/features/fasting/ui/screens/FastingScreen';
import { JournalSearchScreen } from '@/features/journal/ui/screens/JournalSearchScreen';
import { ReviewScreen } from '@/features/meal-editor/ui/screens/ReviewScreen';
import { useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { useSavedMealDraftStore } from '@/features/meals/application/savedMealDraftStore';
import { OnboardingScreen } from '@/features/onboarding/ui/screens/OnboardingScreen';
import { ReflectionScreen } from '@/features/reflections/ui/screens/ReflectionScreen';
import { RemindersScreen } from '@/features/reminders/ui/screens/RemindersScreen';
import { SavedMealEditorScreen } from '@/features/saved-meals/ui/screens/SavedMealEditorScreen';
import { AboutScreen } from '@/features/settings/ui/screens/AboutScreen';
import { AppearanceScreen } from '@/features/settings/ui/screens/AppearanceScreen';
import { TargetsScreen } from '@/features/settings/ui/screens/TargetsScreen';
import { AiSettingsScreen } from '@/features/subscription/ui/screens/AiSettingsScreen';
import { PaywallScreen } from '@/features/subscription/ui/screens/PaywallScreen';
import { PrivacyScreen } from '@/features/subscription/ui/screens/PrivacyScreen';
import { SubscriptionScreen } from '@/features/subscription/ui/screens/SubscriptionScreen';
import { TermsScreen } from '@/features/subscription/ui/screens/TermsScreen';
import { DayScreen } from '@/features/today/ui/screens/DayScreen';
import { WeightScreen } from '@/features/weight/ui/screens/WeightScreen';
import type { StackRoutes } from '@/shared/navigation/routes';
import { useTheme } from '@/shared/styles/theme';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();
const FROM_BOTTOM = { animation: 'slide_from_bottom', animationDuration: 250 } as const;

/** Reopens the drafts that were unsaved when the system killed the app. */
function getInitialState() {
  const { draft, isDirty } = useMealDraftStore.getState();
  const mealRoute =
    draft.items.length > 0 ? { name: 'Review' } : { name: 'AddFood', params: { tab: 'manual' } };
  const routes = [
    ...(isDirty ? [mealRoute] : []),
    ...(useSavedMealDraftStore.getState().isDirty ? [{ name: 'SavedMealEditor' }] : []),
  ];
  if (routes.length === 0) return undefined;
  return { index: routes.length, routes: [{ name: 'Tabs' }, ...routes] };
}

export function RootNavigator({ isOnboarded }: { isOnboarded: boolean }) {
  const { colors, isDark } = useTheme();
  const [initialState] = useState(getInitialState);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Day" component={DayScreen} />
            <Stack.Screen name="AddFood" component={AddFoodScreen} options={FROM_BOTTOM} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="SavedMealEditor" component={SavedMealEditorScreen} />
            <Stack.Screen
              name="AddSavedMealFood"
              component={AddSavedMealFoodScreen}
              options={FROM_BOTTOM}
            />
            <Stack.Screen name="Fasting" component={FastingScreen} />
            <Stack.Screen name="Weight" component={WeightScreen} />
            <Stack.Screen name="Reflection" component={ReflectionScreen} />
            <Stack.Screen name="JournalSearch" component={JournalSearchScreen} />
            <Stack.Screen name="Ask" component={AskScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} options={FROM_BOTTOM} />
            <Stack.Screen name="Subscription" component={SubscriptionScreen} />
            <Stack.Screen name="AiSettings" component={AiSettingsScreen} />
            <Stack.Screen name="Terms" component={TermsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Targets" component={TargetsScreen} />
            <Stack.Screen name="Appearance" component={AppearanceScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="CreateBackup" component={CreateBackupScreen} />
            <Stack.Screen name="ImportExport" component={ImportExportScreen} />
            <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen
          name="Restore"
          component={RestoreScreen}
          navigationKey={String(isOnboarded)}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
