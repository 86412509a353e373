import { ReasonList } from '@/components/review/ReasonList';
import { Page } from '@/components/ui';
import { useTraining } from '@/hooks/use-training';

export default function ReasonsRoute() {
  const { changes } = useTraining();
  return (
    <Page back title="What changed, and why" scroll={false}>
      <ReasonList changes={changes} />
    </Page>
  );
}
