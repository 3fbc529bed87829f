import { resolve } from 'node:path';

import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

export function createMediaStorage(mediaDirectory: string): Disk {
  return new Disk(new FSDriver({ location: resolve(mediaDirectory), visibility: 'private' }));
}
