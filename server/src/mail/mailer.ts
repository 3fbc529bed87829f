import { createTransport } from 'nodemailer';

import type { Config } from '../config';

export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<void>;

/** Returns `undefined` when `SMTP_URL` is not set. */
export function createMailer({ SMTP_URL, MAIL_FROM }: Config): SendMail | undefined {
  if (!SMTP_URL) return undefined;

  const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
  return async (mail) => {
    await transport.sendMail(mail);
  };
}
