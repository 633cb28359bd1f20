import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { normalizeAsciiText, SIGN_IN_CODE_LENGTH } from '@courtfolk/functions/domain';

import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFieldBoxStyle } from '../../../components/useFieldBoxStyle';
import { useTheme } from '../../../theme/ThemeProvider';

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (value, index) => index);
const WHOLE_CODE_PATTERN = /\d{3}[ -]?\d{3}(?!\d)/;

/** Returns the field's next value. A pasted code replaces `currentCode`, even inside a sentence. */
function parseCodeInput(text, currentCode) {
  const asciiText = normalizeAsciiText(text);
  const insertedText = asciiText.startsWith(currentCode) ? asciiText.slice(currentCode.length) : asciiText;
  const pastedCode = insertedText.match(WHOLE_CODE_PATTERN)?.[0];
  return (pastedCode ?? asciiText).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

function DigitBox({ digit, isFocused, hasError }) {
  const boxStyle = useFieldBoxStyle({ isFocused, hasError });
  return (
    <View style={[boxStyle, styles.box]}>
      <Text variant="title">{digit}</Text>
    </View>
  );
}

/** Six boxes under one transparent input, so that paste and the system's code autofill work. */
export function CodeInput({ code, onChange, hasError }) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <Row aria-hidden>
        {DIGIT_INDEXES.map(index => (
          <DigitBox
            key={index}
            digit={code[index]}
            isFocused={isFocused && index === code.length}
            hasError={hasError}
          />
        ))}
      </Row>
      <TextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={text => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        selection={{ start: code.length, end: code.length }}
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor={colors.transparent}
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 62, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02 },
});
