# The morning and evening azkar, in the order in which they are said. An entry with no `when` belongs to both.
# The fields and the transliteration are described in docs/devotions.md.

- id: ayat-al-kursi
  arabic:
    - أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ
    - { from: '2:255' }
  translit: A‘ūdhu billāhi minash-shayṭānir-rajīm. Allāhu lā ilāha illā huwal-ḥayyul-qayyūm, lā ta’khudhuhū sinatun wa lā nawm, lahū mā fis-samāwāti wa mā fil-arḍ, man dhal-ladhī yashfa‘u ‘indahū illā bi-idhnih, ya‘lamu mā bayna aydīhim wa mā khalfahum, wa lā yuḥīṭūna bi-shay’in min ‘ilmihī illā bimā shā’, wasi‘a kursiyyuhus-samāwāti wal-arḍ, wa lā ya’ūduhū ḥifẓuhumā, wa huwal-‘aliyyul-‘aẓīm.
  translation: I seek refuge in Allah from Satan, the outcast. Allah, there is no god but He, the Living, the Sustainer of all. Neither drowsiness nor sleep takes hold of Him. All that is in the heavens and on the earth is His. Who can intercede with Him except by His leave? He knows what lies before them and what lies behind them, and they grasp nothing of His knowledge except what He wills. His Kursi spans the heavens and the earth, and guarding them does not tire Him. He is the Most High, the Magnificent.
  source: Hakim

- id: end-of-al-baqarah
  when: evening
  arabic: [{ from: '2:285', to: '2:286' }]
  translit: Āmanar-rasūlu bimā unzila ilayhi min rabbihī wal-mu’minūn, kullun āmana billāhi wa malā’ikatihī wa kutubihī wa rusulih, lā nufarriqu bayna aḥadin min rusulih, wa qālū sami‘nā wa aṭa‘nā, ghufrānaka rabbanā wa ilaykal-maṣīr. Lā yukallifullāhu nafsan illā wus‘ahā, lahā mā kasabat wa ‘alayhā maktasabat. Rabbanā lā tu’ākhidhnā in nasīnā aw akhṭa’nā. Rabbanā wa lā taḥmil ‘alaynā iṣran kamā ḥamaltahū ‘alal-ladhīna min qablinā. Rabbanā wa lā tuḥammilnā mā lā ṭāqata lanā bih, wa‘fu ‘annā waghfir lanā warḥamnā, anta mawlānā fanṣurnā ‘alal-qawmil-kāfirīn.
  translation: The Messenger believes in what was sent down to him from his Lord, and so do the believers. Each believes in Allah, His angels, His books and His messengers. “We make no distinction between any of His messengers.” And they say, “We hear and we obey. We ask Your forgiveness, our Lord, and to You is the return.” Allah charges no soul with more than it can bear. It has the good that it has earned, and bears the wrong that it has done. “Our Lord, do not take us to task if we forget or err. Our Lord, do not lay on us a burden such as You laid on those before us. Our Lord, do not load us with what we have no strength to bear. Pardon us, forgive us and have mercy on us. You are our Protector, so help us against the disbelieving people.”
  source: Bukhari 4008; Muslim 807

- id: al-ikhlas
  arabic:
    - بِسْمِ اللَّهِ الرَّحْمَٰنِ الرَّحِيمِ
    - { from: '112:1', to: '112:4' }
  translit: Bismillāhir-raḥmānir-raḥīm. Qul huwallāhu aḥad. Allāhuṣ-ṣamad. Lam yalid wa lam yūlad. Wa lam yakun lahū kufuwan aḥad.
  translation: In the name of Allah, the All-Merciful, the Ever-Merciful. Say, “He is Allah, the One. Allah, on whom all depend. He has not begotten, nor was He begotten, and there is none equal to Him.”
  source: Abu Dawud; Tirmidhi
  repeat: 3

- id: al-falaq
  arabic:
    - بِسْمِ اللَّهِ الرَّحْمَٰنِ الرَّحِيمِ
    - { from: '113:1', to: '113:5' }
  translit: Bismillāhir-raḥmānir-raḥīm. Qul a‘ūdhu bi-rabbil-falaq. Min sharri mā khalaq. Wa min sharri ghāsiqin idhā waqab. Wa min sharrin-naffāthāti fil-‘uqad. Wa min sharri ḥāsidin idhā ḥasad.
  translation: In the name of Allah, the All-Merciful, the Ever-Merciful. Say, “I seek refuge in the Lord of the daybreak from the evil of what He has created, from the evil of the darkness when it gathers, from the evil of those who blow on knots, and from the evil of an envier when he envies.”
  source: Abu Dawud; Tirmidhi
  repeat: 3

