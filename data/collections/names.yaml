# The 99 Names, after the list that Tirmidhi reports, in the form usually taught: it begins at Ar-Rahman and has
# Al-Ahad. `ayah` is one place where the Quran uses the word of Allah. The fields are described in docs/devotions.md.

# 1
- arabic: الرَّحْمَٰنُ
  translit: Ar-Raḥmān
  translation: The All-Merciful
  meaning: His mercy embraces all creation.
  ayah: '59:22'

# 2
- arabic: الرَّحِيمُ
  translit: Ar-Raḥīm
  translation: The Ever-Merciful
  meaning: He never ceases to show mercy to His servants.
  ayah: '59:22'

# 3
- arabic: الْمَلِكُ
  translit: Al-Malik
  translation: The King
  meaning: All rule and all command are His.
  ayah: '59:23'

# 4
- arabic: الْقُدُّوسُ
  translit: Al-Quddūs
  translation: The Most Holy
  meaning: He is pure of every imperfection.
  ayah: '59:23'

# 5
- arabic: السَّلَامُ
  translit: As-Salām
  translation: The Source of Peace
  meaning: He is free of every flaw, and all peace comes from Him.
  ayah: '59:23'

# 6
- arabic: الْمُؤْمِنُ
  translit: Al-Mu’min
  translation: The Giver of Security
  meaning: He keeps His promise and makes the fearful safe.
  ayah: '59:23'

# 7
- arabic: الْمُهَيْمِنُ
  translit: Al-Muhaymin
  translation: The Overseer
  meaning: He watches over all things and guards them.
  ayah: '59:23'

# 8
- arabic: الْعَزِيزُ
  translit: Al-‘Azīz
  translation: The Almighty
  meaning: Nothing can overcome Him.
  ayah: '59:23'

# 9
- arabic: الْجَبَّارُ
  translit: Al-Jabbār
  translation: The Compeller
  meaning: His will prevails, and He mends what is broken.
  ayah: '59:23'

# 10
- arabic: الْمُتَكَبِّرُ
  translit: Al-Mutakabbir
  translation: The Supreme
  meaning: All greatness belongs to Him alone.
  ayah: '59:23'

# 11
- arabic: الْخَالِقُ
  translit: Al-Khāliq
  translation: The Creator
  meaning: He measures out all things and brings them into being.
  ayah: '59:24'

# 12
- arabic: الْبَارِئُ
  translit: Al-Bāri’
  translation: The Maker
  meaning: He makes His creatures out of nothing, without fault.
  ayah: '59:24'

# 13
- arabic: الْمُصَوِّرُ
  translit: Al-Muṣawwir
  translation: The Fashioner
  meaning: He gives each thing its own form.
  ayah: '59:24'

# 14
- arabic: الْغَفَّارُ
  translit: Al-Ghaffār
  translation: The Ever-Forgiving
  meaning: He forgives again and again.
  ayah: '38:66'

# 15
- arabic: الْقَهَّارُ
  translit: Al-Qahhār
  translation: The Subduer
  meaning: All things yield to His power.
  ayah: '13:16'

# 16
- arabic: الْوَهَّابُ
  translit: Al-Wahhāb
  translation: The Bestower
  meaning: He gives freely, and needs nothing in return.
  ayah: '3:8'

# 17
- arabic: الرَّزَّاقُ
  translit: Ar-Razzāq
  translation: The Provider
  meaning: He sustains every living thing.
  ayah: '51:58'

# 18
- arabic: الْفَتَّاحُ
  translit: Al-Fattāḥ
  translation: The Opener
  meaning: He opens the doors of mercy and decides in truth.
  ayah: '34:26'

# 19
- arabic: الْعَلِيمُ
  translit: Al-‘Alīm
  translation: The All-Knowing
  meaning: Nothing, open or hidden, escapes His knowledge.
  ayah: '2:32'

# 20
- arabic: الْقَابِضُ
  translit: Al-Qābiḍ
  translation: The Withholder
  meaning: He narrows provision as His wisdom requires.

# 21
- arabic: الْبَاسِطُ
  translit: Al-Bāsiṭ
  translation: The Extender
  meaning: He widens provision for whom He wills.

# 22
- arabic: الْخَافِضُ
  translit: Al-Khāfiḍ
  translation: The Abaser
  meaning: He brings the arrogant low.

# 23
- arabic: الرَّافِعُ
  translit: Ar-Rāfi‘
  translation: The Exalter
  meaning: He raises whom He wills in rank.

