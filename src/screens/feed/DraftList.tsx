import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectDrafts } from '../../store/postDraftsSlice';
import { SPACING } from '../../theme';
import Section from '../../components/Section';
import DraftCard from './DraftCard';

/** The posts that could not be sent. */
const DraftList: FC = () => {
  const { t } = useTranslation();
  const drafts = useAppSelector(selectDrafts);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <Section title={t('feed.drafts.title')}>
        {drafts.map(draft => (
          <DraftCard key={draft.id} draft={draft} />
        ))}
      </Section>
    </View>
  );
};

const styles = StyleSheet.create({
  list: { marginBottom: SPACING.lg },
});

export default DraftList;
