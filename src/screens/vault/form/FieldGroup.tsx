import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import Section, { type SectionProps } from '../../../components/Section';
import Surface from '../../../components/Surface';
import { SPACING } from '../../../theme';

const FieldGroup: FC<SectionProps> = ({ children, ...sectionProps }) => (
  <Section {...sectionProps}>
    <Surface style={styles.fields}>{children}</Surface>
  </Section>
);

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
});

export default FieldGroup;
