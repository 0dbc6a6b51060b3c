import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Api, createApi, type Name } from '@classroom/contract/api';
import type { Endpoint } from '@classroom/contract/endpoint';
import { endpoints } from '@classroom/contract/endpoints';
import type { Type } from 'arktype';
import pg from 'pg';
import { beforeAll } from 'vitest';
import { features } from '../features';
import type { App } from '../platform/app';
import { SettableClock } from '../platform/clock';
import { type Env, readConfig } from '../platform/config';
import { type RunningServer, startServer } from '../platform/server';

/** False on the embedded database, whose transactions never overlap and which only one process can open. */
export const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);

/** None in suites that hand their data to a real process, whose clock cannot be moved. */
const CLOCK_SHIFT = process.env.TEST_CLOCK ? Date.parse(process.env.TEST_CLOCK) - Date.now() : 0;

const exactReplies = new Map<Name, Type>();

/** Settings for an empty database and data folder. */
export async function freshSettings(): Promise<Env & { DATA_DIR: string }> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'classroom-test-'));
  if (!onPostgres) return { DATA_DIR };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(`${process.env.TEST_POSTGRES_URL}postgres`);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return { DATA_DIR, DATABASE_URL: process.env.TEST_POSTGRES_URL + name };
}

/** Fails the test on a reply that lacks a declared key, has an undeclared one, or holds a value of another type. */
function checkingReplies(api: Api): Api {
  const call = async (name: Name, input: never): Promise<unknown> => {
    const answer = await api(name, input);
    const { reply }: Endpoint = endpoints[name];
    if (!reply) return answer;
    const exact = exactReplies.get(name) ?? reply.in.onDeepUndeclaredKey('reject');
    exactReplies.set(name, exact);
    exact.assert(answer);
    return answer;
  };
  return call as Api;
}

/** The real server on a loopback port, with a clock that tests can move. */
export class TestServer {
  readonly clock = new SettableClock();
  readonly anonymous: Api = createApi(() => ({ baseUrl: this.url }));
  settings: Env = {};
  #running!: RunningServer;

  constructor() {
    this.clock.advance(CLOCK_SHIFT);
  }

  get app(): App {
    return this.#running.app;
  }

  get url(): string {
    return `http://127.0.0.1:${this.#running.port}`;
  }

  async start(settings: Env): Promise<this> {
    this.settings = settings;
    const config = readConfig({ PORT: '0', LOG_LEVEL: 'error', ...settings });
    this.#running = await startServer({ config, clock: this.clock, features });
    return this;
  }

  stop(): Promise<void> {
    return this.#running.stop();
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start(this.settings);
  }

  as(token: string): Api {
    return checkingReplies(createApi(() => ({ baseUrl: this.url, headers: { authorization: `Bearer ${token}` } })));
  }

  /** Resolves when every notification, job and live event that is due has gone out. */
  async settle(): Promise<void> {
    await this.app.dispatcher.settle();
    await this.app.live.settle();
  }
}

/** One server for a test file. `settings` is read when it starts, so an earlier `beforeAll` can provide addresses. */
export function useServer(settings: () => Env = () => ({})): TestServer {
  const server = new TestServer();
  beforeAll(async () => {
    await server.start({ ...(await freshSettings()), ...settings() });
    return async () => {
      await server.stop();
      await rm(server.app.config.dataDir, { recursive: true, force: true });
    };
  });
  return server;
}
