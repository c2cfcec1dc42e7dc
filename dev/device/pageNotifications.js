import './pageNotifications.css';

const DISPLAY_DURATION_MS = 5000;

/** Draws a system notification's banner on the page. Taps pass through it to the app. */
export const pageNotifications = {
  requestPermission: async () => true,

  async showNotification({ title, body }) {
    const heading = Object.assign(document.createElement('strong'), { textContent: title });
    const banner = Object.assign(document.createElement('div'), {
      className: 'system-notification',
      role: 'status',
      ariaLabel: 'Notification',
    });
    banner.append(heading, body);
    document.body.append(banner);
    setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
  },

  subscribeToTaps: () => () => {},
};
