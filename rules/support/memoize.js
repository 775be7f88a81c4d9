// Keeps each answer in the given Map or WeakMap.
export const memoizeIn = (answers, work) => key => {
  let answer = answers.get(key);
  if (answer === undefined) {
    answer = work(key);
    answers.set(key, answer);
  }
  return answer;
};
