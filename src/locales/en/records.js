import { LIMITS } from '../../../rules/limits.js';

export default {
  errors: {
    asset_name_missing: 'Enter a name.',
    asset_name_too_long: `Shorten the name to ${LIMITS.assetName} characters.`,
    asset_kind_unknown: 'Choose one of the listed kinds.',
    make_too_long: `Shorten the make to ${LIMITS.make} characters.`,
    model_too_long: `Shorten the model to ${LIMITS.model} characters.`,
    year_invalid: `Enter a year from ${LIMITS.firstYear} to ${LIMITS.lastYear}.`,
    notes_too_long: `Shorten the notes to ${LIMITS.notes} characters.`,
    battery_count_invalid: `Enter a number of batteries from 1 to ${LIMITS.batteryCount}.`,
    position_invalid: `Choose a battery position from 1 to ${LIMITS.batteryCount}.`,
    group_name_missing: 'Enter a name.',
    group_name_too_long: `Shorten the name to ${LIMITS.groupName} characters.`,
    group_name_taken: 'Another group has this name.',
    plate_too_long: `Shorten the plate to ${LIMITS.plate} characters.`,
    serial_too_long: `Shorten the serial number to ${LIMITS.serial} characters.`,
    customer_name_too_long: `Shorten the name to ${LIMITS.customerName} characters.`,
    phone_invalid: `Enter a phone number of up to ${LIMITS.phone} characters.`,
    battery_label_too_long: `Shorten the label to ${LIMITS.batteryLabel} characters.`,
    job_number_too_long: `Shorten the job number to ${LIMITS.jobNumber} characters.`,
    fitted_on_invalid: 'Enter a real date.',
    warranty_months_invalid: `Enter a number of months from 1 to ${LIMITS.warrantyMonths}.`,
    restore_expired: `It was deleted over ${LIMITS.restoreDays} days ago, so it can’t be restored.`,
    group_deleted: 'This group has been deleted.',
    test_code_invalid: 'The tester’s code is not valid. Capture it again.',
    record_time_invalid:
      'The date is not valid. Check the phone’s clock, then save it again.',
    record_malformed: 'Part of this record is damaged. Edit and save it again.',
    record_of_another_organization:
      'This record belongs to another organization, so you can’t change it.',
    test_of_another_member:
      'Only the person who saved this test, or an admin, can change it.',
    push_of_another_member:
      'These changes were saved under another sign-in. Sign out, then sign in again.',
    push_too_large: `The server takes at most ${LIMITS.pushBatch} records at once. Update the app.`,
  },
};
