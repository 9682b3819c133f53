import { generateKeyPairSync, randomUUID } from 'node:crypto';

import cors from 'cors';
import express, { Router } from 'express';
import { jwtVerify } from 'jose';

const PACKAGE_NAME = 'app.platenote.journal';
const PRODUCT_ID = 'full_access_3_months';
const CLIENT_EMAIL = 'platenote-dev@example.com';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const BILLING_PERIOD_MS = 91 * 24 * 60 * 60 * 1000;

interface Subscription {
  expiresAt: Date;
  isAcknowledged: boolean;
}

export interface MockPlayStore {
  router: Router;
  /** The contents of a service account's JSON key file that this mock accepts. */
  serviceAccountKey: string;
}

function createPurchaseResource({ expiresAt, isAcknowledged }: Subscription) {
  const isActive = expiresAt > new Date();
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: isActive ? 'SUBSCRIPTION_STATE_ACTIVE' : 'SUBSCRIPTION_STATE_EXPIRED',
    acknowledgementState: isAcknowledged
      ? 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
      : 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [
      {
        productId: PRODUCT_ID,
        expiryTime: expiresAt.toISOString(),
        autoRenewingPlan: { autoRenewEnabled: isActive },
      },
    ],
  };
}

/** The Play Developer API routes that the server calls, and the `/dev` routes for FakeBilling. */
export function createMockPlayStore(baseUrl: string): MockPlayStore {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const tokenUri = `${baseUrl}/token`;
  const accessToken = randomUUID();
  const subscriptions = new Map<string, Subscription>();
  const router = Router();

  router.param('purchaseToken', (_request, response, next, purchaseToken: string) => {
    response.locals.subscription = subscriptions.get(purchaseToken);
    if (response.locals.subscription) next();
    else response.status(404).json({ error: { code: 404, message: 'unknown purchaseToken' } });
  });

  router.post('/token', express.urlencoded(), async (request, response) => {
    try {
      const options = { issuer: CLIENT_EMAIL, audience: tokenUri };
      await jwtVerify(request.body.assertion, publicKey, options);
      response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3600 });
    } catch {
      response.status(400).json({ error: 'invalid_grant' });
    }
  });

  router.use(PURCHASES_PATH, (request, response, next) => {
    if (request.headers.authorization === `Bearer ${accessToken}`) next();
    else response.status(401).json({ error: { code: 401, message: 'invalid access token' } });
  });

  router.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:purchaseToken`, (_request, response) => {
    response.json(createPurchaseResource(response.locals.subscription));
  });

  router.post(
    `${PURCHASES_PATH}/subscriptions/${PRODUCT_ID}/tokens/:purchaseToken\\:acknowledge`,
    (_request, response) => {
      response.locals.subscription.isAcknowledged = true;
      response.status(204).end();
    },
  );

  router.use('/dev/subscriptions', cors());

  router.post('/dev/subscriptions', (_request, response) => {
    const purchaseToken = randomUUID();
    const expiresAt = new Date(Date.now() + BILLING_PERIOD_MS);
    subscriptions.set(purchaseToken, { expiresAt, isAcknowledged: false });
    response.json({ purchaseToken });
  });

  router.post('/dev/subscriptions/:purchaseToken/expire', (_request, response) => {
    response.locals.subscription.expiresAt = new Date();
    response.status(204).end();
  });

  const serviceAccountKey = JSON.stringify({
    type: 'service_account',
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: tokenUri,
  });
  return { router, serviceAccountKey };
}
