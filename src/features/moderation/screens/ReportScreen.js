import { REQUEST_SCHEMAS, TEXT_LIMITS } from '@courtfolk/functions/domain';

import { CardList } from '../../../components/CardList';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Note } from '../../../components/Note';
import { TextField } from '../../../components/TextField';
import { FormScreen } from '../../../forms/FormScreen';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { REPORT_TARGETS } from '../reportTargets';

export function ReportScreen({ navigation, route }) {
  const { api } = useServices();
  const { groupId, targetType, targetId, title, detail } = route.params;
  const { label, icon } = REPORT_TARGETS[targetType];
  const form = useValidatedForm(REQUEST_SCHEMAS.reportContent, { groupId, targetType, targetId, reason: '' });
  return (
    <FormScreen
      title={label}
      submitLabel="Send report"
      form={form}
      sendRequest={api.reportContent}
      successMessage="Report sent. Thanks for telling us."
      onSuccess={() => navigation.goBack()}
    >
      <CardList>
        <ListRow leading={<IconTile icon={icon} tone="neutral" />} title={title} subtitle={detail} />
      </CardList>
      <TextField
        control={form.control}
        name="reason"
        label="What's wrong? (optional)"
        placeholder="Tell us what happened"
        characterLimit={TEXT_LIMITS.reportReason.max}
        multiline
      />
      <Note
        icon="shield-check-outline"
        message="This goes to the Courtfolk team with your name and email address. Nobody in the group is told."
      />
    </FormScreen>
  );
}
