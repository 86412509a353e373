import { ScrollView, StyleSheet } from 'react-native';

import { Blank, Button, Row, RowGroup, Txt } from '@/components/ui';
import { catalogue } from '@/data/seed';
import { starterQuestions, WHAT_I_KNOW } from '@/domain/coach/starters';
import { DISCLAIMER } from '@/domain/safety/advice';
import { useHeadStart } from '@/hooks/use-head-start';
import { useTraining } from '@/hooks/use-training';
import { space } from '@/theme';

import { ask, replyTo } from './ask';

const PHRASEBOOKS = [() => replyTo('Why is my squat lighter?')];

function useQuestions() {
  useHeadStart(PHRASEBOOKS);
  return starterQuestions(useTraining(), catalogue);
}

/** What an empty chat shows. */
export function Greeting() {
  const questions = useQuestions();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.greeting}>
      <Blank
        icon="chatbubbles-outline"
        title="Ask about your training"
        text={`${WHAT_I_KNOW} What you write stays on this device.`}
      />
      <RowGroup title="Try asking">
        {questions.map((question) => (
          <Row key={question} title={question} onPress={() => ask(question)} />
        ))}
      </RowGroup>
      <Txt variant="caption" tone="muted" centred>
        {DISCLAIMER}
      </Txt>
    </ScrollView>
  );
}

/** The same questions in one line, under a chat that has begun. */
export function StarterStrip() {
  const questions = useQuestions();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.buttons}
    >
      {questions.map((question) => (
        <Button
          key={question}
          title={question}
          kind="secondary"
          compact
          onPress={() => ask(question)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  greeting: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.md },
  strip: { flexGrow: 0, flexShrink: 0 },
  buttons: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.sm },
});
