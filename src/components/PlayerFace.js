import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { View } from 'react-native';

import { TONES } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/ThemeProvider';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FACE_SIZE = 40;
const BADGE_SIZE = 18;

function FaceLabel({ text, suffix, isOnCourt, isHighlighted }) {
  const styles = useStyles();
  const plainColor = isOnCourt ? 'onSport' : 'text';
  const color = isHighlighted ? 'onPrimary' : plainColor;
  return (
    <View style={[styles.label, isOnCourt && styles.courtLabel, isHighlighted && styles.highlightedLabel]}>
      <Text variant="pill" color={color} numberOfLines={1} style={styles.labelText}>
        {text}
      </Text>
      {suffix && (
        <Text variant="pill" color={color}>
          {suffix}
        </Text>
      )}
    </View>
  );
}

function FaceBadge({ label, tone, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      <Text variant="pill" color={foreground} align="center" numberOfLines={1} allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

function UnmemoizedPlayerFace({ player, isOnCourt = false, onPress }) {
  const styles = useStyles();
  const { id, name, shortName, nameSuffix, isCurrentUser, position, badge } = player;
  const labelParts = [
    isCurrentUser ? `${name} (you)` : name,
    position && `number ${position}`,
    badge?.description,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(player)}
      style={styles.face}
    >
      <View>
        <Avatar
          userId={id}
          name={name}
          size={FACE_SIZE}
          style={[isOnCourt && styles.ring, isCurrentUser && styles.highlightedRing]}
        />
        {position && <FaceBadge label={position} tone="info" style={styles.cornerBadge} />}
      </View>
      <FaceLabel
        text={isCurrentUser ? 'You' : shortName}
        suffix={!isCurrentUser && nameSuffix}
        isOnCourt={isOnCourt}
        isHighlighted={isCurrentUser}
      />
      {badge && <FaceBadge label={badge.label} tone={badge.tone} />}
    </Touchable>
  );
}

/**
 * A button with a player's avatar and short name. `player` is `{ id, name, shortName }`, and optionally
 * `nameSuffix` (never truncated), `isCurrentUser`, `position` and a `badge` of `{ label, description, tone }`.
 * It is compared by value, so an RSVP renders only the faces that it changes.
 */
export const PlayerFace = memo(UnmemoizedPlayerFace, isEqual);

/** A spot without a player. It is a button if it has `onPress`, and otherwise decorative. */
export function EmptySpot({ label, onPress, ...touchableProps }) {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.emptyRing}>{onPress && <Icon name="plus" size={18} color="onSport" />}</View>
      <FaceLabel text={label} isOnCourt />
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.face} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View aria-hidden style={styles.face}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  face: { alignItems: 'center', gap: 2, paddingTop: SPACING.xs, paddingHorizontal: 1 },
  ring: { borderWidth: 2, borderColor: colors.onSport },
  highlightedRing: { borderWidth: 2, borderColor: colors.primary },
  emptyRing: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: FACE_SIZE / 2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.onSport,
  },
  label: { flexDirection: 'row', gap: 2, maxWidth: '100%', paddingHorizontal: 3, borderRadius: 6 },
  courtLabel: { backgroundColor: colors.backdrop },
  highlightedLabel: { paddingHorizontal: 6, backgroundColor: colors.primary },
  labelText: { flexShrink: 1 },
  badge: {
    position: 'absolute',
    top: 0,
    minWidth: BADGE_SIZE,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.round,
  },
  cornerBadge: { top: -SPACING.xxs, right: -SPACING.xs },
}));