- id: an-nas
  arabic:
    - بِسْمِ اللَّهِ الرَّحْمَٰنِ الرَّحِيمِ
    - { from: '114:1', to: '114:6' }
  translit: Bismillāhir-raḥmānir-raḥīm. Qul a‘ūdhu bi-rabbin-nās. Malikin-nās. Ilāhin-nās. Min sharril-waswāsil-khannās. Alladhī yuwaswisu fī ṣudūrin-nās. Minal-jinnati wan-nās.
  translation: In the name of Allah, the All-Merciful, the Ever-Merciful. Say, “I seek refuge in the Lord of mankind, the King of mankind, the God of mankind, from the evil of the whisperer who slinks away, who whispers in the hearts of mankind, from among jinn and mankind.”
  source: Abu Dawud; Tirmidhi
  repeat: 3

- id: dominion-morning
  when: morning
  arabic: أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ، لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، رَبِّ أَسْأَلُكَ خَيْرَ مَا فِي هَٰذَا الْيَوْمِ وَخَيْرَ مَا بَعْدَهُ، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِي هَٰذَا الْيَوْمِ وَشَرِّ مَا بَعْدَهُ، رَبِّ أَعُوذُ بِكَ مِنَ الْكَسَلِ وَسُوءِ الْكِبَرِ، رَبِّ أَعُوذُ بِكَ مِنْ عَذَابٍ فِي النَّارِ وَعَذَابٍ فِي الْقَبْرِ
  translit: Aṣbaḥnā wa aṣbaḥal-mulku lillāh, wal-ḥamdu lillāh, lā ilāha illallāhu waḥdahū lā sharīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ‘alā kulli shay’in qadīr. Rabbi as’aluka khayra mā fī hādhal-yawmi wa khayra mā ba‘dah, wa a‘ūdhu bika min sharri mā fī hādhal-yawmi wa sharri mā ba‘dah. Rabbi a‘ūdhu bika minal-kasali wa sū’il-kibar. Rabbi a‘ūdhu bika min ‘adhābin fin-nāri wa ‘adhābin fil-qabr.
  translation: We have reached the morning, and all dominion is Allah’s, and all praise is Allah’s. There is no god but Allah alone, who has no partner. His is the dominion and His the praise, and He has power over all things. My Lord, I ask You for the good of this day and of what follows it, and I seek refuge in You from the evil of this day and of what follows it. My Lord, I seek refuge in You from laziness and the misery of old age. My Lord, I seek refuge in You from punishment in the Fire and punishment in the grave.
  source: Muslim 2723

- id: dominion-evening
  when: evening
  arabic: أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ، لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، رَبِّ أَسْأَلُكَ خَيْرَ مَا فِي هَٰذِهِ اللَّيْلَةِ وَخَيْرَ مَا بَعْدَهَا، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِي هَٰذِهِ اللَّيْلَةِ وَشَرِّ مَا بَعْدَهَا، رَبِّ أَعُوذُ بِكَ مِنَ الْكَسَلِ وَسُوءِ الْكِبَرِ، رَبِّ أَعُوذُ بِكَ مِنْ عَذَابٍ فِي النَّارِ وَعَذَابٍ فِي الْقَبْرِ
  translit: Amsaynā wa amsal-mulku lillāh, wal-ḥamdu lillāh, lā ilāha illallāhu waḥdahū lā sharīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ‘alā kulli shay’in qadīr. Rabbi as’aluka khayra mā fī hādhihil-laylati wa khayra mā ba‘dahā, wa a‘ūdhu bika min sharri mā fī hādhihil-laylati wa sharri mā ba‘dahā. Rabbi a‘ūdhu bika minal-kasali wa sū’il-kibar. Rabbi a‘ūdhu bika min ‘adhābin fin-nāri wa ‘adhābin fil-qabr.
  translation: We have reached the evening, and all dominion is Allah’s, and all praise is Allah’s. There is no god but Allah alone, who has no partner. His is the dominion and His the praise, and He has power over all things. My Lord, I ask You for the good of this night and of what follows it, and I seek refuge in You from the evil of this night and of what follows it. My Lord, I seek refuge in You from laziness and the misery of old age. My Lord, I seek refuge in You from punishment in the Fire and punishment in the grave.
  source: Muslim 2723

