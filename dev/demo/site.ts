import { createHmac } from 'node:crypto';

/** The demo company's website. Its id and secret are fixed, so that a command can sign for it. */
export const demoSite = {
  id: '00000000-0000-4000-8000-000000000001',
  secret: 'demo-website-secret',
};

export function sendFromDemoSite(
  serverUrl: string,
  topic: string,
  content: object,
): Promise<Response> {
  const body = JSON.stringify(content);
  return fetch(`${serverUrl}/webhooks/${topic}?connection=${demoSite.id}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Signature': createHmac('sha256', demoSite.secret).update(body).digest('hex'),
    },
    body,
  });
}
