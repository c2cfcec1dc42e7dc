import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { colors, spacing } from '../../constants/theme.js';
import { FILL_STYLE } from './layout.js';

/**
 * The frame of every screen: gradient, safe areas, keyboard avoidance and an optional `footer` bar.
 * `isTab` leaves the bottom inset to the tab bar.
 */
export function Screen({ footer, isTab = false, children }) {
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const paddingBottom = footer || isTab ? 0 : insets.bottom;
  return (
    <LinearGradient colors={colors.backgroundGradient} style={FILL_STYLE}>
      <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
        <View style={[FILL_STYLE, sideInsets, { paddingTop: insets.top, paddingBottom }]}>
          {children}
        </View>
        {footer && (
          <FooterBar style={{ ...sideInsets, paddingBottom: insets.bottom }}>
            <FooterContent>{footer}</FooterContent>
          </FooterBar>
        )}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const FooterBar = styled.View`
  border-top-width: 1px;
  border-top-color: ${colors.border};
  background-color: ${colors.bar};
`;

const FooterContent = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.gap}px ${spacing.md}px;
`;