- id: by-you-morning
  when: morning
  arabic: اللَّهُمَّ بِكَ أَصْبَحْنَا، وَبِكَ أَمْسَيْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ النُّشُورُ
  translit: Allāhumma bika aṣbaḥnā, wa bika amsaynā, wa bika naḥyā, wa bika namūt, wa ilaykan-nushūr.
  translation: O Allah, by You we reach the morning and by You we reach the evening, by You we live and by You we die, and to You is the resurrection.
  source: Tirmidhi 3391

- id: by-you-evening
  when: evening
  arabic: اللَّهُمَّ بِكَ أَمْسَيْنَا، وَبِكَ أَصْبَحْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ الْمَصِيرُ
  translit: Allāhumma bika amsaynā, wa bika aṣbaḥnā, wa bika naḥyā, wa bika namūt, wa ilaykal-maṣīr.
  translation: O Allah, by You we reach the evening and by You we reach the morning, by You we live and by You we die, and to You is the return.
  source: Tirmidhi 3391

- id: sayyid-al-istighfar
  arabic: اللَّهُمَّ أَنْتَ رَبِّي لَا إِلَٰهَ إِلَّا أَنْتَ، خَلَقْتَنِي وَأَنَا عَبْدُكَ، وَأَنَا عَلَى عَهْدِكَ وَوَعْدِكَ مَا اسْتَطَعْتُ، أَعُوذُ بِكَ مِنْ شَرِّ مَا صَنَعْتُ، أَبُوءُ لَكَ بِنِعْمَتِكَ عَلَيَّ، وَأَبُوءُ بِذَنْبِي، فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ
  translit: Allāhumma anta rabbī lā ilāha illā ant, khalaqtanī wa ana ‘abduk, wa ana ‘alā ‘ahdika wa wa‘dika mastaṭa‘t, a‘ūdhu bika min sharri mā ṣana‘t, abū’u laka bi-ni‘matika ‘alayy, wa abū’u bi-dhanbī, faghfir lī, fa-innahū lā yaghfirudh-dhunūba illā ant.
  translation: O Allah, You are my Lord; there is no god but You. You created me and I am Your servant, and I keep Your covenant and Your promise as best I can. I seek refuge in You from the evil of what I have done. I acknowledge Your favour to me and I acknowledge my sin, so forgive me, for none forgives sins but You.
  source: Bukhari 6306

- id: witness-morning
  when: morning
  arabic: اللَّهُمَّ إِنِّي أَصْبَحْتُ أُشْهِدُكَ، وَأُشْهِدُ حَمَلَةَ عَرْشِكَ، وَمَلَائِكَتَكَ، وَجَمِيعَ خَلْقِكَ، أَنَّكَ أَنْتَ اللَّهُ لَا إِلَٰهَ إِلَّا أَنْتَ وَحْدَكَ لَا شَرِيكَ لَكَ، وَأَنَّ مُحَمَّدًا عَبْدُكَ وَرَسُولُكَ
  translit: Allāhumma innī aṣbaḥtu ushhiduk, wa ushhidu ḥamalata ‘arshik, wa malā’ikatak, wa jamī‘a khalqik, annaka antallāhu lā ilāha illā anta waḥdaka lā sharīka lak, wa anna Muḥammadan ‘abduka wa rasūluk.
  translation: O Allah, this morning I call on You, the bearers of Your Throne, Your angels and all Your creation to witness that You are Allah, that there is no god but You alone, who have no partner, and that Muhammad is Your servant and Messenger.
  source: Abu Dawud 5069
  repeat: 4

