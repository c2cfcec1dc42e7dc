import Slider from '@react-native-community/slider';
import { colors, sizes } from '../../constants/theme.js';
import { useGesture } from '../../hooks/useGesture.js';
import {
  formatValue,
  fromSliderPosition,
  getMaxSliderPosition,
  toSliderPosition,
} from '../../utils/ranges.js';
import { useThumbReset } from './useThumbReset.js';

const KEY_DIRECTIONS = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

/** The platform's slider, driven by whole positions so that it also serves log scales. */
export function SliderTrack({ name, range, value, disabled, onChange, onStep, onGestureBegin }) {
  const { beginGesture, endGesture } = useGesture(onGestureBegin);
  const position = toSliderPosition(range, value);
  const valueText = formatValue(range, value);
  const { sliderKey, reportRelease } = useThumbReset(position);

  function handleRelease(releasedPosition) {
    endGesture();
    reportRelease(releasedPosition);
  }

  function handleKeyDown(event) {
    const direction = KEY_DIRECTIONS[event.nativeEvent.key];
    if (!direction || disabled) return;
    event.preventDefault();
    onStep(direction);
  }

  return (
    <Slider
      key={sliderKey}
      // The native slider reads only the `accessibility` props, and the browser's the `aria` ones.
      accessibilityLabel={name}
      accessibilityValue={{ text: valueText }}
      aria-label={name}
      aria-disabled={disabled}
      aria-valuemin={0}
      aria-valuemax={getMaxSliderPosition(range)}
      aria-valuenow={position}
      aria-valuetext={valueText}
      tabIndex={0}
      onKeyDown={handleKeyDown}
      disabled={disabled}
      step={1}
      maximumValue={getMaxSliderPosition(range)}
      value={position}
      tapToSeek
      onSlidingStart={beginGesture}
      onValueChange={(nextPosition) => onChange(fromSliderPosition(range, nextPosition))}
      onSlidingComplete={handleRelease}
      minimumTrackTintColor={disabled ? colors.textMuted : colors.value}
      maximumTrackTintColor={colors.track}
      thumbTintColor={disabled ? colors.textMuted : colors.text}
      style={TRACK_STYLE}
    />
  );
}

const TRACK_STYLE = { flex: 1, height: sizes.touchTarget };
