import { LIMITS } from '../limits.js';
import {
  checkEmail,
  checkInterval,
  lineUpTo,
  required,
} from './valueChecks.js';

// kinds.js explains a declaration.
export const groups = {
  fields: {
    name: {
      check: required(
        lineUpTo(LIMITS.groupName, 'group_name_too_long'),
        'group_name_missing',
      ),
    },
    email: { check: checkEmail },
    testIntervalDays: { check: checkInterval },
  },
  unique: { field: 'name', fold: name => name.toLowerCase() },
};
