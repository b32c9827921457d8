// The production entry: reads the settings, starts the server and stops it on a
// signal.

import { readSettings, SettingsError, type Settings } from './config/settings';
import { createLogger } from './logger';
import { createSmtpMailer } from './services/mail/smtpMailer';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 20_000;

function readSettingsOrExit(): Settings {
  try {
    return readSettings(process.env);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

const settings = readSettingsOrExit();
const logger = createLogger(settings.logLevel);

// Also receives a failed start. Node.js would print the error unredacted.
process.on('uncaughtException', error => {
  logger.fatal({ err: error }, 'Server failed');
  process.exit(1);
});

const { smtpUrl, mailFrom } = settings;
const mailer = smtpUrl && mailFrom ? createSmtpMailer(smtpUrl, mailFrom) : null;
const server = await startServer({ settings, mailer, logger });

async function stopServer(signal: NodeJS.Signals): Promise<void> {
  logger.info({ signal }, 'Server stopping');
  setTimeout(() => {
    logger.fatal({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

process.on('SIGTERM', stopServer).on('SIGINT', stopServer);
logger.info({ url: server.url }, 'Server listening');
