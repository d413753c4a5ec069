import type { FlagStorage } from 'app/services/flagStorage';

export class FakeFlagStorage implements FlagStorage {
  flags: object = {};

  async readFlags(): Promise<object> {
    return this.flags;
  }

  async writeFlags(flags: object): Promise<void> {
    this.flags = flags;
  }

  async deleteFlags(): Promise<void> {
    this.flags = {};
  }
}