- id: witness-evening
  when: evening
  arabic: اللَّهُمَّ إِنِّي أَمْسَيْتُ أُشْهِدُكَ، وَأُشْهِدُ حَمَلَةَ عَرْشِكَ، وَمَلَائِكَتَكَ، وَجَمِيعَ خَلْقِكَ، أَنَّكَ أَنْتَ اللَّهُ لَا إِلَٰهَ إِلَّا أَنْتَ وَحْدَكَ لَا شَرِيكَ لَكَ، وَأَنَّ مُحَمَّدًا عَبْدُكَ وَرَسُولُكَ
  translit: Allāhumma innī amsaytu ushhiduk, wa ushhidu ḥamalata ‘arshik, wa malā’ikatak, wa jamī‘a khalqik, annaka antallāhu lā ilāha illā anta waḥdaka lā sharīka lak, wa anna Muḥammadan ‘abduka wa rasūluk.
  translation: O Allah, this evening I call on You, the bearers of Your Throne, Your angels and all Your creation to witness that You are Allah, that there is no god but You alone, who have no partner, and that Muhammad is Your servant and Messenger.
  source: Abu Dawud 5069
  repeat: 4

- id: blessings-morning
  when: morning
  arabic: اللَّهُمَّ مَا أَصْبَحَ بِي مِنْ نِعْمَةٍ أَوْ بِأَحَدٍ مِنْ خَلْقِكَ فَمِنْكَ وَحْدَكَ لَا شَرِيكَ لَكَ، فَلَكَ الْحَمْدُ وَلَكَ الشُّكْرُ
  translit: Allāhumma mā aṣbaḥa bī min ni‘matin aw bi-aḥadin min khalqika fa-minka waḥdaka lā sharīka lak, fa-lakal-ḥamdu wa lakash-shukr.
  translation: O Allah, every blessing that I or any of Your creatures have this morning is from You alone, who have no partner. So Yours is the praise and Yours the thanks.
  source: Abu Dawud 5073

- id: blessings-evening
  when: evening
  arabic: اللَّهُمَّ مَا أَمْسَى بِي مِنْ نِعْمَةٍ أَوْ بِأَحَدٍ مِنْ خَلْقِكَ فَمِنْكَ وَحْدَكَ لَا شَرِيكَ لَكَ، فَلَكَ الْحَمْدُ وَلَكَ الشُّكْرُ
  translit: Allāhumma mā amsā bī min ni‘matin aw bi-aḥadin min khalqika fa-minka waḥdaka lā sharīka lak, fa-lakal-ḥamdu wa lakash-shukr.
  translation: O Allah, every blessing that I or any of Your creatures have this evening is from You alone, who have no partner. So Yours is the praise and Yours the thanks.
  source: Abu Dawud 5073

- id: health
  arabic: اللَّهُمَّ عَافِنِي فِي بَدَنِي، اللَّهُمَّ عَافِنِي فِي سَمْعِي، اللَّهُمَّ عَافِنِي فِي بَصَرِي، لَا إِلَٰهَ إِلَّا أَنْتَ، اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْكُفْرِ وَالْفَقْرِ، وَأَعُوذُ بِكَ مِنْ عَذَابِ الْقَبْرِ، لَا إِلَٰهَ إِلَّا أَنْتَ
  translit: Allāhumma ‘āfinī fī badanī, Allāhumma ‘āfinī fī sam‘ī, Allāhumma ‘āfinī fī baṣarī, lā ilāha illā ant. Allāhumma innī a‘ūdhu bika minal-kufri wal-faqr, wa a‘ūdhu bika min ‘adhābil-qabr, lā ilāha illā ant.
  translation: O Allah, keep my body well. O Allah, keep my hearing well. O Allah, keep my sight well. There is no god but You. O Allah, I seek refuge in You from disbelief and poverty, and I seek refuge in You from the punishment of the grave. There is no god but You.
  source: Abu Dawud; Ahmad
  repeat: 3

- id: allah-suffices
  arabic: [{ from: '9:129', firstWord: 4 }]
  translit: Ḥasbiyallāhu lā ilāha illā huw, ‘alayhi tawakkalt, wa huwa rabbul-‘arshil-‘aẓīm.
  translation: Allah is enough for me. There is no god but He. In Him I put my trust, and He is the Lord of the mighty Throne.
  source: Abu Dawud 5081; Ibn as-Sunni 71
  repeat: 7

