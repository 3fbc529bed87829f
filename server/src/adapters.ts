import type { Disk } from 'flydrive';
import type { Logger } from 'pino';

import { createIdentityProviders, type IdentityProviders } from './auth/oauth/identity-providers';
import type { Config } from './config';
import { createContentProcessor } from './extraction/content-processor';
import { createThreadPools, type ThreadPools } from './extraction/threads/thread-pools';
import type { ContentProcessor } from './extraction/types';
import { createLogger } from './logger';
import { createMailer, type SendMail } from './mail/mailer';
import { createMediaStorage } from './storage/media-storage';

/** The dependencies for which the dev entry and the tests can hand in a stand-in. */
export interface Adapters {
  logger: Logger;
  storage: Disk;
  threadPools: ThreadPools;
  contentProcessor: ContentProcessor;
  getNow: () => Date;
  identityProviders: IdentityProviders;
  sendMail: SendMail | undefined;
}

export function createAdapters(config: Config): Adapters {
  const threadPools = createThreadPools();
  return {
    logger: createLogger(config.LOG_LEVEL),
    storage: createMediaStorage(config.MEDIA_DIRECTORY),
    threadPools,
    contentProcessor: createContentProcessor(config, threadPools),
    getNow: () => new Date(),
    identityProviders: createIdentityProviders(config),
    sendMail: createMailer(config),
  };
}
