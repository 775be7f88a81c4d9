// Something that the developer has to put right. It is told in two lines, with no stack trace.
export class SetupProblem extends Error {
  constructor(problem, remedy) {
    super(`${problem}\n${remedy}`);
  }
}