- id: pardon-and-wellbeing
  arabic: اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي الدُّنْيَا وَالْآخِرَةِ، اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي دِينِي وَدُنْيَايَ وَأَهْلِي وَمَالِي، اللَّهُمَّ اسْتُرْ عَوْرَاتِي وَآمِنْ رَوْعَاتِي، اللَّهُمَّ احْفَظْنِي مِنْ بَيْنِ يَدَيَّ وَمِنْ خَلْفِي، وَعَنْ يَمِينِي وَعَنْ شِمَالِي، وَمِنْ فَوْقِي، وَأَعُوذُ بِعَظَمَتِكَ أَنْ أُغْتَالَ مِنْ تَحْتِي
  translit: Allāhumma innī as’alukal-‘afwa wal-‘āfiyata fid-dunyā wal-ākhirah. Allāhumma innī as’alukal-‘afwa wal-‘āfiyata fī dīnī wa dunyāya wa ahlī wa mālī. Allāhummastur ‘awrātī wa āmin raw‘ātī. Allāhummaḥfaẓnī min bayni yadayya wa min khalfī, wa ‘an yamīnī wa ‘an shimālī, wa min fawqī, wa a‘ūdhu bi-‘aẓamatika an ughtāla min taḥtī.
  translation: O Allah, I ask You for pardon and well-being in this world and the next. O Allah, I ask You for pardon and well-being in my religion, my worldly life, my family and my wealth. O Allah, cover my faults and calm my fears. O Allah, guard me from in front and from behind, from my right and from my left, and from above; and I seek refuge in Your greatness from being seized from beneath me.
  source: Abu Dawud 5074; Ibn Majah 3871

- id: knower-of-the-unseen
  arabic: اللَّهُمَّ عَالِمَ الْغَيْبِ وَالشَّهَادَةِ، فَاطِرَ السَّمَاوَاتِ وَالْأَرْضِ، رَبَّ كُلِّ شَيْءٍ وَمَلِيكَهُ، أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا أَنْتَ، أَعُوذُ بِكَ مِنْ شَرِّ نَفْسِي، وَمِنْ شَرِّ الشَّيْطَانِ وَشِرْكِهِ، وَأَنْ أَقْتَرِفَ عَلَى نَفْسِي سُوءًا أَوْ أَجُرَّهُ إِلَى مُسْلِمٍ
  translit: Allāhumma ‘ālimal-ghaybi wash-shahādah, fāṭiras-samāwāti wal-arḍ, rabba kulli shay’in wa malīkah, ashhadu an lā ilāha illā ant, a‘ūdhu bika min sharri nafsī, wa min sharrish-shayṭāni wa shirkih, wa an aqtarifa ‘alā nafsī sū’an aw ajurrahū ilā muslim.
  translation: O Allah, Knower of the unseen and the seen, Originator of the heavens and the earth, Lord and Sovereign of all things, I bear witness that there is no god but You. I seek refuge in You from the evil of my own self, from the evil of Satan and his call to idolatry, and from bringing harm on myself or on any Muslim.
  source: Tirmidhi 3392; Abu Dawud 5067

- id: nothing-can-harm
  arabic: بِسْمِ اللَّهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الْأَرْضِ وَلَا فِي السَّمَاءِ، وَهُوَ السَّمِيعُ الْعَلِيمُ
  translit: Bismillāhil-ladhī lā yaḍurru ma‘asmihī shay’un fil-arḍi wa lā fis-samā’, wa huwas-samī‘ul-‘alīm.
  translation: In the name of Allah, with whose name nothing on earth or in heaven can do harm. He is the All-Hearing, the All-Knowing.
  source: Abu Dawud 5088; Tirmidhi 3388
  repeat: 3

- id: contentment
  arabic: رَضِيتُ بِاللَّهِ رَبًّا، وَبِالْإِسْلَامِ دِينًا، وَبِمُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ نَبِيًّا
  translit: Raḍītu billāhi rabbā, wa bil-islāmi dīnā, wa bi-Muḥammadin ṣallallāhu ‘alayhi wa sallama nabiyyā.
  translation: I am content with Allah as Lord, with Islam as religion, and with Muhammad, may Allah bless him and give him peace, as Prophet.
  source: Tirmidhi 3389; Ahmad
  repeat: 3

