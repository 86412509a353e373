import { StyleSheet, View } from 'react-native';

import { Button, Card, Txt } from '@/components/ui';
import { space } from '@/theme';

interface Props {
  title: string;
  text: string;
  yes: string;
  no: string;
  /** Tells the buttons of several questions apart for a screen reader. */
  subject: string;
  onAnswer: (accept: boolean) => void;
}

export function YesOrNo({ title, text, yes, no, subject, onAnswer }: Props) {
  return (
    <Card title={title}>
      <Txt tone="muted">{text}</Txt>
      <View style={styles.answers}>
        <Button
          compact
          kind="secondary"
          title={no}
          label={`${no}: ${subject}`}
          onPress={() => onAnswer(false)}
          style={styles.answer}
        />
        <Button
          compact
          title={yes}
          label={`${yes}: ${subject}`}
          onPress={() => onAnswer(true)}
          style={styles.answer}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1 },
});
