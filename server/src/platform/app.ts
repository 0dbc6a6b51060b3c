import { constants } from 'node:fs';
import { access, mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import { sweepExpired } from './auth/sweep';
import { Tokens } from './auth/tokens';
import { type Change, commitChange } from './change';
import type { Clock } from './clock';
import type { Config } from './config';
import { type Db, openDatabase } from './database/database';
import type { Driver } from './database/driver';
import { Dispatcher } from './events/dispatcher';
import type { Feature } from './feature';
import { Live } from './live/live';
import { createLog } from './log';
import { type SendMail, smtpSender } from './mail';
import { openStorage } from './openStorage';
import { OperatorError } from './operatorError';
import { storedSecret } from './secrets';
import { keepingForBackups } from './setAside';
import type { Storage } from './storage';
import { Translators } from './translation';

interface Parts {
  db: Db;
  driver: Driver;
  log: Logger;
  secret: string;
  storage: Storage;
}

/** What routes, jobs and commands work with. It holds no state that matters: that is all in the database. */
export class App {
  readonly config: Config;
  readonly clock: Clock;
  readonly features: Feature[];
  readonly db: Db;
  readonly driver: Driver;
  readonly log: Logger;
  readonly storage: Storage;
  /** Absent until SMTP is configured. */
  readonly sendMail: SendMail | undefined;
  readonly translators: Translators;
  readonly tokens: Tokens;
  readonly live: Live;
  readonly dispatcher: Dispatcher;
  /** Set once the server has been told to stop. */
  draining = false;

  static async open(config: Config, clock: Clock, features: Feature[]): Promise<App> {
    await prepareFolder(config.dataDir);
    const log = createLog(config.logLevel);
    const storage = await openStorage(config);
    const { db, driver } = await openDatabase(config, log);
    return new App(config, clock, features, { db, driver, log, storage, secret: await storedSecret(db, 'signing') });
  }

  private constructor(config: Config, clock: Clock, features: Feature[], { db, driver, log, secret, storage }: Parts) {
    this.config = config;
    this.clock = clock;
    this.features = features;
    this.db = db;
    this.driver = driver;
    this.log = log;
    this.storage = keepingForBackups(storage);
    this.sendMail = smtpSender(config);
    this.translators = new Translators(config.engine, log);
    this.tokens = new Tokens(secret);
    this.live = new Live(this);
    this.dispatcher = new Dispatcher(this, [sweepExpired, ...features.flatMap((feature) => feature.jobs ?? [])]);
  }

  write<T>(work: (change: Change) => Promise<T>): Promise<T> {
    return commitChange(this, work);
  }

  async close(): Promise<void> {
    await this.dispatcher.stop();
    await this.live.stop();
    await this.driver.end();
  }
}

export async function prepareFolder(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch {
    throw new OperatorError(`The data folder ${dataDir} cannot be written to; set DATA_DIR to a folder that can.`);
  }
}
