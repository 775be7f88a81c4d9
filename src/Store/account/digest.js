// A link in the mail can turn the summary off too, so the phone keeps no copy. Gives {digest}.
export const loadDigest =
  () =>
  (dispatch, getState, { api }) =>
    api.get('/me/digest');

// Null turns it off. Otherwise it takes this phone's language and time zone.
export const saveDigest =
  frequency =>
  (dispatch, getState, { api, device }) => {
    if (!frequency) {
      return api.delete('/me/digest');
    }
    const {
      locale,
      timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone,
    } = device.about;
    return api.post('/me/digest', { frequency, locale, timeZone });
  };
