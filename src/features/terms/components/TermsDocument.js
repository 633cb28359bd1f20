import Markdown from 'react-native-markdown-display';

import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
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

const useMarkdownStyles = createStylesHook(colors => ({
  body: { ...TEXT_STYLES.body, color: colors.textMuted, marginBottom: -SPACING.md },
  heading1: { ...TEXT_STYLES.title, color: colors.text },
  heading2: { ...TEXT_STYLES.heading, color: colors.text },
  heading3: { ...TEXT_STYLES.bodyStrong, color: colors.text },
  paragraph: { marginTop: SPACING.xxs, marginBottom: SPACING.md },
  bullet_list: { marginTop: SPACING.xxs, marginBottom: SPACING.md },
  strong: { fontFamily: TEXT_STYLES.bodyStrong.fontFamily, fontWeight: 'normal', color: colors.text },
  link: { color: colors.primaryText },
}));
