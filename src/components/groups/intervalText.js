// "90 days" or "Never"
export const intervalText = (t, count) =>
  t(`groups:interval.${count ? 'days' : 'never'}`, { count });

// The same where no label says that it is about testing.
export const scheduleText = (t, count) =>
  t(`groups:interval.${count ? 'every' : 'neverDue'}`, { count });
