// The picker shrinks a photo natively, which is far quicker than decoding it whole in JavaScript.
export const PICKER_MAX_SIDE = 1280;
export const PICKER_QUALITY = 0.9;

// Room for any screenshot that the picker passes on unshrunk.
export const MAX_MEGAPIXELS = 6;
export const MAX_MEGABYTES = 12;
