import { format } from 'date-fns/format';

export function formatMilestoneDate(at: string): string {
  return format(at, 'd MMM yyyy');
}
