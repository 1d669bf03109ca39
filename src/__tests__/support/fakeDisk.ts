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