- id: ever-living
  arabic: يَا حَيُّ يَا قَيُّومُ بِرَحْمَتِكَ أَسْتَغِيثُ، أَصْلِحْ لِي شَأْنِي كُلَّهُ، وَلَا تَكِلْنِي إِلَى نَفْسِي طَرْفَةَ عَيْنٍ
  translit: Yā ḥayyu yā qayyūmu bi-raḥmatika astaghīth, aṣliḥ lī sha’nī kullah, wa lā takilnī ilā nafsī ṭarfata ‘ayn.
  translation: O Living One, O Sustainer of all, by Your mercy I call for help. Set all my affairs right, and do not leave me to myself for the blink of an eye.
  source: Hakim

- id: good-of-the-day
  when: morning
  arabic: أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ رَبِّ الْعَالَمِينَ، اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَ هَٰذَا الْيَوْمِ، فَتْحَهُ وَنَصْرَهُ وَنُورَهُ وَبَرَكَتَهُ وَهُدَاهُ، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِيهِ وَشَرِّ مَا بَعْدَهُ
  translit: Aṣbaḥnā wa aṣbaḥal-mulku lillāhi rabbil-‘ālamīn. Allāhumma innī as’aluka khayra hādhal-yawm, fatḥahū wa naṣrahū wa nūrahū wa barakatahū wa hudāh, wa a‘ūdhu bika min sharri mā fīhi wa sharri mā ba‘dah.
  translation: We have reached the morning, and all dominion is Allah’s, the Lord of the worlds. O Allah, I ask You for the good of this day, its success, its help, its light, its blessing and its guidance, and I seek refuge in You from the evil in it and the evil that follows it.
  source: Abu Dawud

- id: good-of-the-night
  when: evening
  arabic: أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ رَبِّ الْعَالَمِينَ، اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَ هَٰذِهِ اللَّيْلَةِ، فَتْحَهَا وَنَصْرَهَا وَنُورَهَا وَبَرَكَتَهَا وَهُدَاهَا، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِيهَا وَشَرِّ مَا بَعْدَهَا
  translit: Amsaynā wa amsal-mulku lillāhi rabbil-‘ālamīn. Allāhumma innī as’aluka khayra hādhihil-laylah, fatḥahā wa naṣrahā wa nūrahā wa barakatahā wa hudāhā, wa a‘ūdhu bika min sharri mā fīhā wa sharri mā ba‘dahā.
  translation: We have reached the evening, and all dominion is Allah’s, the Lord of the worlds. O Allah, I ask You for the good of this night, its success, its help, its light, its blessing and its guidance, and I seek refuge in You from the evil in it and the evil that follows it.
  source: Abu Dawud

- id: fitrah-morning
  when: morning
  arabic: أَصْبَحْنَا عَلَى فِطْرَةِ الْإِسْلَامِ، وَعَلَى كَلِمَةِ الْإِخْلَاصِ، وَعَلَى دِينِ نَبِيِّنَا مُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، وَعَلَى مِلَّةِ أَبِينَا إِبْرَاهِيمَ حَنِيفًا مُسْلِمًا، وَمَا كَانَ مِنَ الْمُشْرِكِينَ
  translit: Aṣbaḥnā ‘alā fiṭratil-islām, wa ‘alā kalimatil-ikhlāṣ, wa ‘alā dīni nabiyyinā Muḥammadin ṣallallāhu ‘alayhi wa sallam, wa ‘alā millati abīnā Ibrāhīma ḥanīfan muslimā, wa mā kāna minal-mushrikīn.
  translation: We have reached the morning on the natural way of Islam, on the word of sincere faith, on the religion of our Prophet Muhammad, may Allah bless him and give him peace, and on the path of our father Ibrahim, who was upright and submitted to Allah, and was not one of the idolaters.
  source: Ahmad

- id: fitrah-evening
  when: evening
  arabic: أَمْسَيْنَا عَلَى فِطْرَةِ الْإِسْلَامِ، وَعَلَى كَلِمَةِ الْإِخْلَاصِ، وَعَلَى دِينِ نَبِيِّنَا مُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، وَعَلَى مِلَّةِ أَبِينَا إِبْرَاهِيمَ حَنِيفًا مُسْلِمًا، وَمَا كَانَ مِنَ الْمُشْرِكِينَ
  translit: Amsaynā ‘alā fiṭratil-islām, wa ‘alā kalimatil-ikhlāṣ, wa ‘alā dīni nabiyyinā Muḥammadin ṣallallāhu ‘alayhi wa sallam, wa ‘alā millati abīnā Ibrāhīma ḥanīfan muslimā, wa mā kāna minal-mushrikīn.
  translation: We have reached the evening on the natural way of Islam, on the word of sincere faith, on the religion of our Prophet Muhammad, may Allah bless him and give him peace, and on the path of our father Ibrahim, who was upright and submitted to Allah, and was not one of the idolaters.
  source: Ahmad

