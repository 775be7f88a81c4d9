export class Refusal extends Error {
  constructor(status, code) {
    super(code);
    this.status = status;
    this.code = code;
  }
}

export function refuse(status, code) {
  throw new Refusal(status, code);
}

// The value from one of the field checks in rules/.
export const valueOf = ({ ok, value, reason }) =>
  ok ? value : refuse(400, reason);
