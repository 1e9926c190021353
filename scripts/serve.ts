import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a web build on this machine only. Any address under `basePath` that is not a file gets index.html. */
export function serve(folder: string, port = 0, basePath = ''): Promise<{ url: string; server: Server }> {
  const files = sirv(folder, { single: true, ignores: false, dev: true });
  const server = createServer((request, response) => {
    if (!request.url?.startsWith(`${basePath}/`)) return void response.writeHead(404).end();
    request.url = request.url.slice(basePath.length);
    files(request, response);
  });
  return new Promise((resolve) =>
    server.listen(port, '127.0.0.1', () =>
      resolve({ url: `http://localhost:${(server.address() as AddressInfo).port}${basePath}`, server }),
    ),
  );
}

if (require.main === module)
  void serve('dist', Number(process.env.PORT ?? 8080)).then(({ url }) => console.log(`Serving dist/ at ${url}`));
