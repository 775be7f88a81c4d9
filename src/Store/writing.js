import { v4 as newId } from 'uuid';
import { AppError } from '../../rules/appError.js';
import { checkAsset, checkTest } from '../../rules/records/checks.js';

export function engineOf({ live }) {
  if (!live.engine) {
    throw new AppError('signed_out');
  }
  return live.engine;
}

// The server's own checks, so that nothing is saved here that it would refuse later.
const checkedWith = check => (fields, now) => {
  const { ok, record, reason, field } = check({
    ...fields,
    id: fields.id ?? newId(),
    updatedAt: now,
  });
  if (!ok) {
    throw new AppError(reason, { field });
  }
  return record;
};

export const checkedAsset = checkedWith(checkAsset);
export const checkedTest = checkedWith(checkTest);
