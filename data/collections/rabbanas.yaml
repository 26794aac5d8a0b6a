# The 40 Rabbanas. Their Arabic is the Quran's: ../rabbana-ranges.json gives the words of each, in the same order.

# 1. Quran 2:127
- translit: Rabbanā taqabbal minnā, innaka antas-samī‘ul-‘alīm.
  translation: Our Lord, accept this from us. You are the All-Hearing, the All-Knowing.

# 2. Quran 2:128
- translit: Rabbanā waj‘alnā muslimayni laka wa min dhurriyyatinā ummatan muslimatan laka wa arinā manāsikanā wa tub ‘alaynā, innaka antat-tawwābur-raḥīm.
  translation: Our Lord, make us both submit to You, and make of our descendants a community that submits to You. Show us our rites and accept our repentance. You are the Accepter of repentance, the Ever-Merciful.

# 3. Quran 2:201
- translit: Rabbanā ātinā fid-dunyā ḥasanatan wa fil-ākhirati ḥasanatan wa qinā ‘adhāban-nār.
  translation: Our Lord, give us good in this world and good in the Hereafter, and protect us from the punishment of the Fire.

# 4. Quran 2:250
- translit: Rabbanā afrigh ‘alaynā ṣabran wa thabbit aqdāmanā wanṣurnā ‘alal-qawmil-kāfirīn.
  translation: Our Lord, pour patience on us, make our feet firm, and help us against the disbelieving people.

# 5. Quran 2:286
- translit: Rabbanā lā tu’ākhidhnā in nasīnā aw akhṭa’nā.
  translation: Our Lord, do not take us to task if we forget or err.

# 6. Quran 2:286
- translit: Rabbanā wa lā taḥmil ‘alaynā iṣran kamā ḥamaltahū ‘alal-ladhīna min qablinā.
  translation: Our Lord, do not lay on us a burden such as You laid on those before us.

# 7. Quran 2:286
- translit: Rabbanā wa lā tuḥammilnā mā lā ṭāqata lanā bih, wa‘fu ‘annā waghfir lanā warḥamnā, anta mawlānā fanṣurnā ‘alal-qawmil-kāfirīn.
  translation: Our Lord, do not load us with what we have no strength to bear. Pardon us, forgive us and have mercy on us. You are our Protector, so help us against the disbelieving people.

# 8. Quran 3:8
- translit: Rabbanā lā tuzigh qulūbanā ba‘da idh hadaytanā wa hab lanā min ladunka raḥmah, innaka antal-wahhāb.
  translation: Our Lord, do not let our hearts stray after You have guided us, and grant us mercy from Yourself. You are the Bestower.

# 9. Quran 3:9
- translit: Rabbanā innaka jāmi‘un-nāsi li-yawmin lā rayba fīh, innallāha lā yukhliful-mī‘ād.
  translation: Our Lord, You will gather mankind for a Day of which there is no doubt. Allah does not break His promise.

# 10. Quran 3:16
- translit: Rabbanā innanā āmannā faghfir lanā dhunūbanā wa qinā ‘adhāban-nār.
  translation: Our Lord, we have believed, so forgive us our sins and protect us from the punishment of the Fire.

# 11. Quran 3:53
- translit: Rabbanā āmannā bimā anzalta wattaba‘nar-rasūla faktubnā ma‘ash-shāhidīn.
  translation: Our Lord, we believe in what You have sent down and we follow the messenger, so write us among those who bear witness.

# 12. Quran 3:147
- translit: Rabbanaghfir lanā dhunūbanā wa isrāfanā fī amrinā wa thabbit aqdāmanā wanṣurnā ‘alal-qawmil-kāfirīn.
  translation: Our Lord, forgive us our sins and our excesses, make our feet firm, and help us against the disbelieving people.

# 13. Quran 3:191
- translit: Rabbanā mā khalaqta hādhā bāṭilan subḥānaka fa-qinā ‘adhāban-nār.
  translation: Our Lord, You did not create this in vain. Glory be to You, so protect us from the punishment of the Fire.

