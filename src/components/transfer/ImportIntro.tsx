/** The first import step: names the supported sources and opens the file picker. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import { Button, Row, RowGroup, Screen, ScrollBody } from '../common';
import { ImportHeading } from './ImportHeading';

const SOURCES = [
  { name: 'listwren', icon: 'checkmark-done' },
  { name: 'keep', icon: 'bulb' },
  { name: 'todoist', icon: 'layers' },
  { name: 'markdown', icon: 'logo-markdown' },
  { name: 'text', icon: 'document-text' },
] as const;

interface ImportIntroProps {
  onChooseFiles(): void;
}

export const ImportIntro = ({ onChooseFiles }: ImportIntroProps) => {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('transfer.import.title')}
      footer={
        <Button
          label={t('transfer.import.chooseFiles')}
          icon="folder-open-outline"
          onPress={onChooseFiles}
        />
      }
    >
      <ScrollBody contentStyle={styles.content}>
        <ImportHeading
          title={t('transfer.import.introTitle')}
          hint={t('transfer.import.introHint')}
        />
        <RowGroup title={t('transfer.import.sourcesTitle')}>
          {SOURCES.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={t(`transfer.import.sources.${name}.title`)}
              subtitle={t(`transfer.import.sources.${name}.hint`)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: Spacing.lg, paddingHorizontal: 0 },
});
