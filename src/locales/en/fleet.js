export default {
  gone: {
    own: '{{name}} was deleted',
    shared: '{{name}} is no longer shared with you',
  },
  form: {
    addTitle: 'Add asset',
    editTitle: 'Edit asset',
    name: 'Name',
    namePlaceholder: 'Such as Truck 14',
    kind: 'Kind',
    optional: 'Optional details',
    make: 'Make',
    model: 'Model',
    year: 'Year',
    choose: { make: 'Choose make', model: 'Choose model', year: 'Choose year' },
    searchOrType: 'Search, or type your own',
    useTyped: 'Use “{{text}}”',
    batteryCount: 'Number of batteries',
    fewer: 'One battery fewer',
    more: 'One battery more',
    vinCheckDigit:
      'The check digit doesn’t match. That is normal outside North America, so you can still save.',
    vinTaken: '{{name}} has this VIN already.',
    customerEmail: 'Customer e-mail',
    customerEmailHint: 'E-mailed reports are addressed to it.',
    notes: 'Notes',
    notesHint: 'Only your organization sees them. They are not on reports.',
    goneTitle: 'This asset has been deleted',
    goneBody: 'Saving adds it again, without its tests.',
    delete: 'Delete asset',
    deleteTitle: 'Delete {{name}}?',
    deleteNoTests: 'It has no tests. This can’t be undone.',
    deleteBody_one:
      'Its test stays, shown as “No asset”. This can’t be undone.',
    deleteBody_other:
      'Its {{count, number}} tests stay, shown as “No asset”. This can’t be undone.',
  },
};
