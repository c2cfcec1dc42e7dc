import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { useHeldValue } from '../../hooks/useHeldValue.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { formatValue, stepValue } from '../../utils/ranges.js';
import { FieldError } from '../common/FieldError.js';
import { Row } from '../common/layout.js';
import { commitPendingInput } from '../common/pendingInput.js';
import { Body } from '../common/typography.js';
import { ReadoutContext } from './Readout.js';
import { SliderTrack } from './SliderTrack.js';
import { StepButton } from './StepButton.js';
import { ValueField } from './ValueField.js';

/**
 * The app's one numeric control: a slider, minus and plus, and a value that can be typed.
 *
 * `range` is a constant `{ min, max, step, scale?, unit? }`. `label` is text or an element, and
 * `name` the accessible name where `label` is not enough. `onGestureBegin()` runs when a drag, hold
 * or typing starts, and returns the function to run when it ends. `isHeld` says that another control
 * is dragging the value.
 */
export function SliderRow({
  label,
  name,
  range,
  value,
  onChange,
  onGestureBegin,
  disabled = false,
  isHeld = false,
  style,
}) {
  const accessibleName = name ?? label;
  const [error, setError] = useState(null);
  const [previousRange, setPreviousRange] = useState(range);
  // The row is reused for another pad or band, which costs far less than mounting it again.
  const isNewRange = range !== previousRange;
  if (isNewRange) {
    setPreviousRange(range);
    setError(null);
  }
  // During a drag only the readout follows `value`; the other parts have no reason to render.
  const [isDragging, setIsDragging] = useState(false);
  const restingValue = useHeldValue(value, (isDragging || isHeld) && !isNewRange);

  const changeValue = useStableCallback((nextValue) => {
    if (error) setError(null);
    onChange(nextValue);
  });
  const stepBy = useStableCallback((direction) => changeValue(stepValue(range, value, direction)));
  const beginDrag = useStableCallback(() => {
    commitPendingInput();
    setIsDragging(true);
    const endGesture = onGestureBegin?.();
    return () => {
      setIsDragging(false);
      endGesture?.();
    };
  });

  const shared = {
    name: accessibleName,
    range,
    value: restingValue,
    disabled,
    onChange: changeValue,
  };
  const stepper = { disabled, onStep: stepBy, onGestureBegin };
  return (
    <ReadoutContext value={formatValue(range, value)}>
      <View style={style}>
        <Row>
          {typeof label === 'string' ? <Label aria-hidden>{label}</Label> : label}
          <ValueField {...shared} onError={setError} onGestureBegin={onGestureBegin} />
        </Row>
        <Row>
          <StepButton
            {...stepper}
            icon={Minus}
            label={`Decrease ${accessibleName}`}
            direction={-1}
          />
          {/* A slider disabled under a finger never reports the release, so it is remounted. */}
          <SliderTrack key={disabled} {...shared} onStep={stepBy} onGestureBegin={beginDrag} />
          <StepButton {...stepper} icon={Plus} label={`Increase ${accessibleName}`} direction={1} />
        </Row>
        <FieldError message={error} />
      </View>
    </ReadoutContext>
  );
}

const Label = styled(Body)`
  flex: 1;
`;
