// "Label: text", with the language's own spacing.
export const labelled = (t, label, text) =>
  `${label}${t('report:colon')}${text}`;

export const joined = (parts, joiner = ' ') =>
  parts.filter(Boolean).join(joiner);
