/** A generated item: a checkbox that keeps or drops it, and text that is edited in place. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Size, Spacing } from '../../constants/theme';
import { findItemError, type PreviewItem } from '../../domain/ai/preview';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, CheckMark, Touchable } from '../common';
import { ItemTextInput } from '../listDetail/ItemTextInput';
import { LengthError } from '../listDetail/LengthError';

/** Centres one line of body text in a row of `Size.button` points. */
const TEXT_PADDING = 15;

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
  const blankMessage = error === 'empty' ? t('ai.preview.blankItemError') : null;
  useAnnouncement(blankMessage);

  const startEditing = () => setIsEditing(true);
  const stopEditing = () => setIsEditing(false);

  return (
    <View style={[styles.row, isEditing && styles.editingRow]}>
      <View style={styles.line}>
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
            <ItemTextInput
              autoFocus
              label={t('listDetail.item.field')}
              value={item.text}
              returnKeyType="done"
              scrollEnabled={false}
              onChangeText={text => onChange({ text })}
              onSubmit={stopEditing}
              onBlur={stopEditing}
              style={styles.text}
            />
          ) : (
            <Touchable
              label={t('listDetail.item.edit', { text: displayText })}
              disabled={isDisabled}
              onPress={startEditing}
              style={[styles.text, isDisabled && styles.disabled]}
            >
              <AppText color={item.isKept && !isBlank ? 'text' : 'secondary'}>
                {displayText}
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
      {error && (
        <View style={styles.error}>
          {blankMessage ? (
            <AppText role="alert" variant="detail" color="danger">
              {blankMessage}
            </AppText>
          ) : (
            <LengthError text={item.text} />
          )}
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  editingRow: { backgroundColor: colors.accentTint },
  line: { flexDirection: 'row' },
  checkbox: { justifyContent: 'center', paddingLeft: Spacing.md, paddingRight: Spacing.smd },
  content: { flex: 1 },
  text: {
    minHeight: Size.button,
    paddingTop: TEXT_PADDING,
    paddingBottom: TEXT_PADDING,
    paddingLeft: 0,
    paddingRight: Spacing.md,
  },
  error: { marginTop: -Spacing.sm, paddingBottom: Spacing.smd, paddingHorizontal: Spacing.md },
  disabled: { opacity: 0.45 },
}));
