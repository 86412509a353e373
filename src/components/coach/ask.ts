import { AccessibilityInfo, Keyboard } from 'react-native';

import { coachReply, urgencyOf } from '@/domain/coach/reply';
import { contextNow } from '@/services/context';
import { addMessages, type ChatMessage } from '@/store/chat';
import { useTrainingStore } from '@/store/training';

function post(role: ChatMessage['role'], text: string) {
  const { newId, now } = contextNow();
  addMessages({ id: newId(), role, text, createdAt: now });
}

export function replyTo(question: string): string | null {
  const { training } = useTrainingStore.getState();
  return training && coachReply(question, training, contextNow()).text;
}

function answer(question: string) {
  const text = replyTo(question);
  if (text === null) return;
  post('coach', text);
  // Safety advice must not be left behind the keyboard.
  if (urgencyOf(text)) Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(text);
}

/** Shows the question, which also scrolls the chat to its end, and replies once it is drawn. */
export function ask(question: string) {
  post('user', question.trim());
  requestAnimationFrame(() => setTimeout(() => answer(question)));
}
