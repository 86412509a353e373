import { Page } from '@/components/ui';
import { longDate } from '@/domain/calendar/dates';
import { useToday } from '@/hooks/use-today';

export default function HomeScreen() {
  return <Page inTabs title="Today" subtitle={longDate(useToday())} />;
}
