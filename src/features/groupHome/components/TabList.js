import { StyleSheet } from 'react-native';

import { SectionList } from '../../../components/SectionList';
import { OfflineBanner } from '../../../connection/OfflineBanner';
import { SPACING } from '../../../theme/metrics';

/** The SectionList of a Group home tab. The tab bar below it already covers the bottom inset. */
export function TabList({ ref, sections }) {
  return (
    <SectionList
      ref={ref}
      ListHeaderComponent={<OfflineBanner style={styles.offlineBanner} />}
      sections={sections}
      bottomPadding={SPACING.xl}
    />
  );
}

const styles = StyleSheet.create({
  offlineBanner: { marginTop: SPACING.sm },
});