# 14. Quran 3:192
- translit: Rabbanā innaka man tudkhilin-nāra fa-qad akhzaytah, wa mā liẓ-ẓālimīna min anṣār.
  translation: Our Lord, whomever You admit to the Fire You have disgraced, and the wrongdoers have no helpers.

# 15. Quran 3:193
- translit: Rabbanā innanā sami‘nā munādiyan yunādī lil-īmāni an āminū bi-rabbikum fa-āmannā.
  translation: Our Lord, we heard a caller calling to faith, “Believe in your Lord”, and we believed.

# 16. Quran 3:193
- translit: Rabbanā faghfir lanā dhunūbanā wa kaffir ‘annā sayyi’ātinā wa tawaffanā ma‘al-abrār.
  translation: Our Lord, so forgive us our sins, wipe out our misdeeds, and let us die among the righteous.

# 17. Quran 3:194
- translit: Rabbanā wa ātinā mā wa‘adtanā ‘alā rusulika wa lā tukhzinā yawmal-qiyāmah, innaka lā tukhliful-mī‘ād.
  translation: Our Lord, give us what You promised us through Your messengers, and do not disgrace us on the Day of Resurrection. You do not break Your promise.

# 18. Quran 5:83
- translit: Rabbanā āmannā faktubnā ma‘ash-shāhidīn.
  translation: Our Lord, we believe, so write us among those who bear witness.

# 19. Quran 5:114
- translit: Rabbanā anzil ‘alaynā mā’idatan minas-samā’i takūnu lanā ‘īdan li-awwalinā wa ākhirinā wa āyatan mink, warzuqnā wa anta khayrur-rāziqīn.
  translation: Our Lord, send down to us a table from heaven, to be a feast for the first of us and the last of us, and a sign from You. Provide for us, for You are the best of providers.

# 20. Quran 7:23
- translit: Rabbanā ẓalamnā anfusanā wa in lam taghfir lanā wa tarḥamnā la-nakūnanna minal-khāsirīn.
  translation: Our Lord, we have wronged ourselves. If You do not forgive us and have mercy on us, we shall surely be among the losers.

# 21. Quran 7:47
- translit: Rabbanā lā taj‘alnā ma‘al-qawmiẓ-ẓālimīn.
  translation: Our Lord, do not place us with the wrongdoing people.

# 22. Quran 7:89
- translit: Rabbanaftaḥ baynanā wa bayna qawminā bil-ḥaqqi wa anta khayrul-fātiḥīn.
  translation: Our Lord, decide between us and our people in truth, for You are the best of those who decide.

# 23. Quran 7:126
- translit: Rabbanā afrigh ‘alaynā ṣabran wa tawaffanā muslimīn.
  translation: Our Lord, pour patience on us, and let us die in submission to You.

# 24. Quran 10:85
- translit: Rabbanā lā taj‘alnā fitnatan lil-qawmiẓ-ẓālimīn. Wa najjinā bi-raḥmatika minal-qawmil-kāfirīn.
  translation: Our Lord, do not make us a trial for the wrongdoing people, and save us by Your mercy from the disbelieving people.

# 25. Quran 14:38
- translit: Rabbanā innaka ta‘lamu mā nukhfī wa mā nu‘lin, wa mā yakhfā ‘alallāhi min shay’in fil-arḍi wa lā fis-samā’.
  translation: Our Lord, You know what we hide and what we show. Nothing on earth or in heaven is hidden from Allah.

# 26. Quran 14:40
- translit: Rabbij‘alnī muqīmaṣ-ṣalāti wa min dhurriyyatī, rabbanā wa taqabbal du‘ā’.
  translation: My Lord, make me one who keeps up the prayer, and my descendants too. Our Lord, accept my supplication.

# 27. Quran 14:41
- translit: Rabbanaghfir lī wa li-wālidayya wa lil-mu’minīna yawma yaqūmul-ḥisāb.
  translation: Our Lord, forgive me, my parents and the believers on the Day when the reckoning is held.

