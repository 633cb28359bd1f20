import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { findRuleError, formatCount, sessionFields } from '@courtfolk/functions/domain';

import { getErrorCodeMessage } from '../../../../api/errorMessages';
import { CardList } from '../../../../components/CardList';
import { Field } from '../../../../components/Field';
import { IconTile } from '../../../../components/IconTile';
import { ListRow } from '../../../../components/ListRow';
import { useValidValue } from '../../../../forms/fieldHooks';
import { joinDetails } from '../../sessionFormats';
import { SignUpRulesSheet } from './SignUpRulesSheet';

function formatRules({ rsvpOpenDaysBefore, minPlayerCount, allocationMode }) {
  return joinDetails(
    rsvpOpenDaysBefore === null
      ? 'Opens right away'
      : `Opens ${formatCount(rsvpOpenDaysBefore, 'day')} before`,
    minPlayerCount !== null && `needs ${minPlayerCount}`,
    allocationMode === 'roundRobin' ? 'take turns' : 'first come',
  );
}

/** A row that summarizes the sign-up rules and opens their sheet. `children` are further rows of its card. */
export function SignUpRulesCard({ control, localStartDateTime, isSeries, isPoll, children }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [rsvpOpenDaysBefore, minPlayerCount, allocationMode] = useWatch({
    control,
    name: ['rsvpOpenDaysBefore', 'minPlayerCount', 'allocationMode'],
  });
  const capacity = useValidValue(control, 'capacity', sessionFields.capacity);
  const rules = { minPlayerCount, capacity, ...(!isPoll && { rsvpOpenDaysBefore, allocationMode }) };
  // The form updates only the error of the field that changed, and this one depends on several.
  const ruleError = findRuleError(rules, isSeries);
  const errorMessage = ruleError ? getErrorCodeMessage(ruleError.errorCode) : undefined;

  return (
    <Field errorMessage={isSheetOpen ? undefined : errorMessage}>
      <CardList>
        <ListRow
          leading={<IconTile icon="tune-variant" />}
          title="Sign-up rules"
          subtitle={isPoll ? `Players needed: ${minPlayerCount ?? 'any'}` : formatRules(rules)}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
        {children}
      </CardList>
      {isSheetOpen && (
        <SignUpRulesSheet
          control={control}
          localStartDateTime={localStartDateTime}
          capacity={capacity}
          isPoll={isPoll}
          errorMessagesByField={ruleError ? { [ruleError.field]: errorMessage } : {}}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
