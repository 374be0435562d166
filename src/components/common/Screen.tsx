/** The frame of every screen: header, content column, and a footer pinned above the keyboard. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../hooks/useTheme';
import { Column } from './Column';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';
import { WriteErrorNotice } from './WriteErrorNotice';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  footer?: ReactNode;
}

export const Screen = ({ children, footer, ...headerProps }: ScreenProps) => {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    // The negative offset lets the keyboard cover the footer's home-indicator padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <Header {...headerProps} />
      <View role="main" style={styles.fill}>
        <Column style={styles.fill}>
          <WriteErrorNotice />
          {children}
        </Column>
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
}));
