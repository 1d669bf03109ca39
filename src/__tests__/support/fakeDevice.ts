const offsetFormats = new Map<string, Intl.DateTimeFormat>();

function utcOffsetMinutes(timeZone: string) {
  if (!offsetFormats.has(timeZone)) {
    offsetFormats.set(
      timeZone,
      new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' })
    );
  }
  const [, sign = '+', hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormats.get(timeZone).format(Date.now())) ?? [];
  return Number(`${sign}1`) * (60 * Number(hours) + Number(minutes));
}

let uuids = 0;

export const device = {
  timeZone: 'Europe/Berlin',
  /** The native side of billing, if the build has one. */
  billing: null,
  /** What the device was asked to play or to do with its vibrator. */
  calls: [] as string[],
  audioMode: undefined,
  isSilent: false,
  uuid: () => `11111111-1111-4111-8111-${String(++uuids).padStart(12, '0')}`,

  nativeModule: (name: string) =>
    name === 'LocalTimeZone'
      ? { utcOffsetMinutes: () => utcOffsetMinutes(device.timeZone), firstWeekday: () => 1 }
      : device.billing,

  audio: {
    async setAudioModeAsync(mode) {
      device.audioMode = mode;
    },
    createAudioPlayer() {
      device.calls.push('load');
      // As on Android: once started, a player sounds on a seek, and only `play` checks the ringer.
      let isStarted = false;
      return {
        pause: () => (isStarted = false),
        seekTo: async () => isStarted && device.calls.push('play'),
        play() {
          if (device.isSilent || isStarted) return;
          isStarted = true;
          device.calls.push('play');
        },
      };
    },
  },

  haptics: {
    ImpactFeedbackStyle: { Light: 'light' },
    NotificationFeedbackType: { Error: 'error' },
    AndroidHaptics: { Keyboard_Tap: 'keyboard-tap', Reject: 'reject', Long_Press: 'long-press' },
    performAndroidHapticsAsync: async (type) => device.calls.push(type),
    impactAsync: async (style) => device.calls.push(style),
    notificationAsync: async (type) => device.calls.push(type),
  },
};
