import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { styled } from 'styled-components/native';
import { colors, sizes, spacing } from '../../constants/theme.js';
import { IconButton } from './IconButton.js';
import { Input } from './TextField.js';

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  return (
    <Box>
      <PaddedInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={80}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      <LeadingIcon>
        <Search size={sizes.icon} color={colors.textMuted} />
      </LeadingIcon>
      {value !== '' && (
        <TrailingButton>
          <IconButton isPlain icon={X} label="Clear" onPress={() => onChangeText('')} />
        </TrailingButton>
      )}
    </Box>
  );
}

const Box = styled.View`
  justify-content: center;
  margin: 0 ${spacing.md}px ${spacing.gap}px;
`;

const PaddedInput = styled(Input)`
  padding-left: ${sizes.touchTarget}px;
  padding-right: ${sizes.touchTarget}px;
`;

const LeadingIcon = styled.View`
  position: absolute;
  left: ${spacing.gap}px;
  pointer-events: none;
`;

const TrailingButton = styled.View`
  position: absolute;
  right: 0;
`;
