/** A free user's remaining generations and, at zero, when they return. Hidden for Pro. */
import { StyleSheet, View } from 'react-native';
import { useQuotaTexts } from '../../hooks/ai/useQuotaTexts';
import { useIsPro } from '../../hooks/useStores';
import { AppText } from '../common';

export const QuotaLine = () => {
  const isPro = useIsPro();
  const { remainingText, resetText } = useQuotaTexts();
  return isPro ? null : (
    <View>
      <AppText variant="detailStrong" style={styles.line}>
        {remainingText}
      </AppText>
      {resetText ? (
        <AppText variant="caption" color="secondary" style={styles.line}>
          {resetText}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { textAlign: 'center' },
});
