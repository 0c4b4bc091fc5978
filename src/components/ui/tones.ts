/** Pale backgrounds for content in the colour of the same name. */
export const TINT_CLASSES = {
  primary: 'bg-primary/10',
  secondary: 'bg-secondary/10',
  line: 'bg-line/10',
  position: 'bg-position/10',
  warning: 'bg-warning/10',
  danger: 'bg-danger/10',
};

export type Tone = keyof typeof TINT_CLASSES;
