# The remembrance after each of the five prayers. The fields are described in docs/devotions.md.

- id: istighfar
  arabic: أَسْتَغْفِرُ اللَّهَ
  translit: Astaghfirullāh.
  translation: I ask Allah’s forgiveness.
  source: Muslim 591
  repeat: 3

- id: you-are-peace
  arabic: اللَّهُمَّ أَنْتَ السَّلَامُ وَمِنْكَ السَّلَامُ، تَبَارَكْتَ يَا ذَا الْجَلَالِ وَالْإِكْرَامِ
  translit: Allāhumma antas-salāmu wa minkas-salām, tabārakta yā dhal-jalāli wal-ikrām.
  translation: O Allah, You are Peace and from You comes peace. Blessed are You, Lord of majesty and honour.
  source: Muslim 591

- id: none-can-withhold
  arabic: لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، اللَّهُمَّ لَا مَانِعَ لِمَا أَعْطَيْتَ، وَلَا مُعْطِيَ لِمَا مَنَعْتَ، وَلَا يَنْفَعُ ذَا الْجَدِّ مِنْكَ الْجَدُّ
  translit: Lā ilāha illallāhu waḥdahū lā sharīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ‘alā kulli shay’in qadīr. Allāhumma lā māni‘a limā a‘ṭayt, wa lā mu‘ṭiya limā mana‘t, wa lā yanfa‘u dhal-jaddi minkal-jadd.
  translation: There is no god but Allah alone, who has no partner. His is the dominion and His the praise, and He has power over all things. O Allah, none can withhold what You give, none can give what You withhold, and no one’s fortune can avail him against You.
  source: Bukhari 844; Muslim 593

- id: we-worship-none-but-him
  arabic: لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ، لَا إِلَٰهَ إِلَّا اللَّهُ، وَلَا نَعْبُدُ إِلَّا إِيَّاهُ، لَهُ النِّعْمَةُ وَلَهُ الْفَضْلُ وَلَهُ الثَّنَاءُ الْحَسَنُ، لَا إِلَٰهَ إِلَّا اللَّهُ مُخْلِصِينَ لَهُ الدِّينَ وَلَوْ كَرِهَ الْكَافِرُونَ
  translit: Lā ilāha illallāhu waḥdahū lā sharīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ‘alā kulli shay’in qadīr. Lā ḥawla wa lā quwwata illā billāh, lā ilāha illallāh, wa lā na‘budu illā iyyāh, lahun-ni‘matu wa lahul-faḍlu wa lahuth-thanā’ul-ḥasan, lā ilāha illallāhu mukhliṣīna lahud-dīna wa law karihal-kāfirūn.
  translation: There is no god but Allah alone, who has no partner. His is the dominion and His the praise, and He has power over all things. There is no might or strength except by Allah. There is no god but Allah, and we worship none but Him. His are all blessing, all favour and all good praise. There is no god but Allah; we devote our religion to Him alone, though the disbelievers dislike it.
  source: Muslim 594

- id: help-to-remember
  arabic: اللَّهُمَّ أَعِنِّي عَلَى ذِكْرِكَ وَشُكْرِكَ وَحُسْنِ عِبَادَتِكَ
  translit: Allāhumma a‘innī ‘alā dhikrika wa shukrika wa ḥusni ‘ibādatik.
  translation: O Allah, help me to remember You, to thank You and to worship You well.
  source: Abu Dawud; Nasai

- id: tasbih
  arabic: سُبْحَانَ اللَّهِ
  translit: Subḥānallāh.
  translation: Glory be to Allah.
  source: Muslim
  repeat: 33

- id: tahmid
  arabic: الْحَمْدُ لِلَّهِ
  translit: Al-ḥamdu lillāh.
  translation: All praise is Allah’s.
  source: Muslim
  repeat: 33

- id: takbir
  arabic: اللَّهُ أَكْبَرُ
  translit: Allāhu akbar.
  translation: Allah is the Greatest.
  source: Muslim
  repeat: 33

- id: completing-the-hundred
  sameAs: tahlil
  source: Muslim

- id: ayat-al-kursi-after-prayer
  sameAs: ayat-al-kursi
  source: Nasai

- id: al-ikhlas-after-prayer
  sameAs: al-ikhlas
  source: Abu Dawud 1523; Nasai

- id: al-falaq-after-prayer
  sameAs: al-falaq
  source: Abu Dawud 1523; Nasai

- id: an-nas-after-prayer
  sameAs: an-nas
  source: Abu Dawud 1523; Nasai

- id: useful-knowledge-after-fajr
  sameAs: useful-knowledge
  source: Ibn Majah 925
