import { shiftMinutes } from '@mizan/domain/calendar';

/** An event two hours from now, of which the member is reminded half an hour before. */
export function addMeeting(member) {
  const start = shiftMinutes(member.server.now().toISOString(), 120);
  return member.post('/events', {
    title: 'اجتماع الفريق',
    start,
    end: shiftMinutes(start, 60),
    attendeeIds: [member.user.id],
    reminderMin: 30,
  });
}
