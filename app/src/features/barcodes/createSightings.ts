// expo-camera repeats a code only every 500 ms, so one missed repeat must not end a sighting.
const OUT_OF_SIGHT_MS = 1400;

/**
 * The camera reports a code over and over. This makes a function that tells a new scan from the
 * same package still in view: a code counts again only once it has been out of sight.
 */
export function createSightings(now: () => Date): (code: string) => boolean {
  const lastSeen = new Map<string, number>();
  return (code) => {
    const time = now().getTime();
    const isNew = time - (lastSeen.get(code) ?? -Infinity) >= OUT_OF_SIGHT_MS;
    lastSeen.set(code, time);
    return isNew;
  };
}
