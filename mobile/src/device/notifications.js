import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'firmware';

// There is no sound, because the phone's audio may be feeding a mixing desk. Android shows a banner
// only if the notification vibrates instead, which `shouldPlaySound` has to allow.
const ALERT_STYLE = { sound: false, vibrate: [0, 200] };
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export const notifications = {
  /** Prompts if the system still allows it, and resolves to whether notifications are permitted. */
  async requestPermission() {
    // Android prompts only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Firmware updates',
      importance: Notifications.AndroidImportance.HIGH,
      sound: null,
    });
    const { granted } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
    return granted;
  },

  async showNotification({ title, body }) {
    // Without a handler, nothing shows while the app is in the foreground.
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    await Notifications.scheduleNotificationAsync({
      content: { title, body, ...ALERT_STYLE },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  /** Returns the function that unsubscribes. */
  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
    return () => subscription.remove();
  },
};
