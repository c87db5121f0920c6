import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { parsePushMessage, type Push, type PushPermission } from './push';

// The server sends this identifier with every push.
const ANDROID_CHANNEL_ID = 'alerts';
const HAS_PROMPTED_KEY = 'wickline.hasPromptedForPush';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Strategy alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PushPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'denied') return status;
  // Android 13 and later report "denied" before the first prompt too.
  const hasPrompted = (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) !== null;
  return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PushPermission> {
  // Android shows no prompt for an app that has no channel.
  await createAndroidChannel();
  await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
  return getPermission();
}

export function createDevicePush(): Push {
  return {
    getPermission,
    requestPermission,
    openSettings: () => Linking.openSettings(),

    async getToken() {
      // Before Android 13 the permission is granted without a prompt.
      await createAndroidChannel();
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    async unregister() {
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    onTokenChange(handler) {
      // Reading the token also fires the listener, so a handler that reads it would loop.
      let lastToken: string | undefined;
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === lastToken) return;
        lastToken = data;
        handler();
      });
      return () => subscription.remove();
    },

    onReceive(handler) {
      Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        handler(parsePushMessage(request.content.data)),
      );
      return () => {
        subscription.remove();
        Notifications.setNotificationHandler(null);
      };
    },

    onOpen(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        handler(parsePushMessage(notification.request.content.data));
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
