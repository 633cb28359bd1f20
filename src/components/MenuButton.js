import { useState } from 'react';

import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';

/** The "more" button of a SportHeader, which opens an ActionSheet. */
export function MenuButton({ label, isLoading, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label}
        variant="onSport"
        isLoading={isLoading}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet onSelect={closeSheet} onClose={closeSheet} {...sheetProps} />}
    </>
  );
}
