export const DEFAULT_BUNDLER_PORT = 8081;

export interface DevPorts {
  bundler: number;
  server: number;
  mockServer: number;
  smtp: number;
}

/** Every port derives from the bundler's, so the app needs only the address that it loaded from. */
export function getDevPorts(bundlerPort: number): DevPorts {
  return {
    bundler: bundlerPort,
    server: bundlerPort - 1,
    mockServer: bundlerPort + 9,
    smtp: bundlerPort + 10,
  };
}

/** `bundlerAddress` is `host:port`. */
export function getDevUrls(bundlerAddress: string): { server: string; mockServer: string } {
  const { hostname, port } = new URL(`http://${bundlerAddress}`);
  const ports = getDevPorts(Number(port));
  return {
    server: `http://${hostname}:${ports.server}`,
    mockServer: `http://${hostname}:${ports.mockServer}`,
  };
}
