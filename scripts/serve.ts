import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a web build on this machine only. Any address that is not a file gets index.html. */
export function serve(folder: string, port = 0): Promise<{ url: string; server: Server }> {
  const server = createServer(sirv(folder, { single: true, dev: true }));
  return new Promise((resolve) =>
    server.listen(port, '127.0.0.1', () =>
      resolve({ url: `http://localhost:${(server.address() as AddressInfo).port}`, server }),
    ),
  );
}

if (require.main === module)
  void serve('dist', Number(process.env.PORT ?? 8080)).then(({ url }) => console.log(`Serving dist/ at ${url}`));
