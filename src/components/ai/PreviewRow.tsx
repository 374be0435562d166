/** A generated item: a checkbox that keeps or drops it, and text that is edited in place. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_LENGTH } from '../../../contract/limits';
import { Size, Spacing } from '../../constants/theme';
import { findItemError, type PreviewItem } from '../../domain/ai/preview';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, AppTextInput, CheckMark, Touchable } from '../common';

/** Centres one line of body text in a row of `Size.button` points. */
const TEXT_PADDING = 15;

const ERROR_KEYS = { empty: 'ai.preview.blankItemError', tooLong: 'common.tooLong' } as const;

interface PreviewRowProps {
  item: PreviewItem;
  isDisabled: boolean;
  onChange(patch: Partial<PreviewItem>): void;
}

export const PreviewRow = ({ item, isDisabled, onChange }: PreviewRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const isBlank = item.text.trim() === '';
  const displayText = isBlank ? t('ai.preview.blankItem') : item.text;
  // Clearing the field in order to retype it is not an error yet.
  const error = isEditing && isBlank ? null : findItemError(item);
  const errorMessage = error && t(ERROR_KEYS[error], { maxLength: MAX_LENGTH.itemText });
  useAnnouncement(errorMessage);

  const stopEditing = () => setIsEditing(false);

  return (
    <View style={[styles.row, isEditing && styles.editingRow]}>
      <Touchable
        role="checkbox"
        label={displayText}
        aria-checked={item.isKept}
        disabled={isDisabled}
        onPress={() => onChange({ isKept: !item.isKept })}
        style={[styles.checkbox, isDisabled && styles.disabled]}
      >
        <CheckMark shape="square" isChecked={item.isKept} />
      </Touchable>
      <View style={styles.content}>
        {isEditing ? (
          <AppTextInput
            autoFocus
            multiline
            blurOnSubmit
            label={t('ai.preview.itemField')}
            value={item.text}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            scrollEnabled={false}
            onChangeText={text => onChange({ text })}
            onSubmitEditing={stopEditing}
            onBlur={stopEditing}
            style={styles.text}
          />
        ) : (
          <Touchable
            label={t('ai.preview.editItem', { text: displayText })}
            disabled={isDisabled}
            onPress={() => setIsEditing(true)}
            style={[styles.text, isDisabled && styles.disabled]}
          >
            <AppText color={item.isKept && !isBlank ? 'text' : 'secondary'}>{displayText}</AppText>
          </Touchable>
        )}
        {errorMessage ? (
          <AppText role="alert" variant="detail" color="danger" style={styles.error}>
            {errorMessage}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  editingRow: { backgroundColor: colors.accentTint },
  checkbox: { justifyContent: 'center', paddingLeft: Spacing.md, paddingRight: Spacing.smd },
  content: { flex: 1 },
  text: {
    minHeight: Size.button,
    paddingTop: TEXT_PADDING,
    paddingBottom: TEXT_PADDING,
    paddingLeft: 0,
    paddingRight: Spacing.md,
  },
  error: { marginTop: -Spacing.sm, paddingBottom: Spacing.smd, paddingRight: Spacing.md },
  disabled: { opacity: 0.45 },
}));
