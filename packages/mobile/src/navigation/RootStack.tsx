// The app's one stack. Until onboarding is complete it holds only that screen.

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSetting } from '../hooks/useStores';
import { ModerationQueueScreen } from '../screens/admin/ModerationQueueScreen';
import { ModerationReviewScreen } from '../screens/admin/ModerationReviewScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { AboutScreen } from '../screens/main/AboutScreen';
import { AlertCategoriesScreen } from '../screens/main/AlertCategoriesScreen';
import { AutomationGuidesScreen } from '../screens/main/AutomationGuidesScreen';
import { CameraDetailScreen } from '../screens/main/CameraDetailScreen';
import { CountryPickerScreen } from '../screens/main/CountryPickerScreen';
import { CountryRulesScreen } from '../screens/main/CountryRulesScreen';
import { EditReportScreen } from '../screens/main/EditReportScreen';
import { EventDetailScreen } from '../screens/main/EventDetailScreen';
import { InviteScreen } from '../screens/main/InviteScreen';
import { MapScreen } from '../screens/main/MapScreen';
import { MyReportsScreen } from '../screens/main/MyReportsScreen';
import { PlaceDetailScreen } from '../screens/main/PlaceDetailScreen';
import { ReportScreen } from '../screens/main/ReportScreen';
import { ReportProblemScreen } from '../screens/main/ReportProblemScreen';
import { RoutePreviewScreen } from '../screens/main/RoutePreviewScreen';
import { SearchScreen } from '../screens/main/SearchScreen';
import { SettingsScreen } from '../screens/main/SettingsScreen';
import { SpeedometerScreen } from '../screens/main/SpeedometerScreen';
import type { StackParams } from '../screens/types';

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack() {
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  return (
    <Stack.Navigator
      screenOptions={{
        animation: 'slide_from_right',
        // From iOS 26 a swipe anywhere goes back by default, which competes with maps.
        fullScreenGestureEnabled: false,
        headerShown: false,
        orientation: 'portrait_up',
      }}
    >
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Map" component={MapScreen} />
          <Stack.Screen
            name="Speedometer"
            component={SpeedometerScreen}
            options={{ orientation: 'all' }}
          />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
          <Stack.Screen name="CameraDetail" component={CameraDetailScreen} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
          <Stack.Screen name="RoutePreview" component={RoutePreviewScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="EditReport" component={EditReportScreen} />
          <Stack.Screen name="MyReports" component={MyReportsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="AlertCategories"
            component={AlertCategoriesScreen}
          />
          <Stack.Screen name="CountryPicker" component={CountryPickerScreen} />
          <Stack.Screen name="CountryRules" component={CountryRulesScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen
            name="AutomationGuides"
            component={AutomationGuidesScreen}
          />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          <Stack.Screen
            name="ModerationQueue"
            component={ModerationQueueScreen}
          />
          <Stack.Screen
            name="ModerationReview"
            component={ModerationReviewScreen}
          />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
