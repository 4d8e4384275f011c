import type { Stream } from '../../changes/streams';
import type { Context } from '../../context';
import { currentPosition, listUnreadAfter, toNotification } from '../notifications/queries';

const MOST_REPLAYED = 1000;

/** Sends what was missed since the last event that the phone saw, then where the stream stands. */
export function resumeStream(context: Context, stream: Stream, lastEventId = ''): void {
  if (/^\d{1,15}$/.test(lastEventId)) {
    for (const row of listUnreadAfter(context, Number(lastEventId), MOST_REPLAYED)) {
      stream.send('notification', toNotification(row), row.seq);
    }
  }
  stream.send('heartbeat', {}, currentPosition(context));
}
