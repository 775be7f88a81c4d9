export default {
  logo: 'Logo',
  add: 'Add a logo',
  change: 'Change logo',
  remove: 'Remove',
  removeLogo: 'Remove logo',
  hint: 'A PNG or JPEG, for everyone’s reports. It is shrunk to fit {{width}}\u00a0×\u00a0{{height}} pixels and {{kilobytes}} KB.',
  errors: {
    logo_not_png_or_jpeg:
      'That file is not a PNG or JPEG. Save the logo as one of those and try again.',
    logo_damaged: 'That picture is damaged or incomplete. Try another copy.',
    logo_too_large:
      'That picture could not be shrunk enough. Try a smaller copy.',
  },
};
