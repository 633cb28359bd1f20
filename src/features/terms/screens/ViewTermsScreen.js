import { useSelector } from 'react-redux';

import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TermsDocument } from '../components/TermsDocument';
import { selectTerms } from '../termsSlice';

export function ViewTermsScreen() {
  const terms = useSelector(selectTerms);
  return (
    <Screen>
      <ScreenHeader title="Terms of use" />
      <ScreenBody>
        <TermsDocument terms={terms} />
      </ScreenBody>
    </Screen>
  );
}
