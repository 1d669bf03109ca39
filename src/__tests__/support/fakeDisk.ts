const MB = 1024 * 1024;

/** AsyncStorage with Android's limits, and with each write standing alone as on iOS. */
class FakeDisk {
  values = new Map<string, string>();
  readsFail = false;
  isFull = false;
  isReadOnly = false;
  capacity = 6 * MB;
  afterWrite = () => {};

  reset(values: Iterable<[string, string]> = []) {
    Object.assign(this, {
      values: new Map(values),
      readsFail: false,
      isFull: false,
      isReadOnly: false,
      capacity: 6 * MB,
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
      const hasRoom = !this.isFull && this.size() + growth <= this.capacity;
      if (this.isReadOnly || !hasRoom) throw new Error('Cannot write');
      this.values.set(key, text);
      this.afterWrite();
    },
    getAllKeys: async () => [...this.values.keys()],
    removeItem: (key) => this.api.multiRemove([key]),
    multiRemove: async (keys) => {
      if (this.isReadOnly) throw new Error('Cannot write');
      for (const key of keys) this.values.delete(key);
      this.afterWrite();
    },
  };
}

export const disk = new FakeDisk();
