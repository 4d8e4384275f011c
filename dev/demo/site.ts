/** The demo company's website. Its id and secret are fixed, so that a command can sign for it. */
export const demoSite = {
  id: '00000000-0000-4000-8000-000000000001',
  secret: 'demo-website-secret',
};
