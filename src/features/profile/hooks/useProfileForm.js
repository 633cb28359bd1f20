import { useSelector } from 'react-redux';

import { profileSchema } from '@courtfolk/functions/domain';

import { useServices } from '../../../services/ServicesContext';
import { useValidatedForm } from '../../forms/useValidatedForm';
import { selectProfile } from '../profileSlice';

/** Returns the `form` for ProfileFields and `saveProfile(values)`. */
export function useProfileForm() {
  const { api } = useServices();
  const { id: userId, displayName, sports } = useSelector(selectProfile);
  const form = useValidatedForm(profileSchema, { displayName, sports });
  return { form, saveProfile: values => api.updateProfile({ userId, ...values }) };
}
