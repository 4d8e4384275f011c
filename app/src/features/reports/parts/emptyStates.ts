import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { strings } from '../strings';

export const noSales = { glyph: ChartColumn, title: strings.noSales, hint: strings.widenPeriod };
export const noRecords = { glyph: ScrollText, title: strings.noRecords, hint: strings.widenPeriod };
export const noDebts = { glyph: BadgeCheck, title: strings.noDebts, hint: strings.noDebtsHint };
