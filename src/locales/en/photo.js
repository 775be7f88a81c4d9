export default {
  errors: {
    photo_empty: 'That file is empty. Pick another image.',
    photo_damaged:
      'That image is damaged or incomplete. Pick another, or take a new photo.',
    photo_not_an_image:
      'That file is not an image. Pick a photo or screenshot of the code.',
    photo_unsupported:
      'That image format cannot be read. Take a screenshot of the image and pick that.',
    photo_too_large:
      'That image is over {{megapixels}} megapixels or {{megabytes}} MB. Crop it to the code and try again.',
  },
};
