import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { RootStackParameters } from './types';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useSettingsStore } from '../features/settings/settingsStore';
import { AccountScreen } from '../screens/AccountScreen';
import { AlphabetScreen } from '../screens/AlphabetScreen';
import { CardMakerScreen } from '../screens/CardMakerScreen';
import { CardSavedScreen } from '../screens/CardSavedScreen';
import { ConsentScreen } from '../screens/ConsentScreen';
import { CopyModeScreen } from '../screens/CopyModeScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { JamoPracticeScreen } from '../screens/JamoPracticeScreen';
import { OnboardingConsentScreen } from '../screens/OnboardingConsentScreen';
import { OnboardingLanguageScreen } from '../screens/OnboardingLanguageScreen';
import { PhotoCropScreen } from '../screens/PhotoCropScreen';
import { PracticeScreen } from '../screens/PracticeScreen';
import { PremiumScreen } from '../screens/PremiumScreen';
import { PrintScreen } from '../screens/PrintScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TranslationScreen } from '../screens/TranslationScreen';
import { WriteItOutScreen } from '../screens/WriteItOutScreen';
import { WriteScreen } from '../screens/WriteScreen';

const Stack = createNativeStackNavigator<RootStackParameters>();

// The iOS back swipe starts anywhere on the screen, so it would capture a left-to-right stroke.
const CANVAS_OPTIONS: NativeStackNavigationOptions = { gestureEnabled: false };
const BOTTOM_SLIDE_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export function RootStack(): ReactNode {
  const isOnboarded = useSettingsStore((state) => state.consent.analytics !== null);

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={({ children, navigation }) => (
        <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
          {children}
        </ErrorBoundary>
      )}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Write" component={WriteScreen} />
          <Stack.Screen name="Translation" component={TranslationScreen} />
          <Stack.Screen name="CardSaved" component={CardSavedScreen} />
          <Stack.Screen name="Print" component={PrintScreen} />
          <Stack.Screen name="Alphabet" component={AlphabetScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Consent" component={ConsentScreen} />
          <Stack.Group screenOptions={CANVAS_OPTIONS}>
            <Stack.Screen name="Practice" component={PracticeScreen} />
            <Stack.Screen name="JamoPractice" component={JamoPracticeScreen} />
            <Stack.Screen name="CardMaker" component={CardMakerScreen} />
            <Stack.Screen name="WriteItOut" component={WriteItOutScreen} />
          </Stack.Group>
          <Stack.Group screenOptions={BOTTOM_SLIDE_OPTIONS}>
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="Premium" component={PremiumScreen} />
            <Stack.Screen name="PhotoCrop" component={PhotoCropScreen} />
            <Stack.Screen name="CopyMode" component={CopyModeScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen name="OnboardingLanguage" component={OnboardingLanguageScreen} />
          <Stack.Screen name="OnboardingConsent" component={OnboardingConsentScreen} />
        </>
      )}
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
