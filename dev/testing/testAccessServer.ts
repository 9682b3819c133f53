import type { ApiSchemas } from '@/shared/api/apiClient';

import { createTestApi } from './createTestServices';

export type RequestHandler = (request: Request) => Response | Promise<Response>;

export const ACTIVE_ENTITLEMENT: ApiSchemas['Entitlement'] = {
  fullAccess: true,
  expiresAt: '2027-04-02T12:00:00Z',
  willRenew: true,
  usage: {
    scans: { used: 0, limit: 30, resetsOn: null },
    asks: { used: 0, limit: 50, resetsOn: null },
  },
};

const TOKEN_LIFETIME_SECONDS = 15 * 60;

export function createErrorResponse(
  status: number,
  code: ApiSchemas['ErrorCode'],
  resetsOn?: string,
): Response {
  return Response.json({ code, message: code, resetsOn }, { status });
}

function createToken(tokenNumber: number): string {
  const claims = { jti: tokenNumber, exp: Date.now() / 1000 + TOKEN_LIFETIME_SECONDS };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

/** Answers `/installs/token` and `/entitlement`, and passes other requests to `handleRequest`. */
export function createTestAccessServer(
  handleRequest: RequestHandler = () => createErrorResponse(404, 'not_found'),
) {
  const server = {
    entitlement: ACTIVE_ENTITLEMENT,
    /** While false, token requests get a 503, as during a store outage. */
    isStoreAvailable: true,
    tokenRequests: [] as ApiSchemas['TokenRequest'][],
    api: createTestApi(async (request): Promise<Response> => {
      const { pathname } = new URL(request.url);
      if (pathname === '/entitlement') return Response.json(server.entitlement);
      if (pathname !== '/installs/token') return handleRequest(request);
      server.tokenRequests.push(await request.json());
      if (!server.isStoreAvailable) return createErrorResponse(503, 'unavailable');
      return Response.json({ token: createToken(server.tokenRequests.length) });
    }),
  };
  return server;
}
