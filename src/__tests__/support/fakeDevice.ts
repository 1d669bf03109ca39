const MB = 1024 * 1024;

/** AsyncStorage with Android's limits, and with each write standing alone as on iOS. */
class FakeDisk {
  values = new Map<string, string>();
  readsFail = false;
  isFull = false;
  afterWrite = () => {};

  reset(values: Iterable<[string, string]> = []) {
    Object.assign(this, {
      values: new Map(values),
      readsFail: false,
      isFull: false,
      afterWrite() {},
    });
  }

  size = () => [...this.values.values()].reduce((sum, text) => sum + text.length, 0);
  data = (type: string) => JSON.parse(this.values.get(`mental-math/${type}`) ?? '{}').data;

  private read(key: string) {
    const text = this.values.get(key) ?? null;
    if (this.readsFail || text?.length > 2 * MB) throw new Error('Cannot read');
    return text;
  }

  api = {
    getItem: async (key) => this.read(key),
    multiGet: async (keys) => keys.map((key) => [key, this.read(key)]),
    setItem: async (key, text) => {
      const growth = text.length - (this.values.get(key)?.length ?? 0);
      if (this.isFull || this.size() + growth > 6 * MB) throw new Error('Disk is full');
      this.values.set(key, text);
      this.afterWrite();
    },
    removeItem: async (key) => {
      this.values.delete(key);
      this.afterWrite();
    },
  };
}

export const disk = new FakeDisk();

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
  store: null,
  /** What the device was asked to play or to do with its vibrator. */
  calls: [] as string[],
  audioMode: undefined,
  uuid: () => `11111111-1111-4111-8111-${String(++uuids).padStart(12, '0')}`,

  nativeModule: (name: string) =>
    name === 'LocalTimeZone'
      ? { utcOffsetMinutes: () => utcOffsetMinutes(device.timeZone) }
      : device.store,

  audio: {
    async setAudioModeAsync(mode) {
      device.audioMode = mode;
    },
    createAudioPlayer() {
      device.calls.push('load');
      return { seekTo: async () => {}, play: () => device.calls.push('play') };
    },
  },

  haptics: {
    ImpactFeedbackStyle: { Light: 'light' },
    NotificationFeedbackType: { Error: 'error' },
    impactAsync: async (style) => device.calls.push(style),
    notificationAsync: async (type) => device.calls.push(type),
  },
};
