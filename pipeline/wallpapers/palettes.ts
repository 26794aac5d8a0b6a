/** A wallpaper has only these colours and their blends, which keeps its file small. */
export type Palette = Readonly<{ ground: string; pattern: string; panel: string; gold: string; ink: string }>;

export const PALETTES = {
  emerald: { ground: '#0E4338', pattern: '#22634F', panel: '#0A3129', gold: '#D4B66A', ink: '#FBF3DA' },
  midnight: { ground: '#111E3A', pattern: '#273B66', panel: '#0B152B', gold: '#D2B56F', ink: '#F6F0DE' },
  black: { ground: '#050505', pattern: '#2B2413', panel: '#000000', gold: '#C7A552', ink: '#F1E2B4' },
  ivory: { ground: '#EFE6CF', pattern: '#DCCDA4', panel: '#FFFBEE', gold: '#94722A', ink: '#14493D' },
  teal: { ground: '#0F5560', pattern: '#28747E', panel: '#0A3E47', gold: '#E3C98A', ink: '#FFFAEA' },
  plum: { ground: '#3A1A2F', pattern: '#59304A', panel: '#291121', gold: '#DDB884', ink: '#FCEFE2' },
  clay: { ground: '#99492F', pattern: '#B06343', panel: '#FBF0DE', gold: '#A5722F', ink: '#58250F' },
  sage: { ground: '#B9C8B2', pattern: '#D0DBC9', panel: '#F7F6EA', gold: '#85702F', ink: '#24412F' },
} as const satisfies Record<string, Palette>;
