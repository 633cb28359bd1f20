import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

export function SearchInput({ label, value, onChangeText, onFocus }) {
  return (
    <TextInput
      icon="magnify"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      onFocus={onFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
