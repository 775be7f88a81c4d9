export default {
  title: 'Labels',
  code: 'Label of {{name}}',
  sheet: {
    letter: 'For Letter sheets of 10 labels, each 4 × 2 in.',
    a4: 'For A4 sheets of 14 labels, each 99.1 × 38.1 mm.',
  },
  actualSize: 'Print at actual size (100%), not “fit to page”.',
  attached_one: 'The label is attached.',
  attached_other: '{{count}} labels are attached.',
  scan: {
    nowTheTester: 'Now scan the tester’s code',
    several: 'Show one label at a time',
    ofAnother: 'That is another asset’s label',
    testing: 'This round is for {{name}}',
    deleted: {
      title: 'This label’s asset was deleted',
      detail: 'For 30 days, Recently deleted in Settings can restore it',
    },
    signedOut: {
      title: 'That is an asset’s label',
      detail: 'Sign in to open the asset',
    },
    foreign: {
      title: 'This label is another organization’s',
      detail: 'If a teammate just made it, both phones have to sync first',
    },
    shared: {
      title: 'This label is another organization’s',
      detail:
        'They share the asset with you, but only they can add tests to it',
    },
  },
  errors: {
    too_many_labels:
      'One file holds up to {{limit}} labels. Choose fewer assets, such as one group at a time.',
  },
};
