/** The frame of every screen: header, content column, and a footer pinned above the keyboard. */
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../hooks/useTheme';
import { Column } from './Column';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';
import { WriteErrorNotice } from './WriteErrorNotice';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  footer?: ReactNode;
  /** `overlay` moves only the footer, for content that makes room for the keyboard itself. */
  keyboardMode?: 'resize' | 'overlay';
}

export const Screen = ({
  children,
  footer,
  keyboardMode = 'resize',
  ...headerProps
}: ScreenProps) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  // Both offsets let the keyboard cover the footer's home-indicator padding.
  return (
    <KeyboardAvoidingView
      enabled={keyboardMode === 'resize'}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={() => navigation.canGoBack() && navigation.goBack()}
      style={styles.screen}
    >
      <Header {...headerProps} />
      <View role="main" style={styles.fill}>
        <Column style={styles.fill}>
          <WriteErrorNotice />
          {children}
        </Column>
        {footer ? (
          <KeyboardStickyView
            enabled={keyboardMode === 'overlay'}
            offset={{ opened: insets.bottom }}
          >
            <Footer>{footer}</Footer>
          </KeyboardStickyView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
}));
