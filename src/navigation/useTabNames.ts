import {useCan} from '../hooks/team/useTeam';
import type {TabName} from './routes';

const TABS = ['Today', 'Calendar', 'Clients', 'Overview', 'Settings'] as const;

/** The tabs that she may open, in their order. */
export function useTabNames(): TabName[] {
  const seesRevenue = useCan('viewRevenue');
  return TABS.filter(name => name !== 'Overview' || seesRevenue);
}
