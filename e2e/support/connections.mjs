// Loaded into a server before its own code. It prints each host that the process tries to reach, and stops the attempt.
import dgram from 'node:dgram';
import dns from 'node:dns';
import { syncBuiltinESMExports } from 'node:module';
import net from 'node:net';

const LOOPBACK = /^(localhost|127\.0\.0\.1|::1)$/;

function watch(owner, method, hostIn) {
  const original = owner[method];
  owner[method] = function (...args) {
    const host = hostIn(...args);
    console.log(`Attempt: ${method} ${host}`);
    if (!LOOPBACK.test(host)) throw new Error('No test may reach another host');
    return original.apply(this, args);
  };
}

// HTTP, fetch, TLS, SMTP and Postgres all end here. Node passes its own calls' arguments as one array.
watch(net.Socket.prototype, 'connect', (first, host) => {
  const options = [first].flat()[0];
  return (typeof options === 'object' ? options.host : typeof host === 'string' && host) || 'localhost';
});
watch(dgram.Socket.prototype, 'send', () => 'datagram');
for (const owner of [dns, dns.promises, dns.Resolver.prototype, dns.promises.Resolver.prototype]) {
  for (const method of Object.getOwnPropertyNames(owner).filter((name) => /^(lookup|resolve|reverse)/.test(name)))
    watch(owner, method, (name) => name);
}
syncBuiltinESMExports();
