import { type AnyInput, type Api, type Name, type Query, refusalFrom, requestLine } from '@classroom/contract/api';
import type { Photo } from '@classroom/contract/photos';
import { putFile } from '@/device/files';
import { server } from '@/device/server';
import { type Login, useCurrent } from './account';
import { createEmitter } from './emitter';
import { endRememberedLogin } from './endingLogin';
import { isRefusal, NoAnswerError } from './failures';
import { type Credentials, exchange, headersFor, request } from './request';

export { isNoAnswer, isRefusal } from './failures';

const UPLOAD_STALL_MS = 45_000;

/** The server no longer accepts this login. */
export const loginRefused = createEmitter<Login>();

async function asCurrentLogin<T>(send: (credentials: Credentials) => Promise<T>): Promise<T> {
  const { login } = useCurrent.getState();
  // A browser may still hold the cookie of whoever signed out offline. It must neither be used nor replaced.
  if (!login) await endRememberedLogin();
  try {
    const reply = await send(login ?? {});
    if (login && useCurrent.getState().login?.userId !== login.userId) throw new NoAnswerError('The account changed');
    return reply;
  } catch (error) {
    if (login && isRefusal(error, 'signed_out')) loginRefused.emit(login);
    throw error;
  }
}

/** For shared code that holds a name and an input whose types were checked by its own caller. */
export function callEndpoint(name: Name, input?: AnyInput): Promise<unknown> {
  return asCurrentLogin((credentials) => request(credentials, name, input));
}

/** Calls an endpoint as whoever is signed in. Fails with an `ApiError` for a refusal, or else a `NoAnswerError`. */
export const api = callEndpoint as Api;

export interface PhotoUpload {
  photoId: string;
  /** A file on the device, or in a browser a `blob:` or `data:` address. */
  uri: string;
  query: Query<'PUT /api/photos/:photoId'>;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export function uploadPhoto({ photoId, uri, query, onProgress, signal }: PhotoUpload): Promise<Photo> {
  const { path } = requestLine('PUT /api/photos/:photoId', { params: { photoId }, query });
  return asCurrentLogin((credentials) =>
    exchange({ waitMs: UPLOAD_STALL_MS, signal }, async (stopped, stillMoving) => {
      const { status, body } = await putFile(uri, {
        url: server.url() + path,
        headers: { ...headersFor(credentials), 'content-type': 'application/octet-stream' },
        signal: stopped,
        onProgress(fraction) {
          stillMoving();
          onProgress?.(fraction);
        },
      });
      if (status >= 300) throw refusalFrom(body);
      return JSON.parse(body) as Photo;
    }),
  );
}
