import { Children, type FC, Fragment, isValidElement } from 'react';
import { StyleSheet } from 'react-native';
import Divider from './Divider';
import Section, { type SectionProps } from './Section';
import Surface from './Surface';

/** A short list of rows on one surface. A virtualised list uses ListCell. */
const RowGroup: FC<SectionProps> = ({ children, ...sectionProps }) => (
  <Section {...sectionProps}>
    <Surface style={styles.surface}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Surface>
  </Section>
);

const styles = StyleSheet.create({
  surface: { paddingVertical: 0 },
});

export default RowGroup;
