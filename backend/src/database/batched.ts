import { setImmediate } from 'node:timers/promises';

/**
 * Answers all that is asked within one turn of the event loop with one read, which gives its answers in order.
 * That read begins after the last question, so no answer is older than its question.
 */
export function batched<Question, Answer>(
  readAll: (questions: Question[]) => Promise<Answer[]>,
): (question: Question) => Promise<Answer | undefined> {
  let questions: Question[] = [];
  let answers: Promise<Answer[]>;

  function read(): Promise<Answer[]> {
    const asked = questions;
    questions = [];
    return readAll(asked);
  }
  return (question) => {
    const place = questions.push(question) - 1;
    if (place === 0) answers = setImmediate().then(read);
    return answers.then((all) => all[place]);
  };
}
