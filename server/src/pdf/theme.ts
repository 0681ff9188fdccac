export const colors = {
  text: '#101A33',
  secondaryText: '#535A73',
  primary: '#4145CF',
  secondarySeries: '#7A8099',
  divider: '#E3E5F2',
  tintedSurface: '#ECEEFB',
};

export interface TextStyle {
  size: number;
  lineHeight: number;
  weight: 'regular' | 'semibold';
  color: string;
}

export const textStyles = {
  framedTitle: { size: 36, lineHeight: 48, weight: 'semibold', color: colors.text },
  display: { size: 26, lineHeight: 36, weight: 'semibold', color: colors.primary },
  title: { size: 20, lineHeight: 28, weight: 'semibold', color: colors.text },
  schoolName: { size: 13, lineHeight: 18, weight: 'semibold', color: colors.primary },
  large: { size: 14, lineHeight: 21, weight: 'regular', color: colors.text },
  heading: { size: 12, lineHeight: 17, weight: 'semibold', color: colors.text },
  body: { size: 10, lineHeight: 15, weight: 'regular', color: colors.text },
  label: { size: 10, lineHeight: 15, weight: 'regular', color: colors.secondaryText },
  cell: { size: 9, lineHeight: 13, weight: 'regular', color: colors.text },
  strongCell: { size: 9, lineHeight: 13, weight: 'semibold', color: colors.text },
  note: { size: 8, lineHeight: 12, weight: 'regular', color: colors.secondaryText },
} satisfies Record<string, TextStyle>;

export const pageMargin = 44;
