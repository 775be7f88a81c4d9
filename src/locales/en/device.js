export default {
  recipientCopied:
    '{{recipient}} is copied. Paste it as the recipient in the app that you choose.',
  errors: {
    camera_unavailable: 'This phone has no camera that Voltmark can use.',
    photo_permission_denied:
      'Voltmark may not use the camera. Allow it in the phone’s settings, or pick an image from the gallery.',
    photo_pick_failed: 'That photo could not be opened. Try another.',
    storage_failed:
      'Voltmark could not use this phone’s storage. Free some space and try again.',
    keychain_failed:
      'Voltmark could not reach your sign-in on this phone. Unlock the phone and try again.',
    pdf_failed: 'The PDF could not be made. Try again.',
    file_write_failed:
      'The file could not be made. Free some space and try again.',
    file_save_failed: 'The file could not be saved there. Try another folder.',
    file_read_failed:
      'That file could not be opened. If it is in a cloud drive, download it first.',
    file_too_large:
      'That file is larger than {{megabytes}} MB. Split it into smaller files.',
    share_failed: 'Sharing could not start. Try again.',
    mail_failed: 'The e-mail could not be opened. Try again, or use Share.',
    print_failed: 'Printing could not start. Try again, or save the PDF.',
    passkey_none:
      'This phone has no passkey for Voltmark. Sign in with an e-mailed code.',
    passkey_exists: 'This phone already has a passkey for your account.',
    passkey_unsupported:
      'This phone cannot keep passkeys yet. It needs a screen lock and a password manager.',
    passkey_failed:
      'The passkey did not work. Try again, or use an e-mailed code.',
  },
};
