import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatEntrySubtitle } from '../../i18n/catalogLabels';
import { SPACING } from '../../theme';
import type { CatalogEntry } from '../../types/catalog';
import AppText from '../AppText';
import Touchable from '../Touchable';
import CatalogImage from './CatalogImage';
import TierBadge from './TierBadge';

const THUMBNAIL_WIDTH = 38;

interface CatalogRowProps {
  entry: CatalogEntry;
  finish?: string | null;
  tier?: string | null;
  quantity?: number;
  /** Usually an amount over a caption. Right-aligned, or below the name with large text. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** The row that every list of cards and products uses. */
const CatalogRow: FC<CatalogRowProps> = ({
  entry,
  finish,
  tier,
  quantity = 1,
  trailing,
  onPress,
}) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  // No line starts with a separator, or with the language alone.
  const subtitle = formatEntrySubtitle(t, entry, finish)
    .replace(' · ', '\u00a0·\u00a0')
    .replace(/ ·/g, '\u00a0·');
  const content = (
    <>
      <CatalogImage entry={entry} width={THUMBNAIL_WIDTH} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.name}>
            {entry.name}
          </AppText>
          {quantity > 1 && (
            <AppText variant="bodyStrong">{`×${quantity}`}</AppText>
          )}
          {tier ? <TierBadge tier={tier} /> : null}
        </View>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
        {trailing && isLargeText ? (
          <View style={styles.stackedTrailing}>{trailing}</View>
        ) : null}
      </View>
      {trailing && !isLargeText ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  name: { flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '45%' },
  stackedTrailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});

export default CatalogRow;
