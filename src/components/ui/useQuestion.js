import { useState } from 'react';
import { modalGone } from './modalGone.js';

// `await ask(facts)` holds {...facts, answer} in `question` until `answer(value)` is called.
export function useQuestion() {
  const [question, setQuestion] = useState(null);
  async function ask(facts) {
    const value = await new Promise(answer =>
      setQuestion({ ...facts, answer }),
    );
    setQuestion(null);
    await modalGone();
    return value;
  }
  return { question, ask };
}
