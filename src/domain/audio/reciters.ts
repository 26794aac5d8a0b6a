export const RECITATION_STYLES = ['murattal', 'mujawwad', 'teaching', 'hadr'] as const;
export type RecitationStyle = (typeof RECITATION_STYLES)[number];

export type Reciter = Readonly<{ id: string; name: string; nameArabic: string; style: RecitationStyle }>;

/** A reciter whom the importer can fetch, from this folder of `RECITATION_SOURCE`. */
export type SourceReciter = Reciter & Readonly<{ sourceFolder: string }>;

const TABLE = [
  ['alafasy', 'Mishary Rashid Alafasy', 'مشاري راشد العفاسي', 'murattal', 'Alafasy_128kbps'],
  ['husary', 'Mahmoud Khalil al-Husary', 'محمود خليل الحصري', 'murattal', 'Husary_128kbps'],
  ['husary-muallim', 'Mahmoud Khalil al-Husary', 'محمود خليل الحصري', 'teaching', 'Husary_Muallim_128kbps'],
  ['minshawi', 'Muhammad Siddiq al-Minshawi', 'محمد صديق المنشاوي', 'murattal', 'Minshawy_Murattal_128kbps'],
  ['abdul-basit', 'Abdul Basit Abdus Samad', 'عبد الباسط عبد الصمد', 'murattal', 'Abdul_Basit_Murattal_192kbps'],
  [
    'abdul-basit-mujawwad',
    'Abdul Basit Abdus Samad',
    'عبد الباسط عبد الصمد',
    'mujawwad',
    'Abdul_Basit_Mujawwad_128kbps',
  ],
  ['sudais', 'Abdur-Rahman as-Sudais', 'عبد الرحمن السديس', 'murattal', 'Abdurrahmaan_As-Sudais_192kbps'],
  ['shuraim', 'Saud ash-Shuraim', 'سعود الشريم', 'murattal', 'Saood_ash-Shuraym_128kbps'],
  ['muaiqly', 'Maher al-Muaiqly', 'ماهر المعيقلي', 'murattal', 'MaherAlMuaiqly128kbps'],
  ['dosari', 'Yasser ad-Dosari', 'ياسر الدوسري', 'murattal', 'Yasser_Ad-Dussary_128kbps'],
  ['ghamdi', 'Saad al-Ghamdi', 'سعد الغامدي', 'murattal', 'Ghamadi_40kbps'],
  ['akhdar', 'Ibrahim al-Akhdar', 'إبراهيم الأخضر', 'murattal', 'Ibrahim_Akhdar_32kbps'],
  ['salamah', 'Yasser Salamah', 'ياسر سلامة', 'hadr', 'Yaser_Salamah_128kbps'],
] as const;

/** In the order in which the app lists them. */
export const RECITERS: readonly SourceReciter[] = TABLE.map(([id, name, nameArabic, style, sourceFolder]) => ({
  id,
  name,
  nameArabic,
  style,
  sourceFolder,
}));

export const findReciter = (id: string): SourceReciter | undefined => RECITERS.find((reciter) => reciter.id === id);