# 24
- arabic: الْمُعِزُّ
  translit: Al-Mu‘izz
  translation: The Giver of Honour
  meaning: He honours whom He wills.

# 25
- arabic: الْمُذِلُّ
  translit: Al-Mudhill
  translation: The Humbler
  meaning: He humbles whom He wills, in justice.

# 26
- arabic: السَّمِيعُ
  translit: As-Samī‘
  translation: The All-Hearing
  meaning: He hears every voice, however quiet.
  ayah: '42:11'

# 27
- arabic: الْبَصِيرُ
  translit: Al-Baṣīr
  translation: The All-Seeing
  meaning: He sees all things, however small.
  ayah: '42:11'

# 28
- arabic: الْحَكَمُ
  translit: Al-Ḥakam
  translation: The Judge
  meaning: None can overturn His judgement.

# 29
- arabic: الْعَدْلُ
  translit: Al-‘Adl
  translation: The Just
  meaning: He wrongs no one.

# 30
- arabic: اللَّطِيفُ
  translit: Al-Laṭīf
  translation: The Subtle and Gentle
  meaning: His kindness arrives by ways that none perceives.
  ayah: '67:14'

# 31
- arabic: الْخَبِيرُ
  translit: Al-Khabīr
  translation: The All-Aware
  meaning: He knows the inner truth of all things.
  ayah: '67:14'

# 32
- arabic: الْحَلِيمُ
  translit: Al-Ḥalīm
  translation: The Forbearing
  meaning: He does not hasten to punish.
  ayah: '2:225'

# 33
- arabic: الْعَظِيمُ
  translit: Al-‘Aẓīm
  translation: The Magnificent
  meaning: No mind can take in His greatness.
  ayah: '2:255'

# 34
- arabic: الْغَفُورُ
  translit: Al-Ghafūr
  translation: The All-Forgiving
  meaning: He covers sins, however great.
  ayah: '39:53'

# 35
- arabic: الشَّكُورُ
  translit: Ash-Shakūr
  translation: The Appreciative
  meaning: He gives great reward for small deeds.
  ayah: '35:30'

# 36
- arabic: الْعَلِيُّ
  translit: Al-‘Aliyy
  translation: The Most High
  meaning: Nothing is above Him.
  ayah: '2:255'

# 37
- arabic: الْكَبِيرُ
  translit: Al-Kabīr
  translation: The Most Great
  meaning: He is greater than all things.
  ayah: '22:62'

# 38
- arabic: الْحَفِيظُ
  translit: Al-Ḥafīẓ
  translation: The Preserver
  meaning: He guards His creation, and nothing is lost to Him.
  ayah: '11:57'

# 39
- arabic: الْمُقِيتُ
  translit: Al-Muqīt
  translation: The Nourisher
  meaning: He gives each creature what keeps it alive.
  ayah: '4:85'

# 40
- arabic: الْحَسِيبُ
  translit: Al-Ḥasīb
  translation: The Reckoner
  meaning: He takes account of all, and suffices those who trust Him.
  ayah: '4:86'

# 41
- arabic: الْجَلِيلُ
  translit: Al-Jalīl
  translation: The Majestic
  meaning: Every quality of majesty is His.

# 42
- arabic: الْكَرِيمُ
  translit: Al-Karīm
  translation: The Generous
  meaning: His giving has no end.
  ayah: '82:6'

# 43
- arabic: الرَّقِيبُ
  translit: Ar-Raqīb
  translation: The Watchful
  meaning: He is never unaware of anything.
  ayah: '5:117'

# 44
- arabic: الْمُجِيبُ
  translit: Al-Mujīb
  translation: The Answerer
  meaning: He answers those who call on Him.
  ayah: '11:61'

# 45
- arabic: الْوَاسِعُ
  translit: Al-Wāsi‘
  translation: The All-Embracing
  meaning: His mercy and knowledge have no limit.
  ayah: '2:115'

# 46
- arabic: الْحَكِيمُ
  translit: Al-Ḥakīm
  translation: The All-Wise
  meaning: He puts everything in its right place.
  ayah: '2:32'

# 47
- arabic: الْوَدُودُ
  translit: Al-Wadūd
  translation: The Loving
  meaning: He loves His righteous servants, and they love Him.
  ayah: '85:14'

# 48
- arabic: الْمَجِيدُ
  translit: Al-Majīd
  translation: The Glorious
  meaning: He is perfect in honour and in generosity.
  ayah: '11:73'

