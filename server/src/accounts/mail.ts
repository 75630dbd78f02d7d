import type { Config } from '../config';
import type { Db } from '../db/schema';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { isUnclaimed } from './accounts';

const SMTP_PATIENCE_MS = 8000;

/** Until a new install is claimed, its codes stay on the console even if mail is set up. */
export async function sendsMail(db: Db, config: Config): Promise<boolean> {
  return config.SMTP_URL !== undefined && !(await isUnclaimed(db, config));
}

export async function deliverCode(
  { db, config, print, log }: Services,
  email: string,
  code: string,
): Promise<void> {
  if (!(await sendsMail(db, config)))
    return print(`Sign-in code for ${email}: ${code}`);
  const { default: nodemailer } = await import('nodemailer');
  const url = new URL(config.SMTP_URL ?? '');
  for (const wait of ['connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    url.searchParams.set(wait, String(SMTP_PATIENCE_MS));
  const login = decodeURIComponent(url.username);
  try {
    await nodemailer.createTransport(url.href).sendMail({
      from: config.MAIL_FROM ?? {
        name: 'Tableside',
        address: login.includes('@') ? login : `tableside@${url.hostname}`,
      },
      to: email,
      subject: 'Your Tableside sign-in code',
      text: `Your sign-in code is ${code}. It works once, for 10 minutes.\n\nIf you did not ask for it, you can ignore this message.\n`,
    });
  } catch (error) {
    log.error(
      { reason: (error as Error).message },
      'a sign-in code could not be mailed',
    );
    throw new ApiError(
      502,
      'mail_failed',
      'The code could not be mailed. Try again, or ask the admin to check SMTP_URL.',
    );
  }
}
