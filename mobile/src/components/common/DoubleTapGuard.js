import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { sizes } from '../../constants/theme.js';

const DOUBLE_TAP_MS = 300;

const store = createStore(() => ({ position: null }));
let releaseTimer = null;

/** Blocks touches around a tap for a moment. A press by keyboard or screen reader has no position. */
export function blockSecondTap({ pageX, pageY } = {}) {
  if (pageX === undefined) return;
  store.setState({ position: { left: pageX, top: pageY } });
  clearTimeout(releaseTimer);
  releaseTimer = setTimeout(() => store.setState({ position: null }), DOUBLE_TAP_MS);
}

/**
 * Takes the second half of a double tap, which would otherwise hit whatever the first half put under
 * the finger, such as a confirmation's Reset. Render it last in the root view and in a modal.
 */
export function DoubleTapGuard() {
  const { position } = useStore(store);
  return position && <View collapsable={false} style={[GUARD_STYLE, position]} />;
}

const GUARD_STYLE = {
  position: 'absolute',
  width: sizes.touchTarget,
  height: sizes.touchTarget,
  margin: -sizes.touchTarget / 2,
};
