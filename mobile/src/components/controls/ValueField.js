import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { styled } from 'styled-components/native';
import { colors, fonts, radii, sizes, spacing } from '../../constants/theme.js';
import { useGesture } from '../../hooks/useGesture.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { parseTypedValue } from '../../utils/parseTypedValue.js';
import { formatValue } from '../../utils/ranges.js';
import { registerPendingInput } from '../common/pendingInput.js';
import { Input } from '../common/TextField.js';
import { Strong } from '../common/typography.js';
import { Readout } from './Readout.js';

// The keypads that have a minus sign and a decimal separator.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A SliderRow's value. Typed text is committed on Enter, on blur, and before any other tap. */
export function ValueField({ name, range, value, disabled, onChange, onError, onGestureBegin }) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useState(null);

  const commitText = useStableCallback(() => {
    if (typedText === null) return;
    setTypedText(null);
    const result = parseTypedValue(range, typedText);
    if (result.error) onError(result.error);
    else onChange(result.value);
  });

  const { beginGesture: beginTyping, endGesture: endTyping } = useGesture(() => {
    setIsFocused(true);
    const endOuterGesture = onGestureBegin?.();
    return () => {
      commitText();
      setIsFocused(false);
      endOuterGesture?.();
    };
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    return registerPendingInput(() => {
      endTyping();
      inputRef.current?.blur();
    });
  }, [isFocused, endTyping]);

  return (
    // If flattened, the well's z-index would reorder native views and cancel their focus or drag.
    <Box collapsable={false}>
      <Well $isFocused={isFocused}>
        {!isFocused && (
          <Strong aria-hidden numberOfLines={1} $color={disabled ? colors.textMuted : colors.value}>
            <Readout />
          </Strong>
        )}
      </Well>
      <ValueInput
        ref={inputRef}
        aria-label={`${name} value`}
        readOnly={disabled}
        value={typedText ?? formatValue(range, value)}
        onChangeText={setTypedText}
        onFocus={beginTyping}
        onBlur={endTyping}
        selectTextOnFocus
        maxLength={24}
        autoCorrect={false}
        keyboardType={KEYBOARD_TYPE}
        enterKeyHint="done"
      />
    </Box>
  );
}

const Box = styled.View`
  width: 104px;
  height: ${sizes.touchTarget}px;
`;

// While not focused, the well covers the input, whose text lags during a drag.
const Well = styled.View`
  position: absolute;
  top: 6px;
  right: 0;
  bottom: 6px;
  left: 0;
  z-index: ${({ $isFocused }) => ($isFocused ? 0 : 1)};
  align-items: center;
  justify-content: center;
  border: 1px solid ${({ $isFocused }) => ($isFocused ? colors.value : colors.background)};
  border-radius: ${radii.sm}px;
  background-color: ${colors.background};
  pointer-events: none;
`;

const ValueInput = styled(Input)`
  position: relative;
  padding: 0 ${spacing.xs}px;
  border-width: 0;
  outline-width: 0;
  background-color: transparent;
  font-family: ${fonts.bold};
  font-size: 15px;
  text-align: center;
  color: ${colors.value};
`;
