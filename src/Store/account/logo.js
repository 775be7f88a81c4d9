import { toBase64 } from '@exodus/bytes/base64.js';
import { createSelector } from '@reduxjs/toolkit';
import { AppError } from '../../../rules/support/appError.js';
import { LOGO_BOX, readLogo } from '../../../rules/accounts/logo.js';
import { required } from '../../api/client.js';
import { LOGO_KEY } from '../../sync/storage/keys.js';
import { isText, readSoundFields } from '../../sync/storage/soundFields.js';
import { updateProfile } from './profile.js';
import { logoChanged } from './sessionSlice.js';

// A pull names only the logo's version. The phone keeps {organizationId, version, mediaType, base64}.

export const logoAddressOf = logo =>
  logo && `data:${logo.mediaType};base64,${logo.base64}`;

export const selectLogoAddress = createSelector(
  [state => state.session.logo],
  logoAddressOf,
);

// Erases one that is damaged, or is another organization's.
export async function readStoredLogo(services, organization) {
  const logo = await readSoundFields(services, LOGO_KEY, {
    mediaType: isText,
    base64: isText,
  });
  if (
    logo.mediaType &&
    logo.base64 &&
    logo.organizationId === organization?.id
  ) {
    return logo;
  }
  if (logo.organizationId) {
    await services.disk.remove([LOGO_KEY]);
  }
  return null;
}

const keepLogo =
  (organizationId, file) =>
  (dispatch, getState, { disk, inTurn }) =>
    inTurn(async () => {
      if (getState().session.organization?.id === organizationId) {
        const logo = file ? { ...file, organizationId } : null;
        await (logo ? disk.write([[LOGO_KEY, logo]]) : disk.remove([LOGO_KEY]));
        dispatch(logoChanged(logo));
      }
    });

// Follows each pull, so a fetch that fails is tried again.
export const refreshLogo =
  () =>
  async (dispatch, getState, { api, device, live }) => {
    const { organization, logo } = getState().session;
    const version = organization?.logoVersion ?? undefined;
    if (!organization || version === logo?.version || live.fetchingLogo) {
      return;
    }
    live.fetchingLogo = true;
    try {
      const answer = version && (await api.get('/org/logo'));
      await dispatch(keepLogo(organization.id, answer?.logo));
    } catch (error) {
      if (!(error instanceof AppError)) {
        device.crashes.record('logo_fetch_failed', error);
      }
    } finally {
      live.fetchingLogo = false;
    }
  };

// Gives {mediaType, base64}, or null if the picker was closed. It saves nothing.
export const pickLogo =
  () =>
  async (dispatch, getState, { device }) => {
    const bytes = await device.photos.pickFromGallery(LOGO_BOX);
    if (!bytes) {
      return null;
    }
    const { ok, value: mediaType, reason } = readLogo(bytes);
    if (!ok) {
      throw new AppError(reason);
    }
    return { mediaType, base64: toBase64(bytes) };
  };

// Takes what pickLogo gave, or null to remove the logo.
export const saveLogo =
  file =>
  async (dispatch, getState, { api }) => {
    const answer = await (file
      ? api.post('/org/logo', { base64: file.base64 })
      : api.delete('/org/logo'));
    const organization = required(answer?.organization);
    const version = organization.logoVersion;
    await dispatch(keepLogo(organization.id, file && { ...file, version }));
    await dispatch(updateProfile({ organization }));
  };