# 28. Quran 18:10
- translit: Rabbanā ātinā min ladunka raḥmatan wa hayyi’ lanā min amrinā rashadā.
  translation: Our Lord, give us mercy from Yourself, and prepare for us a right course in our affair.

# 29. Quran 20:45
- translit: Rabbanā innanā nakhāfu an yafruṭa ‘alaynā aw an yaṭghā.
  translation: Our Lord, we fear that he may be quick to harm us, or that he may overstep all bounds.

# 30. Quran 23:109
- translit: Rabbanā āmannā faghfir lanā warḥamnā wa anta khayrur-rāḥimīn.
  translation: Our Lord, we believe, so forgive us and have mercy on us, for You are the best of the merciful.

# 31. Quran 25:65
- translit: Rabbanaṣrif ‘annā ‘adhāba jahannam, inna ‘adhābahā kāna gharāmā. Innahā sā’at mustaqarran wa muqāmā.
  translation: Our Lord, turn the punishment of Hell away from us, for its punishment never lets go. It is an evil place to settle and to stay.

# 32. Quran 25:74
- translit: Rabbanā hab lanā min azwājinā wa dhurriyyātinā qurrata a‘yunin waj‘alnā lil-muttaqīna imāmā.
  translation: Our Lord, grant us the joy of our eyes in our spouses and our children, and make us an example to the God-fearing.

# 33. Quran 35:34
- translit: Inna rabbanā la-ghafūrun shakūr.
  translation: Our Lord is truly Forgiving and Appreciative.

# 34. Quran 40:7
- translit: Rabbanā wasi‘ta kulla shay’in raḥmatan wa ‘ilman faghfir lilladhīna tābū wattaba‘ū sabīlaka wa qihim ‘adhābal-jaḥīm.
  translation: Our Lord, You embrace all things in mercy and knowledge, so forgive those who repent and follow Your way, and protect them from the punishment of the Blaze.

# 35. Quran 40:8
- translit: Rabbanā wa adkhilhum jannāti ‘adninil-latī wa‘adtahum wa man ṣalaḥa min ābā’ihim wa azwājihim wa dhurriyyātihim, innaka antal-‘azīzul-ḥakīm. Wa qihimus-sayyi’āt, wa man taqis-sayyi’āti yawma’idhin fa-qad raḥimtah, wa dhālika huwal-fawzul-‘aẓīm.
  translation: Our Lord, admit them to the everlasting Gardens that You promised them, with the righteous among their parents, spouses and descendants. You are the Almighty, the All-Wise. And protect them from evils. Whomever You protect from evils on that Day, You have shown mercy, and that is the great triumph.

# 36. Quran 59:10
- translit: Rabbanaghfir lanā wa li-ikhwāninal-ladhīna sabaqūnā bil-īmāni wa lā taj‘al fī qulūbinā ghillan lilladhīna āmanū.
  translation: Our Lord, forgive us and our brothers who went before us in faith, and put no rancour in our hearts towards those who believe.

# 37. Quran 59:10
- translit: Rabbanā innaka ra’ūfun raḥīm.
  translation: Our Lord, You are Kind and Merciful.

# 38. Quran 60:4
- translit: Rabbanā ‘alayka tawakkalnā wa ilayka anabnā wa ilaykal-maṣīr.
  translation: Our Lord, in You we trust, to You we turn, and to You is the return.

# 39. Quran 60:5
- translit: Rabbanā lā taj‘alnā fitnatan lilladhīna kafarū waghfir lanā rabbanā, innaka antal-‘azīzul-ḥakīm.
  translation: Our Lord, do not make us a trial for those who disbelieve, and forgive us, our Lord. You are the Almighty, the All-Wise.

# 40. Quran 66:8
- translit: Rabbanā atmim lanā nūranā waghfir lanā, innaka ‘alā kulli shay’in qadīr.
  translation: Our Lord, perfect our light for us and forgive us. You have power over all things.
