import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  readContactLine,
  readDisplayName,
  readOrganizationName,
} from '../../../rules/accounts/fields.js';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import { useReportPaper } from '../../components/reports/useReportPaper.js';
import { setPreference } from '../../Store/preferences.js';
import {
  selectMember,
  selectOrganization,
  updateDisplayName,
  updateOrganization,
} from '../../Store/account/session.js';
import { useLogoChoice } from './useLogoChoice.js';

// In the order of saving. The paper size needs no network, so it waits for the others:
// a save that fails offline has then changed nothing.
const SAVE_FIELD = {
  name: text => updateOrganization({ name: readOrganizationName(text).value }),
  contactLine: text =>
    updateOrganization({ contactLine: readContactLine(text).value }),
  displayName: text => updateDisplayName(readDisplayName(text).value),
  paper: paper => setPreference('paper', paper),
};

// The form of Report header. Its parts belong to the organization, the member and the phone.
export function useHeaderForm() {
  const dispatch = useDispatch();
  const organization = useSelector(selectOrganization);
  const member = useSelector(selectMember);
  const admin = useIsAdmin();
  const logo = useLogoChoice();
  const [savedParts, setSavedParts] = useState([]);
  const { control, handleSubmit, formState, resetField } = useForm({
    defaultValues: {
      name: organization.name,
      contactLine: organization.contactLine ?? '',
      displayName: member.displayName ?? '',
      paper: useReportPaper(),
    },
  });
  const changed = { ...formState.dirtyFields, logo: logo.changed };

  // An admin who is demoted meanwhile loses these fields, and must still be able to save the rest.
  useEffect(() => {
    if (!admin) {
      resetField('name');
      resetField('contactLine');
    }
  }, [admin, resetField]);

  async function saveField(name, value) {
    await dispatch(SAVE_FIELD[name](value));
    resetField(name, { defaultValue: value });
  }

  // Only what was changed is sent, so the paper size saves offline and another admin's edit is kept.
  async function saveChanges(values) {
    const parts = ['logo', ...Object.keys(SAVE_FIELD)];
    for (const part of parts.filter(each => changed[each])) {
      await (part === 'logo' ? logo.save() : saveField(part, values[part]));
      setSavedParts(earlier => [...new Set([...earlier, part])]);
    }
  }

  return {
    control,
    logo,
    handleSubmit,
    isDirty: Object.values(changed).some(Boolean),
    // What went through before a save failed.
    savedParts: savedParts.filter(part => !changed[part]),
    saveChanges,
  };
}