# 49
- arabic: الْبَاعِثُ
  translit: Al-Bā‘ith
  translation: The Resurrector
  meaning: He raises the dead to life.

# 50
- arabic: الشَّهِيدُ
  translit: Ash-Shahīd
  translation: The Witness
  meaning: Nothing is absent from Him.
  ayah: '85:9'

# 51
- arabic: الْحَقُّ
  translit: Al-Ḥaqq
  translation: The Truth
  meaning: His being is certain and His word is true.
  ayah: '22:6'

# 52
- arabic: الْوَكِيلُ
  translit: Al-Wakīl
  translation: The Trustee
  meaning: He takes care of all that is entrusted to Him.
  ayah: '3:173'

# 53
- arabic: الْقَوِيُّ
  translit: Al-Qawiyy
  translation: The All-Strong
  meaning: No weakness touches Him.
  ayah: '42:19'

# 54
- arabic: الْمَتِينُ
  translit: Al-Matīn
  translation: The Firm
  meaning: His strength never wanes.
  ayah: '51:58'

# 55
- arabic: الْوَلِيُّ
  translit: Al-Waliyy
  translation: The Protecting Friend
  meaning: He helps and protects the believers.
  ayah: '42:28'

# 56
- arabic: الْحَمِيدُ
  translit: Al-Ḥamīd
  translation: The Praiseworthy
  meaning: He deserves all praise, in every state.
  ayah: '42:28'

# 57
- arabic: الْمُحْصِي
  translit: Al-Muḥṣī
  translation: The Keeper of Count
  meaning: He knows the number of all things.

# 58
- arabic: الْمُبْدِئُ
  translit: Al-Mubdi’
  translation: The Beginner of Creation
  meaning: He brings creation forth for the first time.

# 59
- arabic: الْمُعِيدُ
  translit: Al-Mu‘īd
  translation: The Restorer
  meaning: He brings creation back after it has perished.

# 60
- arabic: الْمُحْيِي
  translit: Al-Muḥyī
  translation: The Giver of Life
  meaning: All life comes from Him.

# 61
- arabic: الْمُمِيتُ
  translit: Al-Mumīt
  translation: The Giver of Death
  meaning: He ends each life at its appointed time.

# 62
- arabic: الْحَيُّ
  translit: Al-Ḥayy
  translation: The Living
  meaning: His life has no beginning and no end.
  ayah: '2:255'

# 63
- arabic: الْقَيُّومُ
  translit: Al-Qayyūm
  translation: The Sustainer of All
  meaning: He needs nothing, and all things stand by Him.
  ayah: '2:255'

# 64
- arabic: الْوَاجِدُ
  translit: Al-Wājid
  translation: The Finder
  meaning: He lacks nothing that He wills.

# 65
- arabic: الْمَاجِدُ
  translit: Al-Mājid
  translation: The Noble
  meaning: His nobility and goodness are vast.

# 66
- arabic: الْوَاحِدُ
  translit: Al-Wāḥid
  translation: The One
  meaning: He has no partner.
  ayah: '13:16'

# 67
- arabic: الْأَحَدُ
  translit: Al-Aḥad
  translation: The Only One
  meaning: Nothing is like Him.
  ayah: '112:1'

# 68
- arabic: الصَّمَدُ
  translit: Aṣ-Ṣamad
  translation: The Eternal Refuge
  meaning: All turn to Him in need, and He needs none.
  ayah: '112:2'

# 69
- arabic: الْقَادِرُ
  translit: Al-Qādir
  translation: The All-Able
  meaning: He does whatever He wills.
  ayah: '6:65'

# 70
- arabic: الْمُقْتَدِرُ
  translit: Al-Muqtadir
  translation: The All-Powerful
  meaning: Nothing can resist His power.
  ayah: '54:55'

# 71
- arabic: الْمُقَدِّمُ
  translit: Al-Muqaddim
  translation: The Advancer
  meaning: He brings forward what He wills.

# 72
- arabic: الْمُؤَخِّرُ
  translit: Al-Mu’akhkhir
  translation: The Delayer
  meaning: He puts back what He wills.

# 73
- arabic: الْأَوَّلُ
  translit: Al-Awwal
  translation: The First
  meaning: There is nothing before Him.
  ayah: '57:3'

# 74
- arabic: الْآخِرُ
  translit: Al-Ākhir
  translation: The Last
  meaning: There is nothing after Him.
  ayah: '57:3'

