import type { ComponentType } from 'react';

export interface GradientProps {
  /** From the top left to the bottom right. */
  colors: string[];
}

/** A childless background that fills its parent. */
export type Gradient = ComponentType<GradientProps>;
