import { Icon, Row, RowGroup } from '@/components/ui';

const IDEAS = [
  'Get stronger all over',
  'Strong glutes and shoulders',
  'I am new and want to start gently',
  'Better posture after years at a desk',
];

export function GoalIdeas({ onPick }: { onPick: (text: string) => void }) {
  return (
    <RowGroup title="Or start from one of these">
      {IDEAS.map((idea) => (
        <Row
          key={idea}
          title={idea}
          trailing={<Icon name="arrow-up" size={18} tone="muted" />}
          onPress={() => onPick(idea)}
        />
      ))}
    </RowGroup>
  );
}
