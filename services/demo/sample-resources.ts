import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { ResourceKind } from '@/types/resource';

import type { DeploymentOptions } from './deployments';
import { createCommit } from './identifiers';
import { EXITED_STATUS } from './resource-status';
import type { ResourceOptions } from './simulation';

export type SampleDeployment = DeploymentOptions & { ageMs: number };

export interface SampleResource extends ResourceOptions {
  kind: ResourceKind;
  /** Newest first. Older rows are generated from `messages`. */
  recentDeployments?: SampleDeployment[];
  messages?: string[];
}

function createPush(
  commitPrefix: string,
  message: string,
  ageMs: number,
  durationSeconds: number,
): SampleDeployment {
  const commit = createCommit(message, commitPrefix);
  return { commit, message, ageMs, durationMs: durationSeconds * SECOND_MS };
}

const STOREFRONT: SampleResource = {
  kind: 'application',
  name: 'storefront',
  siteUrl: 'https://shop.example.com',
  buildDurationMs: 130 * SECOND_MS,
  recentDeployments: [createPush('e3a91d6', 'Show delivery dates in the cart', 3 * HOUR_MS, 128)],
  messages: [
    'Lazy-load product photos',
    'Fix the size picker on small screens',
    'Add gift cards to checkout',
    'Remember the last shipping address',
    'Sort search results by stock',
    'Translate the returns page',
  ],
};

const BILLING_API: SampleResource = {
  kind: 'application',
  name: 'billing-api',
  siteUrl: 'https://billing.example.com',
  buildDurationMs: 108 * SECOND_MS,
  recentDeployments: [
    createPush('9f2c41a', 'Retry declined cards once', 5.1 * HOUR_MS, 107),
    createPush('41bd9e0', 'Upgrade payment client', 25 * HOUR_MS, 112),
    { ...createPush('77a03fc', 'Rename invoice columns', 28 * HOUR_MS, 41), outcome: 'cancelled' },
    createPush('e5d1b28', 'Send receipts in German', 3.1 * DAY_MS, 104),
    createPush('0ac9d13', 'Cache tax rates', 4.1 * DAY_MS, 109),
  ],
  messages: [
    'Round refunds to whole cents',
    'Verify webhook signatures',
    'Add credit notes',
    'Index invoices by customer',
    'Export monthly totals as CSV',
    'Handle expired mandates',
  ],
};

const DOCS: SampleResource = {
  kind: 'application',
  name: 'docs',
  projectName: 'Website',
  siteUrl: 'https://docs.example.com',
  buildDurationMs: 52 * SECOND_MS,
  recentDeployments: [createPush('b72e5c4', 'Document the refund API', 3.2 * HOUR_MS, 49)],
  messages: [
    'Fix broken links in the quick start',
    'Add a guide to webhooks',
    'Update the changelog',
    'Rebuild the search index',
    'Explain rate limits',
  ],
};

const ADMIN: SampleResource = {
  kind: 'application',
  name: 'admin',
  siteUrl: 'https://admin.example.com',
  buildDurationMs: 84 * SECOND_MS,
  recentDeployments: [createPush('5d08f7b', 'Filter orders by carrier', 27 * HOUR_MS, 86)],
  messages: [
    'Edit prices in bulk',
    'Show who changed an order',
    'Paginate the customer list',
    'Warn about low stock',
    'Print packing slips',
  ],
};

const IMAGE_WORKER: SampleResource = {
  kind: 'application',
  name: 'image-worker',
  hostName: 'workers',
  buildDurationMs: 71 * SECOND_MS,
  recentDeployments: [createPush('2c6fa90', 'Encode thumbnails as AVIF', 2.1 * DAY_MS, 74)],
  messages: [
    'Strip location data from uploads',
    'Limit concurrent jobs to four',
    'Retry failed uploads',
    'Keep colour profiles',
  ],
};

const SHOP_DATABASE: SampleResource = { kind: 'database', name: 'shop-postgres' };

function withDeployment(app: SampleResource, newest: SampleDeployment): SampleResource {
  return { ...app, recentDeployments: [newest, ...(app.recentDeployments ?? [])] };
}

export const PRODUCTION_RESOURCES: SampleResource[] = [
  withDeployment(STOREFRONT, createPush('8b4d2f1', 'Add a wish list', 30 * SECOND_MS, 134)),
  withDeployment(BILLING_API, {
    ...createPush('c81e07b', 'Add VAT ID to invoices', 4 * MINUTE_MS + 66 * SECOND_MS, 66),
    outcome: 'failed',
  }),
  { ...IMAGE_WORKER, status: 'running:unhealthy' },
  DOCS,
  ADMIN,
  {
    kind: 'application',
    name: 'homepage',
    projectName: 'Website',
    siteUrl: 'https://www.example.com',
    hasHealthCheck: false,
    buildDurationMs: 38 * SECOND_MS,
    recentDeployments: [createPush('f19c3e8', 'Announce the spring range', 6.1 * DAY_MS, 37)],
    messages: ['Update opening hours', 'Compress the hero video', 'Add a press page', 'Fix a typo'],
  },
  {
    kind: 'application',
    name: 'order-mailer',
    hostName: 'workers',
    buildDurationMs: 45 * SECOND_MS,
    recentDeployments: [createPush('6ae74b2', 'Add tracking links to mails', 9.1 * DAY_MS, 44)],
    messages: ['Send mails in batches', 'Add a plain-text part', 'Skip bounced addresses'],
  },
  {
    kind: 'application',
    name: 'legacy-importer',
    hostName: 'workers',
    status: EXITED_STATUS,
    hasHealthCheck: false,
    recentDeployments: [createPush('3f5b8a7', 'Import the last catalogue', 41 * DAY_MS, 58)],
  },
  {
    kind: 'service',
    name: 'analytics',
    projectName: 'Website',
    siteUrl: 'https://analytics.example.com',
    containerNames: ['plausible', 'plausible-db', 'plausible-events-db'],
  },
  { kind: 'service', name: 'search', containerNames: ['meilisearch'] },
  SHOP_DATABASE,
  { kind: 'database', name: 'shop-redis' },
];

export const STAGING_RESOURCES: SampleResource[] = [
  ...[STOREFRONT, BILLING_API, DOCS, ADMIN, IMAGE_WORKER].map((app) => ({
    ...app,
    branch: 'develop',
    siteUrl: app.siteUrl?.replace('.example.com', '.staging.example.com'),
  })),
  SHOP_DATABASE,
].map((resource) => ({ ...resource, environmentName: 'staging', hostName: 'staging' }));
