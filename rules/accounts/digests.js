// A digest is a member's summary by e-mail.
export const DIGEST_FREQUENCIES = ['weekly', 'monthly'];

// `nextAt` is null while a restore has it paused.
export const describeDigest = digest =>
  digest
    ? {
        frequency: digest.frequency,
        locale: digest.locale,
        timeZone: digest.timeZone,
        nextAt: digest.dueAt,
      }
    : null;
