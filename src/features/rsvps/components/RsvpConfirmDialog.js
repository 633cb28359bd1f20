import { ConfirmDialog } from '../../../components/ConfirmDialog';

/** Displays the `confirmation` of useRsvpChoice. Renders nothing while it is null. */
export function RsvpConfirmDialog({ confirmation }) {
  return confirmation && <ConfirmDialog icon="account-arrow-right-outline" {...confirmation} />;
}
