# Daily duas, by occasion. The fields are described in docs/devotions.md.

sleep:
  - id: before-sleeping
    arabic: بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا
    translit: Bismikallāhumma amūtu wa aḥyā.
    translation: In Your name, O Allah, I die and I live.
    source: Bukhari

  - id: on-waking
    arabic: الْحَمْدُ لِلَّهِ الَّذِي أَحْيَانَا بَعْدَ مَا أَمَاتَنَا وَإِلَيْهِ النُّشُورُ
    translit: Al-ḥamdu lillāhil-ladhī aḥyānā ba‘da mā amātanā wa ilayhin-nushūr.
    translation: All praise is Allah’s, who gave us life after causing us to die, and to Him is the resurrection.
    source: Bukhari

home:
  - id: entering-home
    arabic: السَّلَامُ عَلَيْكُمْ وَرَحْمَةُ اللَّهِ وَبَرَكَاتُهُ
    translit: As-salāmu ‘alaykum wa raḥmatullāhi wa barakātuh.
    translation: Peace be on you, and the mercy of Allah and His blessings.
    source: Tirmidhi

  - id: leaving-home
    arabic: بِسْمِ اللَّهِ، تَوَكَّلْتُ عَلَى اللَّهِ، لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ
    translit: Bismillāh, tawakkaltu ‘alallāh, lā ḥawla wa lā quwwata illā billāh.
    translation: In the name of Allah. I put my trust in Allah. There is no might or strength except by Allah.
    source: Abu Dawud; Tirmidhi

  - id: going-out-among-people
    arabic: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ أَنْ أَضِلَّ أَوْ أُضَلَّ، أَوْ أَزِلَّ أَوْ أُزَلَّ، أَوْ أَظْلِمَ أَوْ أُظْلَمَ، أَوْ أَجْهَلَ أَوْ يُجْهَلَ عَلَيَّ
    translit: Allāhumma innī a‘ūdhu bika an aḍilla aw uḍall, aw azilla aw uzall, aw aẓlima aw uẓlam, aw ajhala aw yujhala ‘alayy.
    translation: O Allah, I seek refuge in You from straying or being led astray, from slipping or being made to slip, from wronging or being wronged, and from acting foolishly or being treated foolishly.
    source: Abu Dawud; Tirmidhi

  - id: entering-the-toilet
    arabic: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْخُبُثِ وَالْخَبَائِثِ
    translit: Allāhumma innī a‘ūdhu bika minal-khubuthi wal-khabā’ith.
    translation: O Allah, I seek refuge in You from the devils, male and female.
    source: Bukhari; Muslim

  - id: leaving-the-toilet
    arabic: غُفْرَانَكَ
    translit: Ghufrānak.
    translation: I ask Your forgiveness.
    source: Tirmidhi

  - id: getting-dressed
    arabic: الْحَمْدُ لِلَّهِ الَّذِي كَسَانِي هَٰذَا الثَّوْبَ وَرَزَقَنِيهِ مِنْ غَيْرِ حَوْلٍ مِنِّي وَلَا قُوَّةٍ
    translit: Al-ḥamdu lillāhil-ladhī kasānī hādhath-thawba wa razaqanīhi min ghayri ḥawlin minnī wa lā quwwah.
    translation: All praise is Allah’s, who clothed me in this garment and provided it for me through no might or strength of mine.
    source: Abu Dawud

  - id: new-clothes
    arabic: اللَّهُمَّ لَكَ الْحَمْدُ، أَنْتَ كَسَوْتَنِيهِ، أَسْأَلُكَ مِنْ خَيْرِهِ وَخَيْرِ مَا صُنِعَ لَهُ، وَأَعُوذُ بِكَ مِنْ شَرِّهِ وَشَرِّ مَا صُنِعَ لَهُ
    translit: Allāhumma lakal-ḥamd, anta kasawtanīh, as’aluka min khayrihī wa khayri mā ṣuni‘a lah, wa a‘ūdhu bika min sharrihī wa sharri mā ṣuni‘a lah.
    translation: O Allah, Yours is the praise. You have clothed me in it. I ask You for its good and the good for which it was made, and I seek refuge in You from its evil and the evil for which it was made.
    source: Abu Dawud; Tirmidhi

