import type { Figure } from '@mizan/domain/api/dashboard';
import type { Period } from '@mizan/domain/days';
import { useAppNavigation } from '../../navigation/routes';

export function useOpenFigure({ from, to }: Period): (figure: Figure) => void {
  const { navigate } = useAppNavigation();
  return (figure) => navigate('FigureRecords', { figure, period: { from, to } });
}