- id: worry-and-grief
  arabic: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْهَمِّ وَالْحَزَنِ، وَأَعُوذُ بِكَ مِنَ الْعَجْزِ وَالْكَسَلِ، وَأَعُوذُ بِكَ مِنَ الْجُبْنِ وَالْبُخْلِ، وَأَعُوذُ بِكَ مِنْ غَلَبَةِ الدَّيْنِ وَقَهْرِ الرِّجَالِ
  translit: Allāhumma innī a‘ūdhu bika minal-hammi wal-ḥazan, wa a‘ūdhu bika minal-‘ajzi wal-kasal, wa a‘ūdhu bika minal-jubni wal-bukhl, wa a‘ūdhu bika min ghalabatid-dayni wa qahrir-rijāl.
  translation: O Allah, I seek refuge in You from worry and grief, I seek refuge in You from helplessness and laziness, I seek refuge in You from cowardice and miserliness, and I seek refuge in You from being overcome by debt and overpowered by men.
  source: Abu Dawud 1555

- id: useful-knowledge
  when: morning
  arabic: اللَّهُمَّ إِنِّي أَسْأَلُكَ عِلْمًا نَافِعًا، وَرِزْقًا طَيِّبًا، وَعَمَلًا مُتَقَبَّلًا
  translit: Allāhumma innī as’aluka ‘ilman nāfi‘ā, wa rizqan ṭayyibā, wa ‘amalan mutaqabbalā.
  translation: O Allah, I ask You for useful knowledge, wholesome provision and accepted deeds.
  source: Ibn Majah 925

- id: perfect-words
  when: evening
  arabic: أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ
  translit: A‘ūdhu bi-kalimātillāhit-tāmmāti min sharri mā khalaq.
  translation: I seek refuge in the perfect words of Allah from the evil of what He has created.
  source: Tirmidhi; Ahmad
  repeat: 3

- id: number-of-his-creation
  when: morning
  arabic: سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، عَدَدَ خَلْقِهِ، وَرِضَا نَفْسِهِ، وَزِنَةَ عَرْشِهِ، وَمِدَادَ كَلِمَاتِهِ
  translit: Subḥānallāhi wa bi-ḥamdih, ‘adada khalqih, wa riḍā nafsih, wa zinata ‘arshih, wa midāda kalimātih.
  translation: Glory and praise be to Allah, as many times as He has creatures, as much as pleases Him, as much as His Throne weighs, and as much as the ink of His words.
  source: Muslim 2726
  repeat: 3

- id: tahlil
  arabic: لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ
  translit: Lā ilāha illallāhu waḥdahū lā sharīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ‘alā kulli shay’in qadīr.
  translation: There is no god but Allah alone, who has no partner. His is the dominion and His the praise, and He has power over all things.
  source: Bukhari 6404; Muslim 2693; Nasai
  repeat: 10

- id: salawat
  arabic: اللَّهُمَّ صَلِّ وَسَلِّمْ عَلَى نَبِيِّنَا مُحَمَّدٍ
  translit: Allāhumma ṣalli wa sallim ‘alā nabiyyinā Muḥammad.
  translation: O Allah, send blessings and peace on our Prophet Muhammad.
  source: Tabarani
  repeat: 10

- id: glory-and-praise
  arabic: سُبْحَانَ اللَّهِ وَبِحَمْدِهِ
  translit: Subḥānallāhi wa bi-ḥamdih.
  translation: Glory and praise be to Allah.
  source: Muslim 2692
  repeat: 100

- id: tahlil-hundred
  when: morning
  sameAs: tahlil
  source: Bukhari 3293; Muslim 2691
  repeat: 100

- id: repentance
  when: morning
  arabic: أَسْتَغْفِرُ اللَّهَ وَأَتُوبُ إِلَيْهِ
  translit: Astaghfirullāha wa atūbu ilayh.
  translation: I ask Allah’s forgiveness and turn to Him in repentance.
  source: Bukhari 6307; Muslim 2702
  repeat: 100
