import { KeyboardAvoidingView, Platform, TextInput } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme.js';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard.js';

const FADE_MS = 120;

export function DialogModal({ dialogId, label, isOpen, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isGuarded = useDoubleTapGuard(dialogId);
  const margins = {
    marginHorizontal: spacing.md,
    marginTop: insets.top + spacing.md,
    marginBottom: insets.bottom + spacing.md,
  };
  return (
    <ReactNativeModal
      aria-label={label}
      isVisible={isOpen}
      onBackdropPress={() => !isGuarded && onDismiss()}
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
      style={margins}
    >
      {/* The modal's own `avoidKeyboard` does nothing on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={margins.marginTop}
        pointerEvents={isOpen ? 'box-none' : 'none'}
        style={CENTERED_STYLE}
      >
        {children}
      </KeyboardAvoidingView>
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

const CENTERED_STYLE = { flex: 1, justifyContent: 'center' };
