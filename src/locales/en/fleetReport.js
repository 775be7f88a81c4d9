export default {
  title: 'Fleet battery report',
  contents: {
    label: 'What the report holds',
    summary: 'Summary',
    assets: 'Every asset',
    visits: 'With visits',
  },
  headline: {
    failed_one: '{{count, number}} of {{total, number}} assets needs a battery',
    failed_other:
      '{{count, number}} of {{total, number}} assets need a battery',
    check_one: '{{count, number}} of {{total, number}} assets needs a check',
    check_other: '{{count, number}} of {{total, number}} assets need a check',
    due_one: '{{count, number}} of {{total, number}} assets is due a test',
    due_other: '{{count, number}} of {{total, number}} assets are due a test',
    untested_one:
      '{{count, number}} of {{total, number}} assets has an untested battery',
    untested_other:
      '{{count, number}} of {{total, number}} assets have an untested battery',
    good: 'All {{total, number}} assets are good',
    none: 'No assets in this period',
  },
  only: {
    failed: 'The asset needs a battery',
    check: 'The asset needs a check',
    due: 'The asset is due a test',
    untested: 'The asset has an untested battery',
    good: 'The asset is good',
  },
  also: {
    check_one: 'Another needs a check.',
    check_other: 'Another {{count, number}} need a check.',
    due_one: 'One more is due a test.',
    due_other: 'A further {{count, number}} are due a test.',
    untested_one: 'One more has an untested battery.',
    untested_other: 'A further {{count, number}} have an untested battery.',
  },
  asOf: 'As of {{date}}.',
  figures: {
    tests_one: 'test',
    tests_other: 'tests',
    failed_one: 'battery failed',
    failed_other: 'batteries failed',
    replaced_one: 'replaced',
    replaced_other: 'replaced',
    life_one: 'month, median life',
    life_other: 'months, median life',
  },
  trend: {
    onTime: 'Tested on time',
    failed: 'Batteries that failed',
  },
  openWork: 'Open work',
  everyAsset: 'Every asset',
  worstFirst: 'Worst first',
  estimate: 'The six-month figure is an estimate from each battery’s trend',
  about_one: 'about {{count, number}}',
  about_other: 'about {{count, number}}',
  more_one: 'and {{count, number}} more',
  more_other: 'and {{count, number}} more',
  columns: {
    asset: 'Asset',
    since: 'Since',
    note: 'Note',
    detail: 'Details',
    standing: 'Condition',
    batteries: 'Batteries',
    lowest: 'Lowest health',
    tested: 'Last tested',
    due: 'Test due',
    code: 'Code',
    now: 'Now',
    soon: 'More within 6 months',
  },
  footnotes: {
    visits:
      'The report of each of this period’s visits follows the list of assets.',
    onTime:
      'An asset is on time when each of its batteries was tested within its interval.',
    life_one:
      'Median life is of the one replaced battery whose fitting date is known.',
    life_other:
      'Median life is of the {{count, number}} replaced batteries whose fitting date is known.',
  },
  mail: {
    attached: 'The battery report for {{period}} is attached.',
    withVisits:
      'The battery report for {{period}} is attached, with the report of each visit.',
  },
  workList: {
    share: 'Share this list',
    count_one: '{{count, number}} asset',
    count_other: '{{count, number}} assets',
    searched: 'Only the assets that match “{{query}}” are listed.',
    attached: 'The work list is attached.',
  },
  errors: {
    fleet_report_too_long:
      'One file holds up to {{limit}} pages. Choose a shorter form above, or go back and choose one group or fewer days.',
    work_list_too_long:
      'One file holds up to {{limit}} pages. Go back and narrow the list to one group or a search, or export your assets as a spreadsheet.',
    work_list_not_ready:
      'New records are being counted. The list will show here in a moment.',
  },
};
