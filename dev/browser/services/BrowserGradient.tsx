import type { CSSProperties } from 'react';
import type { Gradient } from '../../../src/services/Gradient';

const FILL_STYLE: CSSProperties = { position: 'absolute', inset: 0 };

const BrowserGradient: Gradient = ({ colors }) => (
  <div
    style={{
      ...FILL_STYLE,
      background: `linear-gradient(to bottom right, ${colors.join()})`,
    }}
  />
);

export default BrowserGradient;
