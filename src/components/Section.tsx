import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import AppText from './AppText';

export interface SectionProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

const Section: FC<SectionProps> = ({ title, footnote, children }) => (
  <View style={styles.section}>
    {title ? (
      <AppText
        role="heading"
        variant="captionStrong"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
    ) : null}
    {children}
    {footnote ? (
      <AppText variant="footnote" color="textSecondary">
        {footnote}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { textTransform: 'uppercase' },
});

export default Section;
