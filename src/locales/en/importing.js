export default {
  intro: {
    title: 'Bring in your list',
    hint: 'An Excel file (.xlsx) of up to {{sheet, number}} rows, or a CSV file of up to {{csv, number}}.',
    columns: 'Use it as it is',
    columnsHint: 'Each row needs only a name, a plate or a VIN',
    again: 'Import again to update',
    againHint: 'You see every change before it is saved',
    undo: 'Undo it in one tap',
    undoHint: 'Assets tested or edited since are kept',
  },
  choose: 'Choose file',
  chooseAnother: 'Choose another file',
  reading: 'Reading the file',
  saving: 'Importing',
  row: 'Row {{row}}',
  rowCount_one: '{{count, number}} row',
  rowCount_other: '{{count, number}} rows',
  match: {
    title: 'Match columns',
    column: 'Column {{letter}}',
    empty: 'Empty',
    unused: 'Leave out',
    taken: 'In place of “{{heading}}”',
    moreMatched_one: '{{count, number}} more matched',
    moreMatched_other: '{{count, number}} more matched',
    moreUnused_one: '{{count, number}} column left out',
    moreUnused_other: '{{count, number}} columns left out',
    namelessTitle: 'Which column names your assets?',
    namelessBody: 'Set one to Name, Plate or VIN.',
    answerFirst_one: 'Answer {{count, number}} question to go on',
    answerFirst_other: 'Answer {{count, number}} questions to go on',
    preview_one: 'Preview {{count, number}} asset',
    preview_other: 'Preview {{count, number}} assets',
  },
  fields: {
    vin: 'VIN or serial',
    status: 'Active or sold',
    assetId: 'Voltmark’s asset ID',
  },
  source: {
    title: 'File',
    sheet: 'Sheet',
    headings: 'Headings',
    noHeadings: 'None',
    noHeadingsHint: 'The list starts on the first row',
  },
  questions: {
    title_one: '{{count, number}} question',
    title_other: '{{count, number}} questions',
    word: 'What is “{{word}}”?',
    noWord_one: 'What is the row with no kind?',
    noWord_other: 'What are the rows with no kind?',
    fromRows: 'Suggested by VIN or model',
    fromWord: 'Suggested by the wording',
    notSaid: 'The file doesn’t say',
    rowByRow: 'By VIN or model',
    leaveOut: 'Leave out',
    count: '{{kind}}: how many batteries?',
    same: 'Is this your {{name}}?',
    differs: '{{field}} is {{before}} here, and {{after}} in the file',
    answers: {
      same: 'Yes, update it',
      same_vin: 'Yes, correct its VIN',
      another: 'Another asset',
      another_vin: 'Another vehicle',
    },
    choose: 'Choose',
    other: 'Other',
  },
  lists: {
    added: 'New',
    changed: 'Changed',
    withProblems: 'To check',
    leftOut: 'Left out',
    unchanged: 'Unchanged',
  },
  listHints: {
    added: 'These assets will be added.',
    changed: 'Only these values change. Blank cells change nothing.',
    withProblems:
      'These cells can’t be used as they are. The rest of each row is imported.',
    leftOut: 'These rows will not be imported.',
    unchanged: 'You have these assets already, with the same values.',
  },
  preview: {
    title: 'Preview',
    show: 'Rows to show',
    nothingNew: 'Nothing new to import',
    change: '{{before}} → {{after}}',
    none: 'Empty',
    no: 'No',
    cell: '{{heading}} “{{value}}”',
    keep: 'Import it anyway',
    zeroRestored: 'Battery code’s leading 0 restored',
    vinCheckDigit: 'VIN check digit doesn’t match',
  },
  confirm_one: 'Import {{count, number}} asset',
  confirm_other: 'Import {{count, number}} assets',
  last: {
    title: 'Imported {{fileName}}',
    added_one: '{{count, number}} new asset',
    added_other: '{{count, number}} new assets',
    changed_one: '{{count, number}} asset changed',
    changed_other: '{{count, number}} assets changed',
  },
  undone: 'Import undone',
  spared_one:
    '{{count, number}} asset was tested or edited since, and stays as it is.',
  spared_other:
    '{{count, number}} assets were tested or edited since, and stay as they are.',
  errors: {
    csv_not_utf8:
      'This file can’t be read as it is. Choose the workbook itself (.xlsx), or save it as “CSV UTF-8”.',
    csv_stray_quote:
      'Row {{row}} has a stray quotation mark ("). Remove it, then choose the file again.',
    csv_too_many_rows:
      'This file has over {{most, number}} rows. Split it, and import each part.',
    csv_extra_cells:
      'This row has more cells than there are headings. Put quotation marks around text that holds the separator.',
    csv_space_before_quote: 'Remove the space before the quotation mark.',
    workbook_unreadable:
      'This file is damaged, or is not an Excel workbook. Open it in your spreadsheet, and save it as .xlsx.',
    workbook_old_or_locked:
      'This workbook is an old .xls, or has a password. Save it as .xlsx with no password.',
    workbook_too_large:
      'This workbook holds over {{megabytes}} MB of data. Copy your list to a new workbook, or save it as “CSV UTF-8”.',
    sheet_too_many_rows:
      'A sheet of this workbook has over {{most, number}} rows. Copy your list to a smaller workbook, or save it as “CSV UTF-8”.',
    import_too_many_columns:
      'This list has over {{most}} columns. Remove those that you don’t need.',
    import_no_rows:
      'This file lists no assets. Put one on each row, below the headings.',
    import_holds_tests: 'This file lists tests. Choose one that lists assets.',
    import_no_name: 'It has no name, plate, VIN or serial.',
    import_no_details: 'Unlike the other rows, it describes no asset.',
    import_label: 'This looks like a title or a footer.',
    import_total: 'This looks like a total.',
    import_headings: 'These are headings.',
    import_other_table: 'It is in a table that lists no assets.',
    import_repeated_vin: 'Row {{row}} has the same VIN.',
    import_repeated_name:
      'Row {{row}} has the same name, and no VIN, plate, serial or group tells them apart.',
    import_by_choice: 'You chose to leave this kind out.',
    import_kept_as_serial: 'This is not a VIN, so it is kept as the serial.',
    import_vin_taken: 'Another of your assets has this VIN.',
    import_shared_group:
      'That group is shared with a connection, so only an admin can move an asset into it.',
    import_rounded:
      'The spreadsheet rounded this number. Format its column as text, and type it again.',
    import_lost_letter:
      'A letter was lost when the file was saved. Type it again.',
  },
};
