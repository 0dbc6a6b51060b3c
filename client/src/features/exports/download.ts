import { requestLine } from '@classroom/contract/api';
import type { Export } from '@classroom/contract/exports';
import { saving } from '@/device/saving';
import { server } from '@/device/server';
import { useCurrent } from '@/sync/account';
import { headersFor } from '@/sync/request';

export function download({ id, fileName }: Export): Promise<void> {
  const { path } = requestLine('GET /api/exports/:exportId', { params: { exportId: id } });
  return saving.saveDownload(fileName, server.url() + path, headersFor(useCurrent.getState().login ?? {}));
}
