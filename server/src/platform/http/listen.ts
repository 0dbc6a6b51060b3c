import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { OperatorError } from '../operatorError';

/** `prefix` starts the names of the settings that `host` and `port` came from. */
export async function listen(host: string, port: number, prefix = ''): Promise<Server> {
  // Longer than the idle limit of common proxies, which otherwise reuse a connection just as it closes.
  const server = createServer({ keepAliveTimeout: 72_000 }).listen({ host, port, backlog: 4_096 });
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE')
      throw new OperatorError(`Port ${port} is already in use; stop what uses it, or set ${prefix}PORT to another.`);
    if (code === 'EACCES')
      throw new OperatorError(`This user may not open port ${port}; set ${prefix}PORT to one above 1023.`);
    throw new OperatorError(`${prefix}HOST must be an address of this machine, such as 127.0.0.1, not "${host}".`);
  }
}