food:
  - id: before-eating
    arabic: بِسْمِ اللَّهِ
    translit: Bismillāh.
    translation: In the name of Allah.
    source: Bukhari 5376; Muslim 2022

  - id: forgetting-bismillah
    arabic: بِسْمِ اللَّهِ أَوَّلَهُ وَآخِرَهُ
    translit: Bismillāhi awwalahū wa ākhirah.
    translation: In the name of Allah, at its beginning and its end.
    source: Abu Dawud

  - id: after-eating
    arabic: الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنِي هَٰذَا وَرَزَقَنِيهِ مِنْ غَيْرِ حَوْلٍ مِنِّي وَلَا قُوَّةٍ
    translit: Al-ḥamdu lillāhil-ladhī aṭ‘amanī hādhā wa razaqanīhi min ghayri ḥawlin minnī wa lā quwwah.
    translation: All praise is Allah’s, who fed me this and provided it for me through no might or strength of mine.
    source: Tirmidhi

  - id: breaking-the-fast
    arabic: ذَهَبَ الظَّمَأُ، وَابْتَلَّتِ الْعُرُوقُ، وَثَبَتَ الْأَجْرُ إِنْ شَاءَ اللَّهُ
    translit: Dhahabaẓ-ẓama’, wabtallatil-‘urūq, wa thabatal-ajru in shā’allāh.
    translation: The thirst has gone, the veins are moist, and the reward is sure, if Allah wills.
    source: Abu Dawud

worship:
  - id: before-wudu
    sameAs: before-eating
    source: Tirmidhi

  - id: after-wudu
    arabic: أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ، اللَّهُمَّ اجْعَلْنِي مِنَ التَّوَّابِينَ، وَاجْعَلْنِي مِنَ الْمُتَطَهِّرِينَ، سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ، أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا أَنْتَ، أَسْتَغْفِرُكَ وَأَتُوبُ إِلَيْكَ
    translit: Ashhadu an lā ilāha illallāhu waḥdahū lā sharīka lah, wa ashhadu anna Muḥammadan ‘abduhū wa rasūluh. Allāhummaj‘alnī minat-tawwābīn, waj‘alnī minal-mutaṭahhirīn. Subḥānakallāhumma wa bi-ḥamdik, ashhadu an lā ilāha illā ant, astaghfiruka wa atūbu ilayk.
    translation: I bear witness that there is no god but Allah alone, who has no partner, and I bear witness that Muhammad is His servant and Messenger. O Allah, make me one of those who repent, and make me one of those who purify themselves. Glory and praise be to You, O Allah. I bear witness that there is no god but You. I ask Your forgiveness and turn to You in repentance.
    source: Muslim; Tirmidhi; Nasai

  - id: after-the-adhan
    arabic: اللَّهُمَّ رَبَّ هَٰذِهِ الدَّعْوَةِ التَّامَّةِ، وَالصَّلَاةِ الْقَائِمَةِ، آتِ مُحَمَّدًا الْوَسِيلَةَ وَالْفَضِيلَةَ، وَابْعَثْهُ مَقَامًا مَحْمُودًا الَّذِي وَعَدْتَهُ
    translit: Allāhumma rabba hādhihid-da‘watit-tāmmah, waṣ-ṣalātil-qā’imah, āti Muḥammadanil-wasīlata wal-faḍīlah, wab‘athhu maqāman maḥmūdanil-ladhī wa‘adtah.
    translation: O Allah, Lord of this perfect call and of the prayer about to be held, grant Muhammad the highest place and the highest rank, and raise him to the praised station that You promised him.
    source: Abu Dawud 529; Tirmidhi 211

  - id: entering-the-mosque
    arabic: اللَّهُمَّ افْتَحْ لِي أَبْوَابَ رَحْمَتِكَ
    translit: Allāhummaftaḥ lī abwāba raḥmatik.
    translation: O Allah, open the gates of Your mercy for me.
    source: Muslim

  - id: leaving-the-mosque
    arabic: اللَّهُمَّ إِنِّي أَسْأَلُكَ مِنْ فَضْلِكَ
    translit: Allāhumma innī as’aluka min faḍlik.
    translation: O Allah, I ask You of Your bounty.
    source: Muslim 713

  - id: laylat-al-qadr
    arabic: اللَّهُمَّ إِنَّكَ عَفُوٌّ تُحِبُّ الْعَفْوَ فَاعْفُ عَنِّي
    translit: Allāhumma innaka ‘afuwwun tuḥibbul-‘afwa fa‘fu ‘annī.
    translation: O Allah, You are Pardoning and You love to pardon, so pardon me.
    source: Tirmidhi; Ibn Majah

