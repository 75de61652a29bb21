export const INK = {
  dark: '#111827',
  body: '#374151',
  subtle: '#6B7280',
  line: '#E5E7EB',
  panel: '#F3F4F6',
  white: '#FFFFFF',
  brand: '#93C5FD',
  primary: '#2563EB',
  danger: '#EF4444',
};

export const FONT_FILES = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semibold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

export interface TextStyle {
  font: keyof typeof FONT_FILES;
  size: number;
  color: string;
}

export const STYLES = {
  brand: { font: 'semibold', size: 10, color: INK.brand },
  title: { font: 'semibold', size: 20, color: INK.white },
  subtitle: { font: 'regular', size: 10, color: INK.line },
  heading: { font: 'semibold', size: 13, color: INK.dark },
  figure: { font: 'semibold', size: 17, color: INK.dark },
  body: { font: 'regular', size: 10, color: INK.dark },
  cell: { font: 'regular', size: 8.5, color: INK.body },
  label: { font: 'semibold', size: 8, color: INK.subtle },
  caption: { font: 'regular', size: 7.5, color: INK.subtle },
} satisfies Record<string, TextStyle>;

/** In points. */
export const PAGE = { size: 'A4', margin: 44, footer: 16, contentWidth: 507, gap: 10 };
