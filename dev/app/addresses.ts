import Constants from 'expo-constants';
import { Platform } from 'react-native';

// On a phone, localhost is the phone: the servers run on the host that serves the bundle.
const host =
  Platform.OS === 'web'
    ? window.location.hostname
    : Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

export const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:8000`;
export const standInsUrl = process.env.EXPO_PUBLIC_STAND_INS_URL ?? `http://${host}:8900`;