travel:
  - id: boarding-a-vehicle
    arabic:
      - بِسْمِ اللَّهِ، الْحَمْدُ لِلَّهِ
      - { from: '43:13', firstWord: 12, to: '43:14' }
      - الْحَمْدُ لِلَّهِ، الْحَمْدُ لِلَّهِ، الْحَمْدُ لِلَّهِ، اللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ، سُبْحَانَكَ إِنِّي ظَلَمْتُ نَفْسِي فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ
    translit: Bismillāh, al-ḥamdu lillāh. Subḥānal-ladhī sakhkhara lanā hādhā wa mā kunnā lahū muqrinīn. Wa innā ilā rabbinā la-munqalibūn. Al-ḥamdu lillāh, al-ḥamdu lillāh, al-ḥamdu lillāh, Allāhu akbar, Allāhu akbar, Allāhu akbar. Subḥānaka innī ẓalamtu nafsī faghfir lī, fa-innahū lā yaghfirudh-dhunūba illā ant.
    translation: In the name of Allah. All praise is Allah’s. Glory be to Him who has put this at our service, when we could not have mastered it, and to our Lord we shall surely return. All praise is Allah’s (three times). Allah is the Greatest (three times). Glory be to You. I have wronged myself, so forgive me, for none forgives sins but You.
    source: Abu Dawud; Tirmidhi

  - id: starting-a-journey
    arabic:
      - اللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ
      - { from: '43:13', firstWord: 12, to: '43:14' }
      - اللَّهُمَّ إِنَّا نَسْأَلُكَ فِي سَفَرِنَا هَٰذَا الْبِرَّ وَالتَّقْوَى، وَمِنَ الْعَمَلِ مَا تَرْضَى، اللَّهُمَّ هَوِّنْ عَلَيْنَا سَفَرَنَا هَٰذَا وَاطْوِ عَنَّا بُعْدَهُ، اللَّهُمَّ أَنْتَ الصَّاحِبُ فِي السَّفَرِ، وَالْخَلِيفَةُ فِي الْأَهْلِ، اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ وَعْثَاءِ السَّفَرِ، وَكَآبَةِ الْمَنْظَرِ، وَسُوءِ الْمُنْقَلَبِ فِي الْمَالِ وَالْأَهْلِ
    translit: Allāhu akbar, Allāhu akbar, Allāhu akbar. Subḥānal-ladhī sakhkhara lanā hādhā wa mā kunnā lahū muqrinīn. Wa innā ilā rabbinā la-munqalibūn. Allāhumma innā nas’aluka fī safarinā hādhal-birra wat-taqwā, wa minal-‘amali mā tarḍā. Allāhumma hawwin ‘alaynā safaranā hādhā waṭwi ‘annā bu‘dah. Allāhumma antaṣ-ṣāḥibu fis-safar, wal-khalīfatu fil-ahl. Allāhumma innī a‘ūdhu bika min wa‘thā’is-safar, wa ka’ābatil-manẓar, wa sū’il-munqalabi fil-māli wal-ahl.
    translation: Allah is the Greatest (three times). Glory be to Him who has put this at our service, when we could not have mastered it, and to our Lord we shall surely return. O Allah, on this journey of ours we ask You for goodness and piety, and for deeds that please You. O Allah, make this journey easy for us and fold up its distance. O Allah, You are the Companion on the journey and the Guardian of the family. O Allah, I seek refuge in You from the hardship of travel, from sad sights, and from an ill return to wealth and family.
    source: Muslim

  - id: farewell-to-a-traveller
    arabic: أَسْتَوْدِعُ اللَّهَ دِينَكَ وَأَمَانَتَكَ وَخَوَاتِيمَ عَمَلِكَ
    translit: Astawdi‘ullāha dīnaka wa amānataka wa khawātīma ‘amalik.
    translation: I entrust to Allah your religion, what is in your care, and the last of your deeds.
    source: Abu Dawud

  - id: provision-for-a-traveller
    arabic: زَوَّدَكَ اللَّهُ التَّقْوَى، وَغَفَرَ ذَنْبَكَ، وَيَسَّرَ لَكَ الْخَيْرَ حَيْثُمَا كُنْتَ
    translit: Zawwadakallāhut-taqwā, wa ghafara dhanbak, wa yassara lakal-khayra ḥaythumā kunt.
    translation: May Allah give you piety as your provision, forgive your sin, and make good easy for you wherever you are.
    source: Tirmidhi

