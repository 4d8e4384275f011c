import { networkInterfaces } from 'node:os';

export const ports = { server: 3000, phone: 8081, preview: 8082 };

/** How a phone on the same network reaches this computer. */
export function localNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? 'localhost'
  );
}
