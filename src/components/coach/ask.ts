import { AccessibilityInfo } from 'react-native';

import { coachReply } from '@/domain/coach/reply';
import { contextNow } from '@/services/context';
import { addMessages, type ChatMessage } from '@/store/chat';
import { useTrainingStore } from '@/store/training';

function post(role: ChatMessage['role'], text: string) {
  const { newId, now } = contextNow();
  addMessages({ id: newId(), role, text, createdAt: now });
}

/** Shows the question at once, which also scrolls the chat to its end, and then the reply. */
export function ask(question: string) {
  post('user', question.trim());
  setTimeout(() => {
    const { training } = useTrainingStore.getState();
    if (!training) return;
    const { text } = coachReply(question, training, contextNow());
    post('coach', text);
    AccessibilityInfo.announceForAccessibility(text);
  });
}
