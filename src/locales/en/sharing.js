import { LIMITS } from '../../../rules/limits.js';

export default {
  sharedWith: 'Shared with {{names}}',
  notSharedWith: 'No longer shared with {{names}}',
  willSee_one:
    'They will see this asset’s tests since you connected, with its name, VIN, make and model.',
  willSee_other:
    'They will see these assets’ tests since you connected, with names, VINs, makes and models.',
  willSeeTheirs:
    'Each will see the assets in the groups that you share with them, and their tests since you connected.',
  willLose_one: 'This asset and its tests will leave their phones.',
  willLose_other: 'These assets and their tests will leave their phones.',
  adminMoves: 'Only an admin can move assets into a shared group.',
  adminMovesBack_one: 'Only an admin can move it back.',
  adminMovesBack_other: 'Only an admin can move them back.',
  adminRenames: 'Only an admin can rename or delete it.',
  adminMerges:
    'Only an admin can merge these two, since one is in a shared group.',
  adminRestores: 'Only an admin can restore it',
  groupIsSeen: 'They see its assets’ tests since you connected.',
  groupWillLeave:
    'Its assets and their tests will leave the phones of {{names}}.',
  move: {
    title_one: 'Move this asset?',
    title_other: 'Move {{count, number}} assets?',
    confirm: 'Move',
  },
  facts: {
    sharedWith: 'Shared with',
    testedBy: 'Also tested by',
    knownAs: '{{name}}, as {{asset}}',
  },
  choice: {
    title: 'What may {{name}} see?',
    titleUnnamed: 'What may they see?',
    fromNow: 'New tests only, read-only. You can change this later.',
    since:
      'Tests since {{date}}, read-only. What you take away leaves their phones.',
    groups: { title: 'Chosen groups', detail: 'Such as their own vehicles' },
    all: {
      title: 'All our tests',
      detail: 'Those of your other customers too',
    },
    allOfFew: 'Of every asset, and those with none',
    none: { title: 'Nothing', detail: 'You only receive theirs' },
    newChip: 'New',
    moreChip: 'All {{total, number}}',
    count_one: 'They will see {{seen, number}} of your {{count, number}} asset',
    count_other:
      'They will see {{seen, number}} of your {{count, number}} assets',
    countAll_one: 'They will see your asset',
    countAll_other: 'They will see all {{count, number}} of your assets',
    countNoAssets: 'They will see each asset that you test',
    countDetail: 'Tests, with name, VIN, make and model',
    never: 'Never shared',
    neverDetail: 'Notes, locations, plates, customers’ and members’ details',
    listTitle: 'Assets they will see',
    listHint: 'Each shows once it has a test made since you connected.',
    done: 'Done',
  },
  newGroup: {
    tickAll: 'Select all {{total, number}}',
    untickAll: 'Select none',
    inGroup: 'In {{name}}',
    makeEmpty: 'Make an empty group',
    make_one: 'Make group of {{count, number}} asset',
    make_other: 'Make group of {{count, number}} assets',
  },
  ours: {
    all: 'You share all your tests',
    groups: 'You share {{names}}',
    manyGroups_one: 'You share {{count, number}} group',
    manyGroups_other: 'You share {{count, number}} groups',
    none: 'You share nothing',
    change: 'Tap to change',
    unchosen: 'Your sharing is paused',
    unchosenDetail:
      'The server was restored from a backup. They see nothing until an admin chooses again.',
    count_one: '{{seen, number}} of {{count, number}} asset',
    count_other: '{{seen, number}} of {{count, number}} assets',
  },
  theirs: {
    all: 'They share all their tests',
    groups: 'They share chosen assets',
    none: 'They share nothing',
    unchosen: 'Their sharing is paused',
    joined_one: '{{count, number}} is one of yours',
    joined_other: '{{count, number}} are yours',
  },
  link: {
    title: 'Their assets',
    hint: 'Their tests of your own assets count in your history, work lists and reports. Assets with the same VIN join by themselves. An admin links those that have none.',
    joined: 'Count as yours',
    others: 'Not linked',
    byVin: 'Your {{name}}, by its VIN',
    byLink: 'Linked to your {{name}}',
    action: 'Link',
    tap: 'Tap to link',
    pick: 'Which of yours is {{name}}?',
    none: 'None of ours',
    noneHint: 'Its tests stop counting for your {{name}}',
    done: 'Their tests now count for {{name}}',
    undone: 'Link removed',
  },
  errors: {
    shared_group_admin_only:
      'That group is shared with a connection. Only an admin can rename, delete or restore it, or move or merge assets into it.',
    merged_before_sharing:
      'This asset was merged with another before your move reached the server, so it was not shared. Check it, and move it again.',
    share_group_unknown:
      'Your groups have just changed. Check what they will see, and confirm again.',
    share_too_many_groups: `Choose at most ${LIMITS.sharedGroups} groups.`,
  },
};
