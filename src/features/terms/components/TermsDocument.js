import Markdown from 'react-native-markdown-display';

import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { RADII, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { TEXT_STYLES } from '../../../theme/typography';
import { formatLocalDateTime } from '../../../utils/dateFormats';
import { convertToPhoneDateTime } from '../../../utils/phoneTime';

export function TermsDocument({ terms }) {
  const markdownStyles = useMarkdownStyles();
  return (
    <>
      <Row isWrapping>
        <Pill label={`Version ${terms.version}`} />
        <Text variant="caption" color="textMuted">
          Published {formatLocalDateTime(convertToPhoneDateTime(terms.publishedAt), 'longDate')}
        </Text>
      </Row>
      <Card>
        <Markdown style={markdownStyles}>{terms.text}</Markdown>
      </Card>
    </>
  );
}

function createCodeBlockStyle(colors) {
  return {
    color: colors.text,
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.border,
    borderRadius: RADII.chip,
    marginBottom: SPACING.md,
  };
}

// Each colour in the library's default styles assumes a light background, so each is replaced.
const useMarkdownStyles = createStylesHook(colors => ({
  body: { ...TEXT_STYLES.body, color: colors.textMuted, marginBottom: -SPACING.md },
  heading1: { ...TEXT_STYLES.title, color: colors.text },
  heading2: { ...TEXT_STYLES.heading, color: colors.text },
  heading3: { ...TEXT_STYLES.bodyStrong, color: colors.text },
  heading4: { ...TEXT_STYLES.label, color: colors.text },
  heading5: { ...TEXT_STYLES.label, color: colors.text },
  heading6: { ...TEXT_STYLES.label, color: colors.text },
  paragraph: { marginTop: SPACING.xxs, marginBottom: SPACING.md },
  bullet_list: { marginTop: SPACING.xxs, marginBottom: SPACING.md },
  ordered_list: { marginTop: SPACING.xxs, marginBottom: SPACING.md },
  strong: { fontFamily: TEXT_STYLES.bodyStrong.fontFamily, fontWeight: 'normal', color: colors.text },
  link: { color: colors.primaryText },
  blocklink: { borderColor: colors.primaryText },
  blockquote: {
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.inactiveControl,
    marginLeft: 0,
    marginBottom: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  code_inline: { color: colors.text, backgroundColor: colors.surfaceMuted, borderWidth: 0, padding: 0 },
  code_block: createCodeBlockStyle(colors),
  fence: createCodeBlockStyle(colors),
  hr: { backgroundColor: colors.inactiveControl, marginBottom: SPACING.md },
  table: { borderColor: colors.inactiveControl, borderBottomWidth: 0, marginBottom: SPACING.md },
  tr: { borderColor: colors.inactiveControl },
  th: { fontFamily: TEXT_STYLES.bodyStrong.fontFamily, color: colors.text },
}));
