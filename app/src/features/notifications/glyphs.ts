import type { Notice } from '@mizan/domain/api/notifications';
import AtSign from 'lucide-react-native/icons/at-sign';
import Award from 'lucide-react-native/icons/award';
import Ban from 'lucide-react-native/icons/ban';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { recordGlyph } from '../../navigation/recordGlyph';
import type { Glyph } from '../../ui/Icon';

/** Events that say more than their kind of record does. */
const glyphOfType: Record<string, Glyph> = {
  commentAdded: MessageSquare,
  documentVoided: Ban,
  promotionIssued: Award,
  userMentioned: AtSign,
  warningIssued: TriangleAlert,
};

export function glyphOf({ type, refType }: Notice): Glyph {
  return glyphOfType[type] ?? recordGlyph(refType);
}
