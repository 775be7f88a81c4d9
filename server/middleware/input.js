import express from 'express';
import { z } from 'zod';
import { readDisplayName } from '../../rules/accounts/fields.js';
import { Refusal } from '../../rules/support/refusal.js';

const SMALL_BODY_BYTES = 32 * 1024;

// Checks a field with the function from rules/ that the app's form uses, and refuses with its reason.
export const byRule = (read, type = z.string()) =>
  type.transform((input, { issues }) => {
    const { ok, value, reason } = read(input);
    if (!ok) {
      const message = reason.replaceAll('_', ' ');
      issues.push({ code: 'custom', input, message, params: { reason } });
    }
    return value;
  });

export const DISPLAY_NAME = byRule(readDisplayName, z.string().nullable());

export const jsonBody = (shape, limit = SMALL_BODY_BYTES) => {
  const schema = z.object(shape);
  return [
    express.json({ limit }),
    (request, _response, next) => {
      const { data, error } = schema.safeParse(request.body ?? {});
      if (error) {
        const [{ path, message, params }] = error.issues;
        throw new Refusal(
          400,
          params?.reason ?? 'bad_request',
          `${path.join('.') || 'body'}: ${message}`,
        );
      }
      request.body = data;
      next();
    },
  ];
};

// For router.param(): PostgreSQL would fail on an id that is not a UUID.
export function checkId(_request, _response, next, id) {
  if (!z.guid().safeParse(id).success) {
    throw new Refusal(404, 'not_found', 'Nothing has this id.');
  }
  next();
}
