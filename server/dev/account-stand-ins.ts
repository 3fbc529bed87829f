import { SIGN_IN_PROVIDERS } from '@riffle/domain';
import { Router } from 'express';

import type { Adapters } from '../src/adapters';
import type { SendMail } from '../src/mail/mailer';
import { startLocalIdentityProvider } from './local-identity-provider';

interface AccountStandIns {
  adapters: Pick<Adapters, 'identityProviders' | 'sendMail'>;
  /** Serves the providers' authorization pages on the API's port, which a phone can reach. */
  router: Router;
}

const printMail: SendMail = async ({ to, subject, text }) => {
  console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
};

/** Keeps what the environment configured in `adapters`, and stands in for the rest. */
export async function startAccountStandIns(adapters: Adapters): Promise<AccountStandIns> {
  const router = Router();
  const identityProviders = { ...adapters.identityProviders };

  for (const name of SIGN_IN_PROVIDERS.filter((candidate) => !identityProviders[candidate])) {
    const claims = { sub: 'sam', email: `sam@${name}.example`, name: 'Sam Rivera' };
    const { provider, server } = await startLocalIdentityProvider(
      `https://${name}.example`,
      claims,
    );
    router.use(`/dev/${name}`, server.service.requestHandler);
    identityProviders[name] = { ...provider, authorizationUrl: `/dev/${name}/authorize` };
  }

  return { adapters: { identityProviders, sendMail: adapters.sendMail ?? printMail }, router };
}
