import { rmSync } from 'node:fs';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { inTransaction, withConnection } from '../server/src/platform/database/driver';
import { openEmbedded } from '../server/src/platform/database/embedded';
import { outageOf } from '../server/src/platform/outage';
import { aSmallDisk, fill } from './support/disk';

const add = 'update counter set n = n + $1';
const writes = {
  'a statement': (driver) => withConnection(driver, (connection) => connection.query(add, [1])),
  'a transaction': (driver) => inTransaction(driver, (connection) => connection.query(add, [1])),
};

test.for(Object.keys(writes))(
  'the embedded database has no room to log %s, and recovers once it has',
  async (kind, context) => {
    const disk = aSmallDisk(context);
    const driver = await openEmbedded(disk, pino({ level: 'error' }));
    onTestFinished(() => driver.end());
    const query = (text) => withConnection(driver, (connection) => connection.query(text));
    await query('create table counter as select 10 as n');

    const filler = fill(disk);
    // After this, the next write needs a new segment of the log.
    await query('select pg_switch_wal()');
    const failure = await writes[kind](driver).catch((error) => error);
    expect([failure.severity, outageOf(failure)]).toEqual(['PANIC', 'storage_full']);
    expect(await query('select 1').catch(outageOf)).toBe('storage_full');

    rmSync(filler);
    await writes[kind](driver);
    expect((await query('select n from counter')).rows).toEqual([{ n: 11 }]);
  },
);
