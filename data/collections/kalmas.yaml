# The six Kalmas, as they are taught in South Asia. The fields are described in docs/devotions.md.

- id: tayyib
  arabic: لَا إِلَٰهَ إِلَّا اللَّهُ مُحَمَّدٌ رَسُولُ اللَّهِ
  translit: Lā ilāha illallāhu Muḥammadun rasūlullāh.
  translation: There is no god but Allah; Muhammad is the Messenger of Allah.
  source: Traditional

- id: shahadat
  arabic: أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ
  translit: Ashhadu an lā ilāha illallāhu waḥdahū lā sharīka lah, wa ashhadu anna Muḥammadan ‘abduhū wa rasūluh.
  translation: I bear witness that there is no god but Allah alone, who has no partner, and I bear witness that Muhammad is His servant and Messenger.
  source: Traditional

- id: tamjeed
  arabic: سُبْحَانَ اللَّهِ، وَالْحَمْدُ لِلَّهِ، وَلَا إِلَٰهَ إِلَّا اللَّهُ، وَاللَّهُ أَكْبَرُ، وَلَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ الْعَلِيِّ الْعَظِيمِ
  translit: Subḥānallāh, wal-ḥamdu lillāh, wa lā ilāha illallāh, wallāhu akbar, wa lā ḥawla wa lā quwwata illā billāhil-‘aliyyil-‘aẓīm.
  translation: Glory be to Allah, all praise is Allah’s, there is no god but Allah, and Allah is the Greatest. There is no might or strength except by Allah, the Most High, the Magnificent.
  source: Traditional

- id: tawheed
  arabic: لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، يُحْيِي وَيُمِيتُ، وَهُوَ حَيٌّ لَا يَمُوتُ أَبَدًا أَبَدًا، ذُو الْجَلَالِ وَالْإِكْرَامِ، بِيَدِهِ الْخَيْرُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ
  translit: Lā ilāha illallāhu waḥdahū lā sharīka lah, lahul-mulku wa lahul-ḥamd, yuḥyī wa yumīt, wa huwa ḥayyun lā yamūtu abadan abadā, dhul-jalāli wal-ikrām, bi-yadihil-khayr, wa huwa ‘alā kulli shay’in qadīr.
  translation: There is no god but Allah alone, who has no partner. His is the dominion and His the praise. He gives life and death, and He is living and will never, ever die, the Lord of majesty and honour. All good is in His hand, and He has power over all things.
  source: Traditional

- id: kalma-istighfar
  arabic: أَسْتَغْفِرُ اللَّهَ رَبِّي مِنْ كُلِّ ذَنْبٍ أَذْنَبْتُهُ عَمْدًا أَوْ خَطَأً، سِرًّا أَوْ عَلَانِيَةً، وَأَتُوبُ إِلَيْهِ مِنَ الذَّنْبِ الَّذِي أَعْلَمُ وَمِنَ الذَّنْبِ الَّذِي لَا أَعْلَمُ، إِنَّكَ أَنْتَ عَلَّامُ الْغُيُوبِ وَسَتَّارُ الْعُيُوبِ وَغَفَّارُ الذُّنُوبِ، وَلَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ الْعَلِيِّ الْعَظِيمِ
  translit: Astaghfirullāha rabbī min kulli dhanbin adhnabtuhū ‘amdan aw khaṭa’ā, sirran aw ‘alāniyah, wa atūbu ilayhi minadh-dhanbil-ladhī a‘lamu wa minadh-dhanbil-ladhī lā a‘lam, innaka anta ‘allāmul-ghuyūbi wa sattārul-‘uyūbi wa ghaffārudh-dhunūb, wa lā ḥawla wa lā quwwata illā billāhil-‘aliyyil-‘aẓīm.
  translation: I ask forgiveness of Allah, my Lord, for every sin that I have committed, on purpose or by mistake, in secret or openly, and I turn to Him from the sin that I know and the sin that I do not know. You are the Knower of all that is hidden, the Coverer of faults and the Forgiver of sins. There is no might or strength except by Allah, the Most High, the Magnificent.
  source: Traditional

- id: radd-e-kufr
  arabic: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ أَنْ أُشْرِكَ بِكَ شَيْئًا وَأَنَا أَعْلَمُ بِهِ، وَأَسْتَغْفِرُكَ لِمَا لَا أَعْلَمُ بِهِ، تُبْتُ عَنْهُ وَتَبَرَّأْتُ مِنَ الْكُفْرِ وَالشِّرْكِ وَالْكَذِبِ وَالْغِيبَةِ وَالْبِدْعَةِ وَالنَّمِيمَةِ وَالْفَوَاحِشِ وَالْبُهْتَانِ وَالْمَعَاصِي كُلِّهَا، وَأَسْلَمْتُ وَأَقُولُ لَا إِلَٰهَ إِلَّا اللَّهُ مُحَمَّدٌ رَسُولُ اللَّهِ
  translit: Allāhumma innī a‘ūdhu bika min an ushrika bika shay’an wa ana a‘lamu bih, wa astaghfiruka limā lā a‘lamu bih, tubtu ‘anhu wa tabarra’tu minal-kufri wash-shirki wal-kadhibi wal-ghībati wal-bid‘ati wan-namīmati wal-fawāḥishi wal-buhtāni wal-ma‘āṣī kullihā, wa aslamtu wa aqūlu lā ilāha illallāhu Muḥammadun rasūlullāh.
  translation: O Allah, I seek refuge in You from knowingly setting anything beside You, and I ask Your forgiveness for what I do not know. I repent of it, and I disown disbelief, idolatry, lying, backbiting, innovation in religion, tale-bearing, indecency, slander and every disobedience. I submit, and I say that there is no god but Allah; Muhammad is the Messenger of Allah.
  source: Traditional