weather:
  - id: when-it-rains
    arabic: اللَّهُمَّ صَيِّبًا نَافِعًا
    translit: Allāhumma ṣayyiban nāfi‘ā.
    translation: O Allah, make it a rain that does good.
    source: Bukhari 1032

  - id: heavy-rain
    arabic: اللَّهُمَّ حَوَالَيْنَا وَلَا عَلَيْنَا، اللَّهُمَّ عَلَى الْآكَامِ وَالظِّرَابِ، وَبُطُونِ الْأَوْدِيَةِ، وَمَنَابِتِ الشَّجَرِ
    translit: Allāhumma ḥawālaynā wa lā ‘alaynā. Allāhumma ‘alal-ākāmi waẓ-ẓirāb, wa buṭūnil-awdiyah, wa manābitish-shajar.
    translation: O Allah, around us and not on us. O Allah, on the heights and the hills, the valley floors and the places where trees grow.
    source: Bukhari 1014

  - id: after-rain
    arabic: مُطِرْنَا بِفَضْلِ اللَّهِ وَرَحْمَتِهِ
    translit: Muṭirnā bi-faḍlillāhi wa raḥmatih.
    translation: We have been given rain by Allah’s bounty and mercy.
    source: Bukhari 846; Muslim 71

  - id: strong-wind
    arabic: اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَهَا، وَأَعُوذُ بِكَ مِنْ شَرِّهَا
    translit: Allāhumma innī as’aluka khayrahā, wa a‘ūdhu bika min sharrihā.
    translation: O Allah, I ask You for its good, and I seek refuge in You from its evil.
    source: Abu Dawud; Ibn Majah

