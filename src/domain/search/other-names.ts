/** Other names by which surahs are known: classical ones, those of South Asian prints, and their opening words. */
export const OTHER_SURAH_NAMES: Readonly<Record<number, readonly string[]>> = {
  1: ['Al-Hamd', 'Umm al-Kitab', 'Umm al-Quran', 'الحمد', 'أم الكتاب', 'أم القرآن', 'السبع المثاني'],
  3: ['Ali Imran', 'Aal-e-Imran', 'عمران'],
  9: ["Bara'ah", 'براءة'],
  17: ['Bani Israil', 'Subhan', 'بني إسرائيل', 'سبحان'],
  20: ['طاها'],
  27: ['Sulayman', 'سليمان'],
  32: ['Alif Lam Mim Sajdah', 'Alif Lam Mim Tanzil', 'الم السجدة', 'الم تنزيل'],
  35: ["Al-Mala'ikah", 'الملائكة'],
  36: ['ياسين', 'يسين', 'یٰسین', 'یٰس'],
  38: ['Suad', 'صاد'],
  40: ["Al-Mu'min", "Ha Mim Al-Mu'min", 'المؤمن'],
  41: ['Ha Mim Sajdah', 'Ha Mim As-Sajdah', 'حم السجدة', 'حم سجدة'],
  42: ['Ha Mim Ayn Sin Qaf', 'حم عسق'],
  45: ["Ash-Shari'ah", 'الشريعة'],
  47: ['Al-Qital', 'القتال'],
  50: ['قاف'],
  54: ['Iqtarabat', 'اقتربت'],
  60: ['Al-Imtihan', 'الامتحان'],
  67: ['Tabarak', 'تبارك'],
  68: ['Nun', 'نون', 'ن'],
  70: ["Sa'ala Sa'il", 'سأل سائل'],
  76: ['Ad-Dahr', 'Hal Ata', 'الدهر', 'هل أتى'],
  78: ['Amma', 'عم'],
  83: ['At-Tatfif', 'التطفيف'],
  94: ['Al-Inshirah', 'Alam Nashrah', 'الانشراح', 'ألم نشرح'],
  96: ['Iqra', 'اقرأ'],
  98: ['Lam Yakun', 'لم يكن'],
  99: ['Az-Zilzal', 'الزلزال'],
  106: ['Al-Ilaf', 'لإيلاف'],
  107: ["Ara'ayta", 'أرأيت'],
  111: ['Al-Lahab', 'Tabbat', 'اللهب', 'تبت'],
  112: ['At-Tawhid', 'As-Samad', 'التوحيد', 'الصمد'],
};

/** How much-recited surahs begin. They are for the index, since search finds these words as the ayahs that they are. */
export const SURAH_OPENINGS: Readonly<Record<number, readonly string[]>> = {
  67: ['Tabarakalladhi', 'تبارك الذي'],
  105: ['Alam Tara Kayfa', 'ألم تر كيف'],
  108: ["Inna A'tayna", 'إنا أعطيناك'],
  109: ['Qul Ya Ayyuhal Kafirun', 'قل يا أيها الكافرون'],
  110: ["Idha Ja'a", 'إذا جاء نصر الله'],
  112: ['Qul Huwallahu Ahad', 'قل هو الله أحد'],
  113: ["Qul A'udhu bi Rabbil Falaq", 'قل أعوذ برب الفلق'],
  114: ["Qul A'udhu bi Rabbin Nas", 'قل أعوذ برب الناس'],
};

/** Ayahs that have a name, given without the word "ayah" in it. */
export const NAMED_AYAHS: readonly Readonly<{ key: string; names: readonly string[] }>[] = [
  { key: '2:255', names: ['Al-Kursi', 'Throne', 'الكرسي'] },
  { key: '2:282', names: ['Ad-Dayn', 'Debt', 'الدين'] },
  { key: '2:285', names: ['Amanar-Rasul', 'آمن الرسول'] },
  { key: '24:35', names: ['An-Nur', 'Light', 'النور'] },
];
