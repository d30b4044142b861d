export const colors = {
  background: '#000000',
  card: '#1E1E1E',
  inset: '#141414',
  raised: '#2A2A2A',
  border: '#2A2A2A',
  controlBorder: '#3A3A3A',
  activeBorder: '#564A3F',
  scrim: 'rgba(0, 0, 0, 0.7)',
  accent: '#FC6C14',
  accentLight: '#FE954A',
  accentPale: '#FFD5A9',
  heading: '#FDF5E6',
  text: '#F2F2F2',
  textMuted: '#A5A5A5',
  textOnAccent: '#120A04',
  success: '#6FD68F',
  danger: '#FF6B6B',
};

export const gradients = {
  glow: ['#FD753F', '#FF7E85'],
  selected: ['#FF6F02', '#FF7E85'],
  activeCard: ['#18181B', '#3C3029'],
  button: [
    colors.accentLight,
    colors.accent,
    colors.accent,
    colors.accentLight,
  ],
};

export const fonts = {
  heading: 'BricolageGrotesque_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
};

// Text that cannot wrap or scroll away follows the system's text size less far.
export const maxFontScales = {content: 1.6, compact: 1.15, header: 1};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {card: 12, sheet: 24, pill: 999};

export const opacities = {pressed: 0.65, disabled: 0.4};

export const sizes = {touchTarget: 44, button: 56, header: 60};

export const contentColumn = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
  gap: spacing.sm,
  paddingHorizontal: spacing.lg,
};
