import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import {
  logoAddressOf,
  pickLogo,
  saveLogo,
  selectLogoAddress,
} from '../../Store/account/logo.js';
import { selectOrganization } from '../../Store/account/session.js';

// The logo as Report header shows it: the organization's, until an admin picks another or removes it.
export function useLogoChoice() {
  const dispatch = useDispatch();
  const savedAddress = useSelector(selectLogoAddress);
  const hasSaved = Boolean(useSelector(selectOrganization).logoVersion);
  const [choice, setChoice] = useState(null);
  const changed = useIsAdmin() && choice !== null;

  return {
    changed,
    address: changed ? logoAddressOf(choice.file) : savedAddress,
    isSet: changed ? Boolean(choice.file) : hasSaved,
    async pick() {
      const file = await dispatch(pickLogo());
      if (file) {
        setChoice({ file });
      }
    },
    remove: () => setChoice(hasSaved ? { file: null } : null),
    async save() {
      await dispatch(saveLogo(choice.file));
      setChoice(latest => (latest === choice ? null : latest));
    },
  };
}
