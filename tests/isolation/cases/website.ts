import { sampleOrder } from '../../support/website';
import { inBranch } from './inBranch';

const webhook = (body) => ({
  role: 'website',
  query: ({ connection }) => ({ connection }),
  body: () => body,
  notes: ['website_connections'],
});

export const websiteCases = {
  'GET /website-connections': { role: 'owner' },
  'GET /website-connections/:id': { role: 'owner', id: 'connection' },
  'POST /website-connections': {
    role: 'owner',
    body: (ids) => ({ kind: 'custom', ...inBranch(ids) }),
  },
  'PATCH /website-connections/:id': { role: 'owner', id: 'connection', body: inBranch },
  'POST /website-connections/:id/secret': { role: 'owner', id: 'connection' },
  'DELETE /website-connections/:id': { role: 'owner', id: 'connection' },

  'POST /webhooks/orders': webhook({
    ...sampleOrder,
    externalRef: 'W-2',
    phone: '0500000001',
    shipping: 0,
    discount: 0,
  }),
  'POST /webhooks/messages': webhook({
    externalRef: 'N-1',
    threadRef: 'T-1',
    customerName: 'مخبز الريف',
    body: 'متى تفتحون؟',
  }),
  'POST /webhooks/replies': webhook({ after: 0 }),

  'GET /inbox': { role: 'staff', filters: inBranch },
  'GET /orders': { role: 'staff', filters: inBranch },
  'GET /orders/:id': { role: 'staff', id: 'order' },
  'POST /orders/:id/decision': { role: 'staff', id: 'order', body: () => ({ status: 'accepted' }) },
  'POST /orders/:id/matches': {
    role: 'staff',
    id: 'order',
    body: ({ product }) => ({ position: 0, productId: product }),
  },

  'GET /message-threads': { role: 'staff', filters: inBranch },
  'GET /message-threads/:id': { role: 'staff', id: 'thread' },
  'GET /message-threads/:id/messages': { role: 'staff', id: 'thread' },
  'POST /message-threads/:id/messages': {
    role: 'staff',
    id: 'thread',
    body: () => ({ body: 'نعم، متوفر' }),
  },
  'POST /message-threads/:id/handled': { role: 'staff', id: 'thread' },
};
