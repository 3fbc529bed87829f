import type { Disk } from 'flydrive';
import type { Logger } from 'pino';

import { createIdentityProviders, type IdentityProviders } from './auth/oauth/identity-providers';
import type { Config } from './config';
import { createLogger } from './logger';
import { createMailer, type SendMail } from './mail/mailer';
import { createMediaStorage } from './storage/media-storage';

/** The dependencies for which the dev entry and the tests can hand in a stand-in. */
export interface Adapters {
  logger: Logger;
  storage: Disk;
  getNow: () => Date;
  identityProviders: IdentityProviders;
  sendMail: SendMail | undefined;
}

export function createAdapters(config: Config): Adapters {
  return {
    logger: createLogger(config.LOG_LEVEL),
    storage: createMediaStorage(config.MEDIA_DIRECTORY),
    getNow: () => new Date(),
    identityProviders: createIdentityProviders(config),
    sendMail: createMailer(config),
  };
}
