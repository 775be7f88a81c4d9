// What a field's check returns. A reason is an error code.
export const accepted = value => ({ ok: true, value });
export const refused = reason => ({ ok: false, reason });
