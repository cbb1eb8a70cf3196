import { Platform } from 'react-native';

// React Native then ends each Animated animation at once, so no frame renders outside act().
Object.assign(Platform.constants, { isDisableAnimations: true });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
