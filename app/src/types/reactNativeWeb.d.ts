import 'react-native';

// What react-native-web adds to React Native's types.
declare module 'react-native' {
  interface ViewStyle {
    visibility?: 'hidden';
  }

  interface ViewProps {
    inert?: boolean;
  }

  interface PressableProps {
    delayPressOut?: number;
  }
}
