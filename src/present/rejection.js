const LONGEST_QUOTED_VALUE = 24;

function causeOf(t, { reason, field, value = '' }) {
  const replace = {
    field: field && t(`battery:fields.${field}`),
    value: value.slice(0, LONGEST_QUOTED_VALUE),
  };
  const cause = reason === 'bad_value' && !value ? 'missing_field' : reason;
  return t(
    [`capture:causes.${cause}.${field}`, `capture:causes.${cause}.any`],
    {
      replace,
    },
  );
}

// The cause is given only after a good checksum, when recapturing cannot help.
export function rejectionText(t, rejection) {
  return {
    text: t('capture:unreadable'),
    detail: rejection.checksumValid ? causeOf(t, rejection) : undefined,
  };
}
