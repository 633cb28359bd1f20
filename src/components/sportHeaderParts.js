// What SportHeader and SportBar share.
import { StyleSheet } from 'react-native';

import { CourtArt } from './art/CourtArt';
import { Text } from './Text';

/** At larger text sizes the header would leave no room for the content. */
export const HEADER_MAX_FONT_SCALE = 1.3;

export function HeaderCourt({ sport }) {
  return <CourtArt sport={sport} width={340} hasBall={false} style={styles.court} />;
}

export function BarTitle({ title, subtitle }) {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE };
  return (
    <>
      <Text role="heading" variant="heading" color="onSport" {...textProps}>
        {title}
      </Text>
      <Text variant="caption" color="onSportMuted" {...textProps}>
        {subtitle}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  court: { position: 'absolute', top: -28, right: -112, opacity: 0.55 },
});