# 75
- arabic: الظَّاهِرُ
  translit: Aẓ-Ẓāhir
  translation: The Manifest
  meaning: There is nothing above Him, and His signs are plain.
  ayah: '57:3'

# 76
- arabic: الْبَاطِنُ
  translit: Al-Bāṭin
  translation: The Hidden
  meaning: No sight grasps Him, and nothing is nearer than He.
  ayah: '57:3'

# 77
- arabic: الْوَالِي
  translit: Al-Wālī
  translation: The Governor
  meaning: He owns all things and directs them.

# 78
- arabic: الْمُتَعَالِي
  translit: Al-Muta‘ālī
  translation: The Most Exalted
  meaning: He is far above all that is unworthy of Him.
  ayah: '13:9'

# 79
- arabic: الْبَرُّ
  translit: Al-Barr
  translation: The Source of Goodness
  meaning: His kindness reaches all His creatures.
  ayah: '52:28'

# 80
- arabic: التَّوَّابُ
  translit: At-Tawwāb
  translation: The Accepter of Repentance
  meaning: He turns to all who turn to Him.
  ayah: '2:37'

# 81
- arabic: الْمُنْتَقِمُ
  translit: Al-Muntaqim
  translation: The Requiter
  meaning: He justly repays those who persist in wrong.

# 82
- arabic: الْعَفُوُّ
  translit: Al-‘Afuww
  translation: The Pardoner
  meaning: He wipes sins away.
  ayah: '22:60'

# 83
- arabic: الرَّؤُوفُ
  translit: Ar-Ra’ūf
  translation: The Most Kind
  meaning: His mercy is tender.
  ayah: '59:10'

# 84
- arabic: مَالِكُ الْمُلْكِ
  translit: Mālikul-Mulk
  translation: The Owner of All Dominion
  meaning: He gives rule to whom He wills, and takes it away.
  ayah: '3:26'

# 85
- arabic: ذُو الْجَلَالِ وَالْإِكْرَامِ
  translit: Dhul-Jalāli wal-Ikrām
  translation: The Lord of Majesty and Honour
  meaning: He is worthy of all reverence, and honours His servants.
  ayah: '55:27'

# 86
- arabic: الْمُقْسِطُ
  translit: Al-Muqsiṭ
  translation: The Equitable
  meaning: He gives everyone their due.

# 87
- arabic: الْجَامِعُ
  translit: Al-Jāmi‘
  translation: The Gatherer
  meaning: He will gather all people on the Last Day.
  ayah: '3:9'

# 88
- arabic: الْغَنِيُّ
  translit: Al-Ghaniyy
  translation: The Self-Sufficient
  meaning: He has no need of anything.
  ayah: '35:15'

# 89
- arabic: الْمُغْنِي
  translit: Al-Mughnī
  translation: The Enricher
  meaning: He frees whom He wills from need.

# 90
- arabic: الْمَانِعُ
  translit: Al-Māni‘
  translation: The Preventer
  meaning: He holds back what He wills, and wards off harm.

# 91
- arabic: الضَّارُّ
  translit: Aḍ-Ḍārr
  translation: The One Who Decrees Harm
  meaning: No harm befalls except by His leave.

# 92
- arabic: النَّافِعُ
  translit: An-Nāfi‘
  translation: The Giver of Benefit
  meaning: Every benefit comes from Him.

# 93
- arabic: النُّورُ
  translit: An-Nūr
  translation: The Light
  meaning: He is the Light of the heavens and the earth.
  ayah: '24:35'

# 94
- arabic: الْهَادِي
  translit: Al-Hādī
  translation: The Guide
  meaning: He leads whom He wills to the straight path.
  ayah: '25:31'

# 95
- arabic: الْبَدِيعُ
  translit: Al-Badī‘
  translation: The Originator
  meaning: He creates with no model before Him.
  ayah: '2:117'

# 96
- arabic: الْبَاقِي
  translit: Al-Bāqī
  translation: The Everlasting
  meaning: He remains when all else has passed away.

# 97
- arabic: الْوَارِثُ
  translit: Al-Wārith
  translation: The Inheritor
  meaning: All things return to Him in the end.

# 98
- arabic: الرَّشِيدُ
  translit: Ar-Rashīd
  translation: The Guide to the Right Way
  meaning: All that He ordains is right.

# 99
- arabic: الصَّبُورُ
  translit: Aṣ-Ṣabūr
  translation: The Patient
  meaning: He gives the disobedient time to return.
