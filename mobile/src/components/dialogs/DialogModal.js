import { KeyboardAvoidingView, Platform, TextInput } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme.js';
import { DoubleTapGuard } from '../common/DoubleTapGuard.js';

const FADE_MS = 120;

export function DialogModal({ label, isOpen, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const margins = {
    marginHorizontal: spacing.md,
    marginTop: insets.top + spacing.md,
    marginBottom: insets.bottom + spacing.md,
  };
  return (
    <ReactNativeModal
      aria-label={label}
      isVisible={isOpen}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      onModalShow={refocusInput}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropTransitionOutTiming={FADE_MS}
      backdropColor={colors.background}
      backdropOpacity={0.8}
      useNativeDriver={Platform.OS !== 'web'}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      style={FULL_WINDOW_STYLE}
    >
      {/* The modal's own `avoidKeyboard` does nothing on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents={isOpen ? 'box-none' : 'none'}
        style={[CENTERED_STYLE, margins]}
      >
        {children}
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </ReactNativeModal>
  );
}

/** Android ignores the keyboard request of `autoFocus`, made before the modal's window has focus. */
function refocusInput() {
  if (Platform.OS !== 'android') return;
  const input = TextInput.State.currentlyFocusedInput();
  input?.blur();
  input?.focus();
}

const FULL_WINDOW_STYLE = { margin: 0 };
const CENTERED_STYLE = { flex: 1, justifyContent: 'center' };
