import { useServices, type Services } from '@/shared/services/services';

import { createApiSession, type ApiSession } from '../infrastructure/apiSession';

const sessions = new WeakMap<Services, ApiSession>();

function getApiSession(services: Services): ApiSession {
  const session = sessions.get(services) ?? createApiSession(services);
  sessions.set(services, session);
  return session;
}

/** Every caller gets the same session, and so shares its token and entitlement. */
export function useApiSession(): ApiSession {
  return getApiSession(useServices());
}
