import { useEffect } from 'react';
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
} from '../../Store/session.js';

// The form of Report header. Its fields belong to the organization, the member and the phone.
export function useHeaderForm() {
  const dispatch = useDispatch();
  const organization = useSelector(selectOrganization);
  const member = useSelector(selectMember);
  const admin = useIsAdmin();
  const { control, handleSubmit, formState, resetField } = useForm({
    defaultValues: {
      name: organization.name,
      contactLine: organization.contactLine ?? '',
      displayName: member.displayName ?? '',
      paper: useReportPaper(),
    },
  });
  const { isDirty, dirtyFields: changed } = formState;

  // An admin who is demoted meanwhile loses these fields, and must still be able to save the rest.
  useEffect(() => {
    if (!admin) {
      resetField('name');
      resetField('contactLine');
    }
  }, [admin, resetField]);

  // Only what was changed is sent, so the paper size saves offline and another admin's edit is kept.
  async function saveChanges({ name, contactLine, displayName, paper }) {
    if (changed.paper) {
      await dispatch(setPreference('paper', paper));
    }
    if (changed.name || changed.contactLine) {
      await dispatch(
        updateOrganization({
          ...(changed.name && { name: readOrganizationName(name).value }),
          ...(changed.contactLine && {
            contactLine: readContactLine(contactLine).value,
          }),
        }),
      );
    }
    if (changed.displayName) {
      await dispatch(updateDisplayName(readDisplayName(displayName).value));
    }
  }

  return { control, handleSubmit, isDirty, saveChanges };
}