hardship:
  - id: facing-a-difficulty
    arabic: اللَّهُمَّ لَا سَهْلَ إِلَّا مَا جَعَلْتَهُ سَهْلًا، وَأَنْتَ تَجْعَلُ الْحَزْنَ إِذَا شِئْتَ سَهْلًا
    translit: Allāhumma lā sahla illā mā ja‘altahū sahlā, wa anta taj‘alul-ḥazna idhā shi’ta sahlā.
    translation: O Allah, nothing is easy but what You make easy, and when You will, You make the hard way easy.
    source: Ibn Hibban

  - id: in-worry
    sameAs: worry-and-grief
    source: Abu Dawud 1555

  - id: in-distress
    arabic: [{ from: '21:87', firstWord: 15 }]
    translit: Lā ilāha illā anta subḥānaka innī kuntu minaẓ-ẓālimīn.
    translation: There is no god but You. Glory be to You. I have been one of the wrongdoers.
    source: Tirmidhi

  - id: after-a-loss
    arabic:
      - { from: '2:156', firstWord: 6 }
      - اللَّهُمَّ أْجُرْنِي فِي مُصِيبَتِي، وَأَخْلِفْ لِي خَيْرًا مِنْهَا
    translit: Innā lillāhi wa innā ilayhi rāji‘ūn. Allāhumma’jurnī fī muṣībatī, wa akhlif lī khayran minhā.
    translation: We belong to Allah, and to Him we return. O Allah, reward me in my affliction, and give me something better in its place.
    source: Muslim

  - id: in-debt
    arabic: اللَّهُمَّ اكْفِنِي بِحَلَالِكَ عَنْ حَرَامِكَ، وَأَغْنِنِي بِفَضْلِكَ عَمَّنْ سِوَاكَ
    translit: Allāhummakfinī bi-ḥalālika ‘an ḥarāmik, wa aghninī bi-faḍlika ‘amman siwāk.
    translation: O Allah, let what You have allowed suffice me against what You have forbidden, and by Your bounty free me from need of anyone but You.
    source: Tirmidhi

  - id: against-whispers
    arabic: [{ from: '23:97', firstWord: 2, to: '23:98' }]
    translit: Rabbi a‘ūdhu bika min hamazātish-shayāṭīn. Wa a‘ūdhu bika rabbi an yaḥḍurūn.
    translation: My Lord, I seek refuge in You from the promptings of the devils, and I seek refuge in You, my Lord, from their coming near me.

people:
  - id: after-sneezing
    sameAs: tahmid
    source: Bukhari

  - id: to-one-who-sneezes
    arabic: يَرْحَمُكَ اللَّهُ
    translit: Yarḥamukallāh.
    translation: May Allah have mercy on you.
    source: Bukhari

  - id: the-sneezers-reply
    arabic: يَهْدِيكُمُ اللَّهُ وَيُصْلِحُ بَالَكُمْ
    translit: Yahdīkumullāhu wa yuṣliḥu bālakum.
    translation: May Allah guide you and set your affairs right.
    source: Bukhari

  - id: visiting-the-sick
    arabic: أَسْأَلُ اللَّهَ الْعَظِيمَ رَبَّ الْعَرْشِ الْعَظِيمِ أَنْ يَشْفِيَكَ
    translit: As’alullāhal-‘aẓīma rabbal-‘arshil-‘aẓīmi an yashfiyak.
    translation: I ask Allah the Magnificent, Lord of the mighty Throne, to heal you.
    source: Abu Dawud; Tirmidhi
    repeat: 7

  - id: thanking-someone
    arabic: جَزَاكَ اللَّهُ خَيْرًا
    translit: Jazākallāhu khayrā.
    translation: May Allah reward you with good.
    source: Tirmidhi

  - id: for-parents
    arabic: [{ from: '17:24', firstWord: 8 }]
    translit: Rabbirḥamhumā kamā rabbayānī ṣaghīrā.
    translation: My Lord, have mercy on them both, as they raised me when I was small.

self:
  - id: seeking-forgiveness
    sameAs: sayyid-al-istighfar
    source: Bukhari 6306

  - id: for-good-character
    arabic: اللَّهُمَّ كَمَا حَسَّنْتَ خَلْقِي فَحَسِّنْ خُلُقِي
    translit: Allāhumma kamā ḥassanta khalqī fa-ḥassin khuluqī.
    translation: O Allah, as You have made my form good, make my character good.
    source: Ahmad

  - id: for-knowledge
    arabic: [{ from: '20:114', firstWord: 15 }]
    translit: Rabbi zidnī ‘ilmā.
    translation: My Lord, increase me in knowledge.

  - id: before-speaking
    arabic: [{ from: '20:25', firstWord: 2, to: '20:28' }]
    translit: Rabbishraḥ lī ṣadrī. Wa yassir lī amrī. Waḥlul ‘uqdatan min lisānī. Yafqahū qawlī.
    translation: My Lord, open up my heart, make my task easy for me, and untie the knot in my tongue, so that they may understand my words.
