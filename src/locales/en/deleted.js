import { LIMITS } from '../../../rules/limits.js';

const DAYS = LIMITS.restoreDays;

export default {
  title: 'Recently deleted',
  settingsHint: `Restore a test or an asset within ${DAYS} days`,
  intro: `These are erased for good after ${DAYS} days. An asset comes back with its history.`,
  empty: {
    title: 'Nothing to restore',
    hint: `What is deleted or merged stays here for ${DAYS} days.`,
  },
  kinds: { assets: 'Assets', tests: 'Tests', groups: 'Groups' },
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  mergedInto: 'Merged into {{name}}',
  restore: 'Restore',
  undoMerge: 'Undo merge',
  restored: {
    assets: '{{name}} restored',
    tests: 'Test restored',
    groups: '{{name}} restored',
  },
  stranded: {
    title: '{{name}} has been deleted',
    body: 'What you entered for it is saved. Restore the asset to see it there.',
  },
  merge: {
    pick: 'Merge {{name}} into…',
    same: {
      vin: 'Same VIN',
      plate: 'Same plate',
      serial: 'Same serial number',
      name: 'Same name',
    },
    title: 'Merge {{newer}} into {{older}}?',
    action: 'Merge',
    vins: {
      title: 'Their VINs differ',
      body: 'Check that they are the same vehicle.',
    },
    tests: {
      title_one: 'One history, with {{count}} test',
      title_other: 'One history, with {{count}} tests',
      body: 'Every test comes along, whoever made it.',
    },
    details: {
      title: '{{older}} was added first, so it stays',
      body: 'It keeps its details, and the other fills any that are blank.',
    },
    undo: {
      title: 'You can undo this',
      body: `For ${DAYS} days, from Recently deleted in Settings.`,
    },
  },
};
