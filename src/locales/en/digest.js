export default {
  title: 'Summary by e-mail',
  hint: 'What failed, what is open and what is due',
  next: '{{choice}} · next on {{date}}',
  lead: 'What failed, what is still open and what is due, sent to {{email}}.',
  choices: { weekly: 'Weekly', monthly: 'Monthly', off: 'Off' },
  when: { weekly: 'On Monday morning', monthly: 'On the morning of the 1st' },
  note: 'Nothing is sent when there is nothing to say. Saving sets it to this phone’s language and time zone.',
  paused: 'Paused since the server was restored',
  pausedHint: 'Save to have it sent again.',
};
