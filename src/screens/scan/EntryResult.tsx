import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Divider from '../../components/Divider';
import IconButton from '../../components/IconButton';
import LoadingState from '../../components/states/LoadingState';
import { listAlternatives } from '../../domain/scanStack';
import { formatEntrySubtitle } from '../../i18n/catalogLabels';
import { useAppDispatch } from '../../store/hooks';
import { cardChosen } from '../../store/scanStackSlice';
import { SPACING } from '../../theme';
import type { StackEntry } from '../../types/scan';
import CandidateRow from './CandidateRow';
import FrameThumbnail from './FrameThumbnail';
import SelectedCard from './SelectedCard';
import { useEntryStatus } from './useEntryStatus';

const FRAME_WIDTH = 84;

interface EntryResultProps {
  entry: StackEntry;
}

/** The entry's card and the other candidates, or its frame while it has neither. */
const EntryResult: FC<EntryResultProps> = ({ entry }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { hint } = useEntryStatus(entry);

  if (!entry.card && entry.candidates.length === 0) {
    return (
      <View style={styles.placeholder}>
        <FrameThumbnail entryId={entry.id} width={FRAME_WIDTH} />
        {hint ? (
          <AppText color="textSecondary" style={styles.fill}>
            {hint}
          </AppText>
        ) : (
          <LoadingState />
        )}
      </View>
    );
  }
  return (
    <>
      {entry.card ? (
        <SelectedCard entryId={entry.id} card={entry.card} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
      {listAlternatives(entry).map(card => (
        <View key={card.refId}>
          {entry.card && <Divider />}
          <View style={styles.alternative}>
            <IconButton
              icon="radiobox-blank"
              color="primary"
              label={t('scan.choose', {
                name: `${card.entry.name}, ${formatEntrySubtitle(t, card.entry)}`,
              })}
              onPress={() => dispatch(cardChosen({ entryId: entry.id, card }))}
            />
            <View style={styles.fill}>
              <CandidateRow entryId={entry.id} card={card} />
            </View>
          </View>
        </View>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  alternative: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});

export default EntryResult;
